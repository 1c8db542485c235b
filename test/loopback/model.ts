import type { tl } from '@mtcute/core';
import type { Session } from './mtproto/session';
import type { Out } from './mtproto/tl';

export type Update = Out<tl.TypeUpdate>;

/**
 * The owner of a numbering of messages and events (pts). As on Telegram, a
 * channel or supergroup has one for everybody; elsewhere each user has their own.
 */
export interface Box {
  pts: number;
  lastMessageId: number;
  log: { pts: number; viewFor(user: User): Update }[];
}

export interface Profile {
  firstName: string;
  lastName?: string;
  username?: string;
  /** Digits only. Bots have none. */
  phone?: string;
  password?: string;
  passwordHint?: string;
  /** What the account is asked for in place of an ordinary login code. */
  signInDemand?: 'email' | 'payment';
  botCommands?: { command: string; description: string }[];
  /** `when` is a message's text or a button's label. A button's answer replaces its message. */
  botScript?: { when: string; says: Saying; notice?: string }[];
  about?: string;
  photo?: number;
  status?: Out<tl.TypeUserStatus>;
  /** Privacy settings stop others from adding the user to a group. */
  refusesGroups?: boolean;
}

export interface User extends Profile, Box {
  id: number;
  accessHash: bigint;
  loginEmail?: string;
  devices: Set<Device>;
  contacts: Set<User>;
  blocked: Set<User>;
  pinnedChats: Chat[];
  /** The answer to each send, by its random id. */
  sends: Map<bigint, Update[]>;
  /** Until when each kind of chat is muted by default. */
  mutes: Partial<Record<tl.TypeInputNotifyPeer['_'], number>>;
}

/** One permanent auth key. */
export interface Device {
  user?: User;
  /** Gave the right code and still owes the password. */
  candidate?: User;
  checkPassword?: (id: bigint, A: Buffer, proof: Buffer) => boolean;
  updateSession?: Session;
  /** Secret messages are numbered for each device, by their place here. */
  secretLog: Out<tl.TypeEncryptedMessage>[];
  /** Other news of its secret chats since it last caught up. */
  secretNews: Update[];
}

export type ChatKind = 'private' | 'group' | 'supergroup' | 'channel';

export interface ChatTraits {
  title?: string;
  username?: string;
  about?: string;
  photo?: number;
  /** The end of its link, t.me/+<hash>. */
  inviteHash?: string;
  /** What joining takes, if more than a tap. */
  admission?: 'request' | 'botCheck';
  /** Forbids saving and forwarding, in a group or channel. */
  isProtected?: boolean;
  /** Without this, all are allowed. */
  allowedReactions?: string[];
}

/** What one member has set for a chat. */
interface Choices {
  muteUntil?: number;
  folderId?: number;
  unreadMark?: boolean;
}

export interface Chat extends Box, ChatTraits {
  kind: ChatKind;
  id: number;
  accessHash: bigint;
  date: number;
  creator: User;
  members: Set<User>;
  /** Past members and authors of forwarded messages, who must travel with the chat. */
  outsiders: Set<User>;
  /** So must the chats that messages were forwarded from. */
  sources: Set<Chat>;
  messages: Message[];
  readUpTo: Map<User, number>;
  drafts: Map<User, Out<tl.TypeDraftMessage>>;
  choices: Map<User, Choices>;
  reports: object[];
}

export interface Poll {
  definition: Out<tl.RawPoll>;
  options: Buffer[];
  votes: Map<User, Buffer[]>;
  correctAnswers?: number[];
  solution?: string;
}

export interface Saying {
  text?: string;
  entities?: Out<tl.TypeMessageEntity>[];
  page?: {
    url: string;
    siteName?: string;
    title?: string;
    description?: string;
    /** The sender chose it, so it travels with its address. */
    isManual?: boolean;
  };
  /** A button without an address calls the bot back with its label. */
  buttons?: { text: string; url?: string }[][];
  keyboard?: { rows: string[][]; isOneTime?: boolean } | 'forceReply';
}

export interface Content extends Saying {
  media?: Out<tl.TypeMessageMedia>;
  action?: Out<tl.TypeMessageAction>;
  poll?: Poll;
  albumId?: number;
  replyTo?: Message;
  original?: Message;
  date?: number;
}

export interface Message extends Content {
  chat: Chat;
  ids: Map<Box, number>;
  from: User;
  date: number;
  editDate?: number;
  isPinned?: boolean;
  isOpened?: boolean;
  reactions: Map<User, string>;
  deletedFor: Set<User>;
}

export interface SecretChat {
  info: {
    id: number;
    accessHash: bigint;
    date: number;
    adminId: number;
    participantId: number;
  };
  gA: Buffer;
  /** The device that asked, then the one that accepted. */
  ends: Device[];
}

export const qtsOf = (device: Device) => device.secretLog.length + 1;

export const hasOwnBox = (chat: Chat) =>
  chat.kind === 'channel' || chat.kind === 'supergroup';

/** 0 when the user was not there to receive the message. */
export const idOf = (message: Message, user: User) =>
  message.ids.get(hasOwnBox(message.chat) ? message.chat : user) ?? 0;

export const historyOf = (chat: Chat, user: User) =>
  chat.messages.filter(
    message => idOf(message, user) && !message.deletedFor.has(user),
  );

export function choicesOf(chat: Chat, user: User) {
  const choices = chat.choices.get(user) ?? {};
  chat.choices.set(user, choices);
  return choices;
}

export const isSavedMessages = (chat: Chat) =>
  chat.kind === 'private' && chat.members.size === 1;
