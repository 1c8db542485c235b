// Sending, forwarding, editing and deleting.
import type { tl } from '@mtcute/core';
import { emit, post, revise, updatesView } from '../events';
import { hasOwnBox, idOf, type Box, type Message } from '../model';
import type { In } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { letBotsAnswer } from './bots';
import { storeDraft } from './dialogs';
import { receivedEntities } from './entities';
import { storeMedia } from './files';
import type { Call, Handlers } from './handlers';
import { ownMessages } from './history';

export const affectedView = ({ pts }: Box, ptsCount: number) =>
  ({ _: 'messages.affectedMessages', pts, ptsCount }) as const;

function send(
  query: In<
    tl.messages.RawSendMessageRequest | tl.messages.RawSendMediaRequest
  >,
  call: Call,
) {
  const { peer, message: text, entities, replyTo: reply, randomId } = query;
  const { world, me } = call;
  const chat = world.chat(peer, me);
  if (query.clearDraft && chat.drafts.has(me)) storeDraft(call, chat);
  if (!me.sends.has(randomId)) letBotsAnswer(chat, text);
  const replyTo =
    reply?._ === 'inputReplyToMessage'
      ? world.message(peer, reply.replyToMsgId, me)
      : undefined;
  const media = 'media' in query ? storeMedia(world, query.media) : {};
  // A client that lost the answer sends again under the same random id.
  const updates =
    me.sends.get(randomId) ??
    post(
      call,
      chat,
      { text, entities: receivedEntities(entities, call), replyTo, ...media },
      randomId,
    );
  me.sends.set(randomId, updates);
  return updatesView(me, chat, updates);
}

export function remove(call: Call, message: Message, forEveryone = false) {
  const { chat } = message;
  const audience = forEveryone ? [...chat.members] : [call.me];
  for (const user of audience) message.deletedFor.add(user);
  const where = hasOwnBox(chat)
    ? ({ _: 'updateDeleteChannelMessages', channelId: chat.id } as const)
    : ({ _: 'updateDeleteMessages' } as const);
  emit(
    call,
    chat,
    user => ({ ...where, messages: [idOf(message, user)] }),
    audience,
  );
}

export const messages: Handlers = {
  'messages.sendMessage': send,
  'messages.sendMedia': send,

  'messages.forwardMessages'({ fromPeer, toPeer, id: ids, randomId }, call) {
    const { world, me } = call;
    const target = world.chat(toPeer, me);
    const updates = ids.flatMap((id, index) => {
      const message = world.message(fromPeer, id, me);
      const { text, entities, media, page, poll, original = message } = message;
      return post(
        call,
        target,
        { text, entities, media, page, poll, original },
        randomId[index],
      );
    });
    return updatesView(me, target, updates);
  },

  'messages.editMessage'({ peer, id, message: text, entities }, call) {
    const message = call.world.message(peer, id, call.me);
    if (message.from !== call.me) refuse(403, 'MESSAGE_AUTHOR_REQUIRED');
    if (message.text === text) refuse(400, 'MESSAGE_NOT_MODIFIED');
    const updates = revise(call, message, {
      text,
      entities: receivedEntities(entities, call),
    });
    return updatesView(call.me, message.chat, updates);
  },

  'messages.deleteMessages'({ id: ids, revoke }, call) {
    const found = ownMessages(call).filter(message =>
      ids.includes(idOf(message, call.me)),
    );
    for (const message of found) remove(call, message, revoke);
    return affectedView(call.me, found.length);
  },

  'channels.deleteMessages'({ channel, id: ids }, call) {
    for (const id of ids)
      remove(call, call.world.message(channel, id, call.me), true);
    return affectedView(call.world.chat(channel, call.me), ids.length);
  },
};
