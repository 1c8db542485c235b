import type { Message } from './message';

export type ChatType =
  'private' | 'group' | 'supergroup' | 'channel' | 'secret';

export interface Draft {
  text: string;
  replyToId?: number;
}

export interface Chat {
  id: number;
  type: ChatType;
  title: string;
  /** The other person in a private or secret chat. */
  userId?: number;
  /** A 64-bit rank in decimal, higher first. '0' means not in the list. */
  order: string;
  isPinned: boolean;
  lastMessage?: Message;
  unreadCount: number;
  isMarkedUnread: boolean;
  /** Our messages up to this id have been read. */
  readByPeerUpTo: number;
  draft?: Draft;
  membersMayWrite: boolean;
  /** Its messages may not be saved, copied or forwarded. */
  isProtected: boolean;
}

export interface User {
  id: number;
  kind: 'person' | 'bot' | 'deleted';
  firstName: string;
  fullName: string;
  username?: string;
  phone: string;
}

/** Why the user cannot write in a chat. */
export type WriteBarrier =
  | 'readOnly'
  | 'restricted'
  | 'notMember'
  | 'deletedAccount'
  | 'secretPending'
  | 'secretClosed';

/** The user's place in a group, channel or secret chat. */
export interface Membership {
  chatId: number;
  /** 0 when unknown. */
  memberCount: number;
  /** A member writes if the chat lets members write; an admin always does. */
  standing: 'admin' | 'member' | WriteBarrier;
}
