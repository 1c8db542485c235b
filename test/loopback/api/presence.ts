// Who is online, and who is typing.
import { now } from '../clock';
import { push } from '../events';
import { hasOwnBox, type Update } from '../model';
import { peerUser } from '../views/peers';
import type { Handlers } from './handlers';

const ONLINE_SECONDS = 300;

export const presence: Handlers = {
  'account.updateStatus'({ offline }, { world, me }) {
    me.status = offline
      ? { _: 'userStatusOffline', wasOnline: now() }
      : { _: 'userStatusOnline', expires: now() + ONLINE_SECONDS };
    const update: Update = {
      _: 'updateUserStatus',
      userId: me.id,
      status: me.status,
    };
    for (const chat of world.chatsOf(me)) {
      for (const user of chat.kind === 'private' ? chat.members : [])
        if (user !== me) push(user, chat, update);
    }
    return true;
  },

  'messages.setTyping'({ peer, action }, { world, me }) {
    const chat = world.chat(peer, me);
    const deed = { fromId: peerUser(me), action };
    const inGroup: Update = hasOwnBox(chat)
      ? { _: 'updateChannelUserTyping', channelId: chat.id, ...deed }
      : { _: 'updateChatUserTyping', chatId: chat.id, ...deed };
    const update: Update =
      chat.kind === 'private'
        ? { _: 'updateUserTyping', userId: me.id, action }
        : inGroup;
    for (const user of chat.members) if (user !== me) push(user, chat, update);
    return true;
  },
};
