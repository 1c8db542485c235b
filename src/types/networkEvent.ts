import type { AlertItem } from './alert';
import type { AuthStep } from './auth';
import type {
  Activity,
  Chat,
  Membership,
  MuteScope,
  Placement,
  User,
} from './chat';
import type { MediaFile, StagedFileRequest } from './media';
import type { HistoryRequest, Message } from './message';

export type ConnectionState = 'connecting' | 'updating' | 'ready';

export type ChatEvent = { chatId: number } & (
  | { type: 'chatChanged'; changes: Partial<Chat> }
  | { type: 'chatPlaced'; placement: Placement }
  /** Without a kind, the sender has stopped. */
  | { type: 'activity'; senderId: number; kind?: Activity['kind'] }
  | { type: 'messageAdded'; message: Message }
  | { type: 'messageSettled'; oldId: number; message: Message }
  | { type: 'messageChanged'; id: number; changes: Partial<Message> }
  | { type: 'messagesDeleted'; ids: number[] }
  | ({ type: 'historyPage'; messages: Message[] } & HistoryRequest)
  /** Those of `ids` that are not among `messages` no longer exist. */
  | { type: 'messagesFetched'; ids: number[]; messages: Message[] }
  | { type: 'pinsFound'; ids: number[] }
  /** Without an id, the message could not be forwarded to this chat. */
  | { type: 'forwardQueued'; id?: number }
  | { type: 'alertChanged'; added: AlertItem[]; removedIds: number[] }
);

export type NetworkEvent =
  | { type: 'authStep'; step: AuthStep }
  | { type: 'connection'; state: ConnectionState }
  | { type: 'ownId'; userId: number }
  /** Everything known about the account is void. */
  | { type: 'accountClosed' }
  /** The stored messages were corrupt, and are gone. */
  | { type: 'cacheDiscarded' }
  | { type: 'user'; user: User }
  | { type: 'lastSeen'; userId: number; lastSeen: User['lastSeen'] }
  | { type: 'muteDefault'; scope: MuteScope; isMuted: boolean }
  | { type: 'unreadInArchive'; chatCount: number }
  | { type: 'membership'; membership: Membership }
  | { type: 'chat'; chat: Chat }
  | { type: 'file'; file: MediaFile }
  | ({ type: 'stagedFileWanted' } & StagedFileRequest)
  /** What was still to be shown when the app last ran. */
  | { type: 'alertsRestored'; groups: { chatId: number; items: AlertItem[] }[] }
  | { type: 'alertEdited'; id: number; message?: Message }
  | ChatEvent;
