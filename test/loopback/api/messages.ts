// Sending, forwarding, editing and deleting.
import type { tl } from '@mtcute/core';
import { emit, post, revise, updatesView } from '../events';
import {
  hasOwnBox,
  historyOf,
  idOf,
  isSavedMessages,
  type Box,
  type Content,
  type Message,
} from '../model';
import type { In } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { letBotsAnswer } from './bots';
import { storeDraft } from './dialogs';
import { receivedEntities } from './entities';
import { storeMedia } from './files';
import type { Call, Handlers } from './handlers';
import { ownMessages } from './history';
import { closePoll, createPoll } from './polls';

export const affectedView = ({ pts }: Box, ptsCount: number) =>
  ({ _: 'messages.affectedMessages', pts, ptsCount }) as const;

type Envelope = Pick<
  In<tl.messages.RawSendMessageRequest>,
  'peer' | 'replyTo' | 'clearDraft'
>;
type Letter = Pick<
  In<tl.RawInputSingleMedia>,
  'message' | 'entities' | 'randomId'
> & { media?: In<tl.TypeInputMedia> };

async function attachmentOf(
  { media }: Letter,
  { world }: Call,
): Promise<Content> {
  if (media?._ !== 'inputMediaPoll')
    return { media: media && (await storeMedia(world, media)) };
  const { correctAnswers, solution, poll } = media;
  const question = poll.question.text;
  const options = poll.answers.map(answer => answer.text.text);
  return {
    poll: createPoll(world, {
      ...poll,
      question,
      options,
      correctAnswers,
      solution,
    }),
  };
}

async function send(
  { peer, replyTo: reply, clearDraft }: Envelope,
  letters: Letter[],
  call: Call,
) {
  const { world, me } = call;
  const chat = world.chat(peer, me);
  if (clearDraft && chat.drafts.has(me)) storeDraft(call, chat);
  // A reply whose original has gone is sent as a plain message.
  const replyTo =
    reply?._ === 'inputReplyToMessage'
      ? historyOf(chat, me).findLast(
          each => idOf(each, me) === reply.replyToMsgId,
        )
      : undefined;
  const albumId = letters.length > 1 ? world.nextId() : undefined;
  const attachments = await Promise.all(
    letters.map(letter => attachmentOf(letter, call)),
  );
  const updates = letters.flatMap(
    ({ message: text, entities, randomId }, index) => {
      // A client that lost the answer sends again under the same random id.
      if (!me.sends.has(randomId)) {
        const content = {
          text,
          entities: receivedEntities(entities, call),
          replyTo,
          albumId,
          ...attachments[index],
        };
        letBotsAnswer(chat, text);
        me.sends.set(randomId, post(call, chat, content, randomId));
      }
      return me.sends.get(randomId) ?? [];
    },
  );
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
  'messages.sendMessage': (query, call) => send(query, [query], call),
  'messages.sendMedia': (query, call) => send(query, [query], call),
  'messages.sendMultiMedia': (query, call) =>
    send(query, query.multiMedia, call),

  'messages.forwardMessages'({ fromPeer, toPeer, id: ids, randomId }, call) {
    const { world, me } = call;
    const target = world.chat(toPeer, me);
    const updates = ids.flatMap((id, index) => {
      const message = world.message(fromPeer, id, me);
      const { text, entities, media, page, poll, chat } = message;
      // A note to oneself goes on as if it were new.
      const original =
        message.original ?? (isSavedMessages(chat) ? undefined : message);
      return post(
        call,
        target,
        { text, entities, media, page, poll, original },
        randomId[index],
      );
    });
    return updatesView(me, target, updates);
  },

  'messages.editMessage'({ peer, id, message: text, entities, media }, call) {
    const message = call.world.message(peer, id, call.me);
    if (message.from !== call.me) refuse(403, 'MESSAGE_AUTHOR_REQUIRED');
    if (media?._ === 'inputMediaPoll') return closePoll(call, message);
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
