// Chat-list entries as one user sees them.
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import {
  choicesOf,
  hasOwnBox,
  historyOf,
  idOf,
  qtsOf,
  type Chat,
  type Device,
  type Message,
  type User,
} from '../model';
import type { Out } from '../mtproto/tl';
import { messageView } from './messages';
import { notifySettingsView, peerView, peersView } from './peers';

export const stateView = (me: User, device: Device) =>
  ({
    _: 'updates.state',
    pts: me.pts,
    qts: qtsOf(device),
    date: now(),
  }) as const;

export function pinnedMessageId(chat: Chat, me: User) {
  const message = historyOf(chat, me).findLast(each => each.isPinned);
  return message && idOf(message, me);
}

export function readStateView(chat: Chat, me: User) {
  const history = historyOf(chat, me);
  const others = [...chat.members].filter(user => user !== me);
  const hasRead = (user: User, message: Message) =>
    idOf(message, user) <= (chat.readUpTo.get(user) ?? 0);
  const lastSeen = history.findLast(
    message =>
      message.from === me && others.some(user => hasRead(user, message)),
  );
  return {
    readInboxMaxId: chat.readUpTo.get(me),
    readOutboxMaxId: lastSeen && idOf(lastSeen, me),
    unreadCount: history.filter(
      message =>
        chat.members.has(me) && message.from !== me && !hasRead(me, message),
    ).length,
  };
}

export function dialogsView(me: User, chats: Chat[]) {
  const tops = chats.map(chat => historyOf(chat, me).at(-1));
  const dialogs = chats.map((chat, index): Out<tl.RawDialog> => ({
    _: 'dialog',
    peer: peerView(chat, me),
    topMessage: tops[index] && idOf(tops[index], me),
    notifySettings: notifySettingsView(chat, me),
    folderId: choicesOf(chat, me).folderId,
    unreadMark: choicesOf(chat, me).unreadMark,
    ...readStateView(chat, me),
    draft: chat.drafts.get(me),
    pts: hasOwnBox(chat) ? chat.pts : undefined,
  }));
  const messages = tops.flatMap(top => (top ? messageView(top, me) : []));
  return { dialogs, messages, ...peersView(me, chats) };
}
