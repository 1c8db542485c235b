// What tests and the preview can make the server do. Arguments and results are
// plain JSON, because they cross from another process.
import { serialize } from 'node:v8';
import { signOut } from './api/auth';
import { createPoll, type PollSeed } from './api/polls';
import { post, record } from './events';
import { mediaControls } from './mediaSeeds';
import {
  historyOf,
  idOf,
  type Chat,
  type ChatKind,
  type ChatTraits,
  type Content,
  type Profile,
  type Saying,
} from './model';
import type { LoopbackServer, Refusal } from './server';
import { digitsOf } from './world';

export interface MessageSeed
  extends Saying, Pick<Content, 'media' | 'action' | 'date' | 'albumId'> {
  from: number;
  /** From `addFile` or `addStickerSet`. */
  file?: number;
  poll?: PollSeed;
  /** The place of an earlier message: 0 is the chat's first, and -1 the one before this. */
  answers?: number;
  isPinned?: boolean;
  /** One for each member, in the chat's order. An empty one is no reaction. */
  reactions?: string[];
}

export interface ChatSeed extends ChatTraits {
  kind: ChatKind;
  /** User ids, the creator first. */
  members: number[];
  messages?: MessageSeed[];
  pinnedBy?: number[];
  /** By user id: how many of the last messages that member has not read. */
  unread?: Record<number, number>;
}

export function createControls(server: LoopbackServer) {
  const { world } = server;
  const usersOf = (ids: number[] = []) => ids.map(id => world.userById(id));

  const contentOf = (chat: Chat, seed: MessageSeed): Content => ({
    ...seed,
    media: seed.file === undefined ? seed.media : world.seededMedia[seed.file],
    poll: seed.poll && createPoll(world, seed.poll, [...chat.members]),
    replyTo:
      seed.answers === undefined ? undefined : chat.messages.at(seed.answers),
  });

  return {
    ...mediaControls(world),

    addUser: (profile: Profile) =>
      world.addUser({
        ...profile,
        phone: profile.phone && digitsOf(profile.phone),
      }).id,

    makeContacts(userIds: number[]) {
      const people = usersOf(userIds);
      for (const user of people) {
        for (const other of people)
          if (other !== user) user.contacts.add(other);
      }
    },

    /** Adds a chat with a past. Devices already signed in are not told. */
    addChat({
      kind,
      members,
      messages = [],
      pinnedBy,
      unread,
      ...traits
    }: ChatSeed) {
      const chat = world.addChat(kind, usersOf(members), traits);
      for (const seed of messages) {
        const message = record(
          world.userById(seed.from),
          chat,
          contentOf(chat, seed),
        );
        for (const [place, emoji] of seed.reactions?.entries() ?? [])
          if (emoji) message.reactions.set([...chat.members][place], emoji);
      }
      chat.date = chat.messages[0]?.date ?? chat.date;
      for (const user of chat.members) {
        const lastRead = chat.messages.at(-1 - (unread?.[user.id] ?? 0));
        if (lastRead) chat.readUpTo.set(user, idOf(lastRead, user));
      }
      for (const user of usersOf(pinnedBy)) user.pinnedChats.push(chat);
      return chat.id;
    },

    post(chatId: number, seed: MessageSeed) {
      const chat = world.chatById(chatId);
      post({ me: world.userById(seed.from) }, chat, contentOf(chat, seed));
    },

    reports: (chatId: number) => world.chatById(chatId).reports,

    texts: (chatId: number, userId: number) =>
      historyOf(world.chatById(chatId), world.userById(userId)).map(
        message => message.text,
      ),

    account(phone: string) {
      const user = world.userByPhone(phone);
      return (
        user && {
          userId: user.id,
          password: user.password,
          devices: user.devices.size,
        }
      );
    },

    latestCode: (phone: string) => world.logins.get(digitsOf(phone))?.code,

    expireCode(phone: string) {
      const login = world.logins.get(digitsOf(phone));
      if (login) login.expires = 0;
    },

    /** A flood wait is code 420 with the text FLOOD_WAIT_<seconds>. */
    refuseNext(refusal: Refusal) {
      server.refusals.add({ ...refusal, phone: digitsOf(refusal.phone) });
    },

    revokeDevices(userId: number) {
      for (const device of world.userById(userId).devices) {
        signOut(device);
        // Makes the device ask what it missed, which is when it is turned away.
        device.updateSession?.push({ _: 'updatesTooLong' });
      }
    },

    setLatency(ms: number) {
      server.latencyMs = ms;
    },

    setOutage: (isDown: boolean) => (isDown ? server.down() : server.up()),

    /** Whether any call has held this text, as a string or among its bytes. */
    hasSeen(text: string) {
      const everything = serialize(server.calls);
      return (
        everything.includes(text) ||
        everything.includes(Buffer.from(text, 'utf16le'))
      );
    },

    countCalls: (phone: string, method: string) =>
      server.calls.filter(
        call => call.phone === digitsOf(phone) && call.query._ === method,
      ).length,
  };
}
