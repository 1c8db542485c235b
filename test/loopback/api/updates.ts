// Catching up after a gap.
import type { Box, User } from '../model';
import { now } from '../clock';
import { stateView } from '../views/dialogs';
import { peersView } from '../views/peers';
import type { Handlers } from './handlers';

function missedEvents(box: Box, sincePts: number, me: User) {
  const missed = box.log
    .filter(({ pts }) => pts > sincePts)
    .map(({ viewFor }) => viewFor(me));
  return {
    newMessages: missed.flatMap(update =>
      update._ === 'updateNewMessage' || update._ === 'updateNewChannelMessage'
        ? (update.message ?? [])
        : [],
    ),
    otherUpdates: missed.filter(update => !update._.startsWith('updateNew')),
  };
}

// TDLib keeps other sessions for files; updates go to the one that asks for them.
export const updates: Handlers = {
  'updates.getState'(_, { me, device, session }) {
    device.updateSession = session;
    return stateView(me);
  },

  'updates.getDifference'({ pts, qts }, { world, me, device, session }) {
    device.updateSession = session;
    if (pts === me.pts && qts >= me.qts)
      return { _: 'updates.differenceEmpty', date: now() };
    return {
      _: 'updates.difference',
      ...missedEvents(me, pts, me),
      ...peersView(me, world.chatsOf(me)),
      newEncryptedMessages: me.secretLog
        .filter(entry => entry.qts > qts)
        .map(entry => entry.message),
      state: stateView(me),
    };
  },

  'updates.getChannelDifference'({ channel, pts }, { world, me }) {
    const chat = world.chat(channel, me);
    const state = { final: true, pts: chat.pts, timeout: 30 };
    if (pts === chat.pts)
      return { _: 'updates.channelDifferenceEmpty', ...state };
    return {
      _: 'updates.channelDifference',
      ...state,
      ...missedEvents(chat, pts, me),
      ...peersView(me, [chat]),
    };
  },
};
