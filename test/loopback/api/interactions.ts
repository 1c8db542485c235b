// What people do to a message: pin and react.
import { broadcast, emit, post, updatesView } from '../events';
import {
  hasOwnBox,
  historyOf,
  idOf,
  type Message,
  type Update,
  type User,
} from '../model';
import { reactionsView } from '../views/messages';
import { peerView } from '../views/peers';
import type { Handlers } from './handlers';

const reactionsUpdate = (message: Message, user: User): Update => ({
  _: 'updateMessageReactions',
  peer: peerView(message.chat, user),
  msgId: idOf(message, user),
  reactions: reactionsView(message, user),
});

export const interactions: Handlers = {
  'messages.updatePinnedMessage'({ peer, id, unpin }, call) {
    const message = call.world.message(peer, id, call.me);
    const { chat } = message;
    message.isPinned = !unpin;
    const updates = emit(call, chat, user => ({
      ...(hasOwnBox(chat)
        ? { _: 'updatePinnedChannelMessages', channelId: chat.id }
        : { _: 'updatePinnedMessages', peer: peerView(chat, user) }),
      pinned: !unpin,
      messages: [idOf(message, user)],
    }));
    if (!unpin)
      updates.push(
        ...post(call, chat, {
          action: { _: 'messageActionPinMessage' },
          replyTo: message,
        }),
      );
    return updatesView(call.me, chat, updates);
  },

  'messages.sendReaction'({ peer, msgId, reaction: [reaction] = [] }, call) {
    const message = call.world.message(peer, msgId, call.me);
    if (reaction?._ === 'reactionEmoji')
      message.reactions.set(call.me, reaction.emoticon);
    else message.reactions.delete(call.me);
    return broadcast(call, message.chat, user =>
      reactionsUpdate(message, user),
    );
  },

  'messages.getMessagesReactions'({ peer, id: ids }, { world, me }) {
    const chat = world.chat(peer, me);
    const found = historyOf(chat, me).filter(message =>
      ids.includes(idOf(message, me)),
    );
    return updatesView(
      me,
      chat,
      found.map(message => reactionsUpdate(message, me)),
    );
  },
};
