import type { BotButton, BotKeyboard } from './bot';
import type { Failure } from './failure';
import type { Media, Sticker } from './media';
import type { FormattedText, TextFormat } from './text';

export type AttachmentKind =
  Media['kind'] | 'location' | 'contact' | 'call' | 'unknown';

export type ServiceNotice =
  | 'created'
  | 'renamed'
  | 'photoChanged'
  | 'photoRemoved'
  | 'restyled'
  | 'upgraded'
  | 'ownerChanged'
  | 'joined'
  | 'added'
  | 'left'
  | 'removed'
  | 'pinned'
  | 'registered'
  | 'screenshot'
  | 'timerSet'
  | 'timerOff'
  | 'expired'
  | 'videoChatPlanned'
  | 'videoChatStarted'
  | 'videoChatEnded'
  | 'videoChatInvited'
  | 'topicCreated'
  | 'topicChanged'
  | 'pollChanged'
  | 'checklistChanged'
  | 'boosted'
  | 'gift'
  | 'giveawayStarted'
  | 'giveawayEnded'
  | 'paid'
  | 'refunded'
  | 'scored'
  | 'sharedWithBot'
  | 'botAllowed'
  | 'custom';

export interface ServiceContent {
  type: 'service';
  notice: ServiceNotice;
  /** The people it was done to. */
  userIds?: number[];
  /** A title, or the server's own words. */
  detail?: string;
  seconds?: number;
}

export interface LinkPreview {
  link: TextFormat;
  site: string;
  title: string;
  summary: string;
}

export type MessageContent =
  /** With `media`, the text is one emoji and that is its animation. */
  | ({ type: 'text'; preview?: LinkPreview; media?: Sticker } & FormattedText)
  /** `text` is its caption. Without `media`, Linnet names it but does not draw it. */
  | ({
      type: 'attachment';
      kind: AttachmentKind;
      takesCaption: boolean;
      media?: Media;
    } & FormattedText)
  | ServiceContent
  | { type: 'restricted'; reason: string };

/** A sender's id, or the name of someone who hides their account. */
export type Origin = number | string;

export interface Reaction {
  /** Absent for custom and paid reactions, which are counted together. */
  emoji?: string;
  count: number;
  isChosen: boolean;
}

export interface MessageTimer {
  /** 0 for media that can be opened only once. */
  seconds: number;
  /** In epoch milliseconds, once it runs. */
  endsAt?: number;
}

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
  /** Present on a message that self-destructs. */
  timer?: MessageTimer;
  isPinned: boolean;
  content: MessageContent;
  /** Shared by files that were sent together. */
  albumId?: string;
  /** Its recipient has played or opened its media. */
  isOpened?: boolean;
  /** The message of this chat that it answers. */
  replyToId?: number;
  /** The part that it quotes. With an origin, that is from another chat. */
  excerpt?: { content: MessageContent; origin?: Origin };
  forwardedFrom?: Origin;
  reactions?: Reaction[];
  buttons?: BotButton[][];
  keyboard?: BotKeyboard;
  sendState: 'pending' | 'sent' | 'failed';
  sendFailure?: Failure & { canRetry: boolean };
}

export interface MessageRef {
  chatId: number;
  id: number;
}

export interface MessageAbilities {
  canReply: boolean;
  canForward: boolean;
  canPin: boolean;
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
  direction: 'older' | 'newer' | 'around';
  /** The message to page away from. Without one, the latest messages come. */
  anchorId?: number;
  /** Settles for what is on the device. */
  isLocal?: boolean;
}

export interface SearchRequest {
  chatId: number;
  query: string;
  cursor?: string;
}

export interface SearchPage {
  /** Newest first. */
  ids: number[];
  /** An estimate, or -1. */
  total: number;
  nextCursor?: string;
}

/** Who learns of a pin. */
export type PinReach = 'me' | 'everyone' | 'everyoneQuietly';

export interface Destination {
  /** A jump of the kind 'unread' names the last message read, and leads to the next. */
  kind: 'message' | 'unread' | 'return' | 'latest';
  id: number;
  unreadCount?: number;
  isFromQuote?: boolean;
  isFromOlder?: boolean;
}
