// Tells devices what has happened.
import type { tl } from '@mtcute/core';
import { now } from './clock';
import {
  hasOwnBox,
  idOf,
  type Box,
  type Chat,
  type Content,
  type Device,
  type Message,
  type Update,
  type User,
} from './model';
import type { Out } from './mtproto/tl';
import { refuse } from './rpcError';
import { messageView } from './views/messages';
import { peersView } from './views/peers';

/** Who did it. Their own device learns from the reply, not from a push. */
interface Actor {
  me: User;
  device?: Device;
}

type NumberedUpdate = Out<Extract<tl.TypeUpdate, { ptsCount: number }>>;

export const updatesView = (
  me: User,
  chat: Chat,
  updates: Update[],
): Out<tl.RawUpdates> => ({
  _: 'updates',
  updates,
  ...peersView(me, [chat]),
  date: now(),
});

export function push(user: User, chat: Chat, update: Update, except?: Device) {
  for (const device of user.devices) {
    if (device !== except)
      device.updateSession?.push(updatesView(user, chat, [update]));
  }
}

/** For events with no pts: a device that misses one is not told again. */
export function broadcast(
  { me, device }: Actor,
  chat: Chat,
  build: (user: User) => Update,
) {
  for (const user of chat.members) push(user, chat, build(user), device);
  return updatesView(me, chat, [build(me)]);
}

/** Numbers an event, logs it for catching up, pushes it, and returns the actor's copy. */
export function emit(
  { me, device }: Actor,
  chat: Chat,
  build: (user: User) => NumberedUpdate,
  audience = [...chat.members],
  numbering: 'shared' | 'personal' = hasOwnBox(chat) ? 'shared' : 'personal',
) {
  const own: Update[] = [];
  const deliveries: [Box, User[]][] =
    numbering === 'shared'
      ? [[chat, audience]]
      : audience.map(user => [user, [user]]);
  for (const [box, users] of deliveries) {
    const pts = ++box.pts;
    const viewFor = (user: User) => ({ ...build(user), pts, ptsCount: 1 });
    box.log.push({ pts, viewFor });
    for (const user of users) {
      const update = viewFor(user);
      push(user, chat, update, device);
      if (user === me) own.push(update);
    }
  }
  return own;
}

/** Stores a message without telling anyone. */
export function record(from: User, chat: Chat, content: Content) {
  const boxes: Box[] = hasOwnBox(chat) ? [chat] : [...chat.members];
  const message: Message = {
    ...content,
    chat,
    from,
    ids: new Map(boxes.map(box => [box, ++box.lastMessageId])),
    date: content.date ?? now(),
    reactions: new Map(),
    deletedFor: new Set(),
  };
  chat.messages.push(message);
  if (content.original) {
    chat.outsiders.add(content.original.from);
    chat.sources.add(content.original.chat);
  }
  return message;
}

/** Sends a message and returns the sender's updates. */
export function post(
  actor: Actor,
  chat: Chat,
  content: Content,
  randomId?: bigint,
): Update[] {
  if (chat.kind === 'channel' && chat.creator !== actor.me)
    refuse(403, 'CHAT_WRITE_FORBIDDEN');
  if (
    chat.kind === 'private' &&
    [...chat.members].some(user => user.blocked.has(actor.me))
  )
    refuse(400, 'USER_IS_BLOCKED');
  const message = record(actor.me, chat, content);
  const updates = emit(actor, chat, user => ({
    _: hasOwnBox(chat) ? 'updateNewChannelMessage' : 'updateNewMessage',
    message: messageView(message, user),
  }));
  const id = idOf(message, actor.me);
  return randomId
    ? [{ _: 'updateMessageID', id, randomId }, ...updates]
    : updates;
}

export function revise(actor: Actor, message: Message, content: Content) {
  const { chat } = Object.assign(message, content, { editDate: now() });
  return emit(actor, chat, user => ({
    _: hasOwnBox(chat) ? 'updateEditChannelMessage' : 'updateEditMessage',
    message: messageView(message, user),
  }));
}
