import type { Failure } from './failure';
import type { FormattedText } from './text';

export type AttachmentKind =
  | 'photo'
  | 'video'
  | 'gif'
  | 'document'
  | 'audio'
  | 'voice'
  | 'sticker'
  | 'poll'
  | 'location'
  | 'contact'
  | 'call'
  | 'unknown';

export type ServiceNotice =
  | 'created'
  | 'renamed'
  | 'joined'
  | 'added'
  | 'left'
  | 'removed'
  | 'pinned'
  | 'registered';

export type MessageContent =
  | ({ type: 'text' } & FormattedText)
  /** Content that Linnet names but does not draw. `text` is its caption. */
  | ({ type: 'attachment'; kind: AttachmentKind } & FormattedText)
  | { type: 'service'; notice: ServiceNotice }
  | { type: 'restricted'; reason: string };

export interface Message {
  /** Unique and ascending within a chat. Changes when a send ends. */
  id: number;
  chatId: number;
  /** A user's id, or a chat's (negative) when it was sent in the chat's name. */
  senderId: number;
  /** Epoch milliseconds. */
  date: number;
  isEdited: boolean;
  isOutgoing: boolean;
  /** Its sender or chat forbids saving it. */
  isProtected: boolean;
  selfDestructs: boolean;
  content: MessageContent;
  /** The message of this chat that it answers. */
  replyToId?: number;
  sendState: 'pending' | 'sent' | 'failed';
  sendFailure?: Failure & { canRetry: boolean };
}

export interface MessageRef {
  chatId: number;
  id: number;
}

export interface MessageAbilities {
  canEdit: boolean;
  canCopy: boolean;
  canDeleteForMe: boolean;
  canDeleteForEveryone: boolean;
}

export interface IdRange {
  oldest: number;
  newest: number;
}

export interface HistoryRequest {
  chatId: number;
  direction: 'older' | 'newer';
  /** The message to page away from. Without one, the latest messages come. */
  anchorId?: number;
}
