import type { tl } from '@mtcute/core';
import { now } from './clock';
import {
  historyOf,
  idOf,
  type Box,
  type Chat,
  type ChatKind,
  type ChatTraits,
  type Profile,
  type SecretChat,
  type User,
} from './model';
import { randomLong } from './mtproto/crypto';
import type { In, Out } from './mtproto/tl';
import { refuse } from './rpcError';

export interface Login {
  hash: string;
  code?: string;
  expires: number;
  email?: string;
  isVerified?: boolean;
}

const newBox = (): Box => ({ pts: 1, lastMessageId: 0, log: [] });

export const digitsOf = (phone: string) => phone.replace(/\D/g, '');

/** All server state, in memory. */
export class World {
  readonly users = new Map<number, User>();
  readonly chats = new Map<number, Chat>();
  readonly secretChats = new Map<number, SecretChat>();
  readonly uploads = new Map<string, Buffer>();
  readonly files = new Map<bigint, Partial<Record<string, Buffer>>>();
  readonly photos = new Map<bigint, Out<tl.RawPhoto>>();
  readonly documents = new Map<bigint, Out<tl.RawDocument>>();
  readonly encryptedFiles = new Map<bigint, Out<tl.RawEncryptedFile>>();
  readonly stickerSets = new Map<bigint, Out<tl.messages.RawStickerSet>>();
  readonly seededMedia: Out<tl.TypeMessageMedia>[] = [];
  /** The latest sign-in attempt for each phone number. */
  readonly logins = new Map<string, Login>();
  private readonly usersByPhone = new Map<string | undefined, User>();
  // Past 32 bits, like today's real ids.
  private lastId = 5_000_000_000;

  nextId() {
    return ++this.lastId;
  }

  addUser(profile: Profile) {
    const user: User = {
      ...profile,
      ...newBox(),
      id: this.nextId(),
      accessHash: randomLong(),
      devices: new Set(),
      contacts: new Set(),
      blocked: new Set(),
      pinnedChats: [],
      sends: new Map(),
      mutes: {},
    };
    this.users.set(user.id, user);
    this.usersByPhone.set(user.phone, user);
    return user;
  }

  addChat(kind: ChatKind, members: User[], traits: ChatTraits = {}) {
    const chat: Chat = {
      ...traits,
      ...newBox(),
      kind,
      id: this.nextId(),
      accessHash: randomLong(),
      date: now(),
      creator: members[0],
      members: new Set(members),
      outsiders: new Set(),
      sources: new Set(),
      messages: [],
      readUpTo: new Map(),
      drafts: new Map(),
      choices: new Map(),
      reports: [],
    };
    this.chats.set(chat.id, chat);
    return chat;
  }

  userById(id: number) {
    return this.users.get(id) ?? refuse(400, 'USER_ID_INVALID');
  }

  chatById(id: number) {
    return this.chats.get(id) ?? refuse(400, 'PEER_ID_INVALID');
  }

  userByPhone(phone: string) {
    return this.usersByPhone.get(digitsOf(phone));
  }

  chatsOf(user: User) {
    return [...this.chats.values()].filter(chat => chat.members.has(user));
  }

  user(
    input: In<tl.TypeInputUser | tl.TypeInputPeer | tl.TypeInputChannel>,
    me: User,
  ) {
    if (input._ === 'inputUserSelf' || input._ === 'inputPeerSelf') return me;
    if (input._ !== 'inputUser' && input._ !== 'inputPeerUser')
      refuse(400, 'USER_ID_INVALID');
    const user = this.userById(input.userId);
    return user.accessHash === input.accessHash
      ? user
      : refuse(400, 'USER_ID_INVALID');
  }

  chat(input: In<tl.TypeInputPeer | tl.TypeInputChannel>, me: User) {
    if (input._ === 'inputPeerChat') {
      const chat = this.chatById(input.chatId);
      return chat.members.has(me) || chat.outsiders.has(me)
        ? chat
        : refuse(400, 'PEER_ID_INVALID');
    }
    if (input._ === 'inputPeerChannel' || input._ === 'inputChannel') {
      const chat = this.chatById(input.channelId);
      return chat.accessHash === input.accessHash
        ? chat
        : refuse(400, 'CHANNEL_INVALID');
    }
    return this.privateChat(me, this.user(input, me));
  }

  message(
    peer: In<tl.TypeInputPeer | tl.TypeInputChannel>,
    id: number,
    me: User,
  ) {
    const history = historyOf(this.chat(peer, me), me);
    return (
      history.findLast(message => idOf(message, me) === id) ??
      refuse(400, 'MESSAGE_ID_INVALID')
    );
  }

  privateChat(a: User, b: User) {
    const isTheirs = ({ kind, members }: Chat) =>
      kind === 'private' &&
      members.has(b) &&
      members.size === (a === b ? 1 : 2);
    return this.chatsOf(a).find(isTheirs) ?? this.addChat('private', [a, b]);
  }
}
