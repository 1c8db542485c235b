// Fetching and searching stored messages.
import type { tl } from '@mtcute/core';
import {
  hasOwnBox,
  historyOf,
  idOf,
  type Chat,
  type Message,
  type User,
} from '../model';
import type { In, Out } from '../mtproto/tl';
import { messageView } from '../views/messages';
import { peersView } from '../views/peers';
import type { Call, Handlers } from './handlers';

type PageQuery = In<
  | tl.messages.RawGetHistoryRequest
  | tl.messages.RawGetSavedHistoryRequest
  | tl.messages.RawSearchRequest
>;

/** Every message numbered in the caller's own box. */
export const ownMessages = ({ world, me }: Call) =>
  world
    .chatsOf(me)
    .flatMap(chat => (hasOwnBox(chat) ? [] : historyOf(chat, me)));

function sliceView(
  chat: Chat,
  me: User,
  found: Message[],
  count: number,
): Out<tl.messages.TypeMessages> {
  const slice = {
    count,
    messages: found.map(message => messageView(message, me)),
    ...peersView(me, [chat]),
  };
  return hasOwnBox(chat)
    ? { _: 'messages.channelMessages', pts: chat.pts, ...slice }
    : { _: 'messages.messagesSlice', ...slice };
}

function page(
  query: PageQuery,
  { world, me }: Call,
  matches: (message: Message) => boolean,
) {
  const chat = world.chat(query.peer, me);
  const all = historyOf(chat, me).filter(matches).reverse();
  const newer = query.offsetId
    ? all.filter(message => idOf(message, me) >= query.offsetId)
    : [];
  const start = newer.length + query.addOffset;
  const found = all.slice(Math.max(start, 0), Math.max(start + query.limit, 0));
  return sliceView(chat, me, found, all.length);
}

function passesFilter(filter: In<tl.TypeMessagesFilter>, message: Message) {
  if (filter._ === 'inputMessagesFilterEmpty') return true;
  if (filter._ === 'inputMessagesFilterPinned')
    return Boolean(message.isPinned);
  throw new Error(`${filter._} is not implemented`);
}

const lookUp = (
  inputs: In<tl.TypeInputMessage>[],
  among: Message[],
  me: User,
) =>
  inputs.flatMap(input => {
    const message = among.find(
      each => 'id' in input && idOf(each, me) === input.id,
    );
    const wanted =
      input._ === 'inputMessageReplyTo' ? message?.replyTo : message;
    return wanted && !wanted.deletedFor.has(me) ? wanted : [];
  });

export const history: Handlers = {
  'messages.getHistory': (query, call) => page(query, call, () => true),

  'messages.getSavedHistory'(query, call) {
    const source = call.world.chat(query.peer, call.me);
    return page(
      { ...query, peer: { _: 'inputPeerSelf' } },
      call,
      message => (message.original ?? message).chat === source,
    );
  },

  'messages.search': (query, call) =>
    page(
      query,
      call,
      message =>
        passesFilter(query.filter, message) &&
        (message.text ?? '').toLowerCase().includes(query.q.toLowerCase()),
    ),

  'messages.getMessages'({ id }, call) {
    const found = lookUp(id, ownMessages(call), call.me);
    const chats = found.map(message => message.chat);
    return {
      _: 'messages.messages',
      messages: found.map(message => messageView(message, call.me)),
      ...peersView(call.me, chats),
    };
  },

  'channels.getMessages'({ channel, id }, { world, me }) {
    const chat = world.chat(channel, me);
    const found = lookUp(id, historyOf(chat, me), me);
    return sliceView(chat, me, found, found.length);
  },
};
