// Catching up after a gap.
import { qtsOf, type Box, type User } from '../model';
import { now } from '../clock';
import { stateView } from '../views/dialogs';
import { peersView } from '../views/peers';
import type { Handlers } from './handlers';
import { invitationsTo } from './secretChats';

const SETTLING_MS = 500;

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
  'updates.getState'(_, { world, me, device, session }) {
    device.updateSession = session;
    // Makes a new device catch up, and so find the secret chats that wait for one.
    if (invitationsTo(me, world).length > 0)
      setTimeout(() => session.push({ _: 'updatesTooLong' }), SETTLING_MS);
    return stateView(me, device);
  },

  'updates.getDifference'({ pts, qts }, { world, me, device, session }) {
    device.updateSession = session;
    const missed = missedEvents(me, pts, me);
    const secretNews = [
      ...invitationsTo(me, world),
      ...device.secretNews.splice(0),
    ];
    if (pts === me.pts && qts >= qtsOf(device) && secretNews.length === 0)
      return { _: 'updates.differenceEmpty', date: now() };
    return {
      _: 'updates.difference',
      ...missed,
      otherUpdates: [...missed.otherUpdates, ...secretNews],
      ...peersView(me, world.chatsOf(me)),
      newEncryptedMessages: device.secretLog.slice(qts - 1),
      state: stateView(me, device),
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
