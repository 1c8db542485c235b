import { TIMER_RECHECKS_MS } from '../../../config/limits';
import type { ShieldLevel } from '../../../types/device';
import { ignore } from '../../../utils/ignore';
import { lookUp } from '../../../utils/table';
import type { Listen, RootState } from '../../types';
import { selectChat, selectIsSecret } from '../chats/chatsSelectors';

const openSecretChats = (state: RootState) =>
  Object.values(state.history).filter(({ chatId }) =>
    selectIsSecret(state, chatId),
  );

/** The app switcher can take its picture before a row has hidden its preview. */
function shieldLevel(state: RootState): ShieldLevel {
  if (state.device.showsGuardedMedia || openSecretChats(state).length > 0)
    return 'full';
  return state.chats.listedSecretIds.length > 0 ? 'switcher' : 'none';
}

export const shieldSecretChats = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => shieldLevel(now) !== shieldLevel(before),
    effect: (_, { getState, extra: { device } }) =>
      device.setShield(shieldLevel(getState())),
  });

/** Messages that have been read, yet whose timers are not known to run. */
const awaitingTimer = (state: RootState) =>
  openSecretChats(state).flatMap(({ chatId, ids, byId }) => {
    const { readUpTo = 0, readByPeerUpTo = 0 } =
      selectChat(state, chatId) ?? {};
    return ids.flatMap(id => {
      const message = lookUp(byId, id);
      const isRead = id <= (message?.isOutgoing ? readByPeerUpTo : readUpTo);
      return message?.timer && !message.timer.endsAt && isRead ? message : [];
    });
  });

/** No update says that a timer has started, and it starts a moment after the read. */
export const findStartedTimers = (listen: Listen) =>
  listen({
    predicate(_, now, before) {
      if (now.history === before.history && now.chats === before.chats)
        return false;
      const waiting = awaitingTimer(now);
      const known = new Set(waiting.length > 0 ? awaitingTimer(before) : []);
      return waiting.some(message => !known.has(message));
    },
    async effect(_, { getState, delay, cancelActiveListeners, extra }) {
      cancelActiveListeners();
      for (const pause of TIMER_RECHECKS_MS) {
        const waiting = awaitingTimer(getState());
        if (waiting.length === 0) return;
        for (const chatId of new Set(waiting.map(each => each.chatId))) {
          const ids = waiting.flatMap(each =>
            each.chatId === chatId ? each.id : [],
          );
          extra.network.getMessages(chatId, ids).catch(ignore);
        }
        await delay(pause);
      }
    },
  });
