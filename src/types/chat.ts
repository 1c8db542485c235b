import type { MediaFile } from './media';
import type { Message } from './message';
import type { MarkedText } from './text';

export type ChatType =
  'private' | 'group' | 'supergroup' | 'channel' | 'secret';

export type ChatListName = 'main' | 'archive';

/** The kinds of chat that share a default for muting. */
export type MuteScope = 'people' | 'groups' | 'channels';

export interface Draft extends MarkedText {
  replyToId?: number;
}

export interface Placement {
  list: ChatListName;
  /** A 64-bit rank in decimal, higher first. '0' means not in the list. */
  order: string;
  isPinned: boolean;
}

export interface Chat extends Placement {
  id: number;
  type: ChatType;
  title: string;
  photo?: MediaFile;
  /** The other person in a private or secret chat. */
  userId?: number;
  lastMessage?: Message;
  unreadCount: number;
  isMarkedUnread: boolean;
  /** We have read the messages up to this id. */
  readUpTo: number;
  /** Our messages up to this id have been read. */
  readByPeerUpTo: number;
  draft?: Draft;
  membersMayWrite: boolean;
  /** Its messages may not be saved, copied or forwarded. */
  isProtected: boolean;
  /** Absent while the chat follows the default for its kind. */
  isMuted?: boolean;
  isBlocked?: boolean;
  canDeleteForEveryone?: boolean;
  canReport?: boolean;
  /** A stranger's chat, which can be reported as spam and nothing else. */
  canReportSpam?: boolean;
  /** The bot's message whose keyboard is on offer. */
  keyboardMessageId?: number;
  /** Who is typing or the like, the latest last. */
  activities?: Activity[];
  /** In a secret chat, how long new messages last once read. 0 is for ever. */
  timerSeconds?: number;
}

/** A number is when the user was last online, in epoch milliseconds. */
export type LastSeen =
  number | 'online' | 'recently' | 'thisWeek' | 'thisMonth' | 'longAgo';

export interface Activity {
  senderId: number;
  kind: 'typing' | 'recording' | 'uploading' | 'choosingSticker';
}

export interface User {
  id: number;
  /** A 'service' is one of Telegram's own accounts. */
  kind: 'person' | 'bot' | 'service' | 'deleted';
  firstName: string;
  fullName: string;
  username?: string;
  phone: string;
  photo?: MediaFile;
  lastSeen: LastSeen;
}

/** Why the user cannot write in a chat. */
export type WriteBarrier =
  | 'readOnly'
  | 'restricted'
  | 'notMember'
  | 'deletedAccount'
  | 'blocked'
  | 'secretPending'
  | 'secretClosed';

/** The user's place in a group, channel or secret chat. */
export interface Membership {
  chatId: number;
  /** 0 when unknown. */
  memberCount: number;
  /** A member writes if the chat lets members write; an admin always does. */
  standing: 'admin' | 'member' | WriteBarrier;
  /** Of a public group or channel. */
  username?: string;
  /** How a user who is not a member can become one, if without an invitation. */
  entry?: 'open' | 'byRequest';
  /** Of a secret chat's key, in base64. */
  keyHash?: string;
}

export interface Member {
  userId: number;
  role?: 'owner' | 'admin';
}

export interface MemberSearch {
  chatId: number;
  query: string;
  purpose: 'list' | 'mention';
}

export interface Report {
  chatId: number;
  messageId?: number;
  optionId?: string;
  comment?: string;
}

/** What Telegram wants next before it takes a report. */
export type ReportStep =
  | { name: 'choice'; title: string; options: { id: string; text: string }[] }
  | { name: 'comment'; optionId: string; isOptional: boolean }
  | { name: 'message' }
  | { name: 'done' };
