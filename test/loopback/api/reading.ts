import { broadcast, emit, push } from '../events';
import { historyOf, idOf, type Chat, type User } from '../model';
import { readStateView } from '../views/dialogs';
import { peerView } from '../views/peers';
import type { Handlers } from './handlers';
import { ownMessages } from './history';
import { affectedView } from './messages';

/** Returns the newest message that this made read, if any. */
function markRead(chat: Chat, me: User, maxId: number) {
  const last = historyOf(chat, me).findLast(
    message => message.from !== me && idOf(message, me) <= maxId,
  );
  if (!last || idOf(last, me) <= (chat.readUpTo.get(me) ?? 0)) return undefined;
  chat.readUpTo.set(me, maxId);
  return last;
}

export const reading: Handlers = {
  'messages.readHistory'({ peer, maxId }, call) {
    const { world, me } = call;
    const chat = world.chat(peer, me);
    const last = markRead(chat, me, maxId);
    if (!last) return affectedView(me, 0);
    const stillUnreadCount = readStateView(chat, me).unreadCount;
    emit(
      call,
      chat,
      user =>
        user === me
          ? {
              _: 'updateReadHistoryInbox',
              peer: peerView(chat, me),
              maxId,
              stillUnreadCount,
            }
          : {
              _: 'updateReadHistoryOutbox',
              peer: peerView(chat, user),
              maxId: idOf(last, user),
            },
      [me, last.from],
    );
    return affectedView(me, 1);
  },

  'messages.readMessageContents'({ id: ids }, call) {
    const opened = ownMessages(call).filter(message =>
      ids.includes(idOf(message, call.me)),
    );
    for (const message of opened) {
      message.isOpened = true;
      emit(call, message.chat, user => ({
        _: 'updateReadMessagesContents',
        messages: [idOf(message, user)],
      }));
    }
    return affectedView(call.me, opened.length);
  },

  'channels.readMessageContents'({ channel, id: messages }, call) {
    const chat = call.world.chat(channel, call.me);
    for (const id of messages)
      call.world.message(channel, id, call.me).isOpened = true;
    broadcast(call, chat, () => ({
      _: 'updateChannelReadMessagesContents',
      channelId: chat.id,
      messages,
    }));
    return true;
  },

  'channels.readHistory'({ channel, maxId }, { world, me, device }) {
    const chat = world.chat(channel, me);
    const last = markRead(chat, me, maxId);
    if (!last) return true;
    const read = { channelId: chat.id, maxId };
    const stillUnreadCount = readStateView(chat, me).unreadCount;
    push(
      me,
      chat,
      { _: 'updateReadChannelInbox', ...read, stillUnreadCount, pts: chat.pts },
      device,
    );
    push(last.from, chat, { _: 'updateReadChannelOutbox', ...read });
    return true;
  },
};
