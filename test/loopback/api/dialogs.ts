// The chat list, with its pins and drafts.
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import { push } from '../events';
import {
  choicesOf,
  historyOf,
  idOf,
  type Chat,
  type Message,
  type User,
} from '../model';
import type { Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { dialogsView, stateView } from '../views/dialogs';
import { peerView } from '../views/peers';
import { receivedEntities } from './entities';
import type { Call, Handlers } from './handlers';

const inFolder = (chats: Chat[], me: User, folderId = 0) =>
  chats.filter(chat => (choicesOf(chat, me).folderId ?? 0) === folderId);

export function storeDraft(
  { me, device }: Call,
  chat: Chat,
  content?: Omit<Out<tl.RawDraftMessage>, '_'>,
) {
  const draft: Out<tl.TypeDraftMessage> = content
    ? { _: 'draftMessage', ...content, date: now() }
    : { _: 'draftMessageEmpty', date: now() };
  if (content) chat.drafts.set(me, draft);
  else chat.drafts.delete(me);
  push(
    me,
    chat,
    { _: 'updateDraftMessage', peer: peerView(chat, me), draft },
    device,
  );
}

export const dialogs: Handlers = {
  'messages.getDialogs'(
    { folderId, offsetDate, offsetId, limit },
    { world, me },
  ) {
    const chats = inFolder(world.chatsOf(me), me, folderId).filter(
      chat => !me.pinnedChats.includes(chat),
    );
    const tops = chats.flatMap(chat => historyOf(chat, me).slice(-1));
    const compare = (message: Message, date: number, id: number) =>
      message.date - date || idOf(message, me) - id;
    const page = tops
      .filter(
        message => !offsetDate || compare(message, offsetDate, offsetId) < 0,
      )
      .sort((a, b) => compare(b, a.date, idOf(a, me)))
      .slice(0, limit)
      .map(message => message.chat);
    return {
      _: 'messages.dialogsSlice',
      count: tops.length,
      ...dialogsView(me, page),
    };
  },

  'messages.getPinnedDialogs': ({ folderId }, { me, device }) => ({
    _: 'messages.peerDialogs',
    ...dialogsView(me, inFolder(me.pinnedChats, me, folderId)),
    state: stateView(me, device),
  }),

  'messages.getPeerDialogs'({ peers }, { world, me, device }) {
    const chats = peers.flatMap(input =>
      'peer' in input ? world.chat(input.peer, me) : [],
    );
    return {
      _: 'messages.peerDialogs',
      ...dialogsView(me, chats),
      state: stateView(me, device),
    };
  },

  'messages.toggleDialogPin'({ peer: input, pinned }, { world, me, device }) {
    const chat =
      'peer' in input
        ? world.chat(input.peer, me)
        : refuse(400, 'PEER_ID_INVALID');
    const others = me.pinnedChats.filter(other => other !== chat);
    me.pinnedChats = pinned ? [chat, ...others] : others;
    const peer = { _: 'dialogPeer', peer: peerView(chat, me) } as const;
    push(
      me,
      chat,
      {
        _: 'updateDialogPinned',
        pinned,
        peer,
        folderId: choicesOf(chat, me).folderId,
      },
      device,
    );
    return true;
  },

  'messages.saveDraft'({ peer, message, entities, replyTo }, call) {
    const content = {
      message,
      entities: receivedEntities(entities, call),
      replyTo,
    };
    storeDraft(
      call,
      call.world.chat(peer, call.me),
      message || replyTo ? content : undefined,
    );
    return true;
  },
};
