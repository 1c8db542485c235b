import type { AuthStep } from './auth';
import type { Chat, Membership, User } from './chat';
import type { HistoryRequest, Message } from './message';

export type ConnectionState = 'connecting' | 'updating' | 'ready';

export type ChatEvent = { chatId: number } & (
  | { type: 'chatChanged'; changes: Partial<Chat> }
  | { type: 'messageAdded'; message: Message }
  | { type: 'messageSettled'; oldId: number; message: Message }
  | { type: 'messageChanged'; id: number; changes: Partial<Message> }
  | { type: 'messagesDeleted'; ids: number[] }
  | ({ type: 'historyPage'; messages: Message[] } & HistoryRequest)
);

export type NetworkEvent =
  | { type: 'authStep'; step: AuthStep }
  | { type: 'connection'; state: ConnectionState }
  | { type: 'ownId'; userId: number }
  /** Everything known about the account is void. */
  | { type: 'accountClosed' }
  | { type: 'user'; user: User }
  | { type: 'membership'; membership: Membership }
  | { type: 'chat'; chat: Chat }
  | ChatEvent;
