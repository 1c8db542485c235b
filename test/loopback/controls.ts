// What tests and the preview can make the server do. Arguments and results are
// plain JSON, because they cross from another process.
import { signOut } from './api/auth';
import { post, record } from './events';
import {
  historyOf,
  idOf,
  type ChatKind,
  type Content,
  type Profile,
} from './model';
import type { LoopbackServer, Refusal } from './server';
import { digitsOf } from './world';

export interface MessageSeed extends Pick<
  Content,
  'text' | 'entities' | 'media' | 'action' | 'date'
> {
  from: number;
}

export interface ChatSeed {
  kind: ChatKind;
  /** User ids, the creator first. */
  members: number[];
  title?: string;
  username?: string;
  isProtected?: boolean;
  messages?: MessageSeed[];
  pinnedBy?: number[];
  /** By user id: how many of the last messages that member has not read. */
  unread?: Record<number, number>;
}

export function createControls(server: LoopbackServer) {
  const { world } = server;
  const usersOf = (ids: number[] = []) => ids.map(id => world.userById(id));

  return {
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
      for (const { from, ...content } of messages)
        record(world.userById(from), chat, content);
      chat.date = chat.messages[0]?.date ?? chat.date;
      for (const user of chat.members) {
        const lastRead = chat.messages.at(-1 - (unread?.[user.id] ?? 0));
        if (lastRead) chat.readUpTo.set(user, idOf(lastRead, user));
      }
      for (const user of usersOf(pinnedBy)) user.pinnedChats.push(chat);
      return chat.id;
    },

    post(chatId: number, { from, ...content }: MessageSeed) {
      post({ me: world.userById(from) }, world.chatById(chatId), content);
    },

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

    countCalls: (phone: string, method: string) =>
      server.calls.filter(
        call => call.phone === digitsOf(phone) && call.query._ === method,
      ).length,
  };
}
