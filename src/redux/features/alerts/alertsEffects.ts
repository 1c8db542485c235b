import type { UnknownAction } from '@reduxjs/toolkit';
import type { Alert, AlertItem } from '../../../types/alert';
import { ignore } from '../../../utils/ignore';
import { eventsArrived } from '../../networkEvents';
import type { Listen, RootState } from '../../types';
import { toastOnFailure } from '../toasts/toastsThunks';
import { dismissAlert } from './alertsThunks';
import { composeAlert } from './composeAlert';

const watchedChatId = ({ alerts, device }: RootState) =>
  device.isForeground ? alerts.watchedChatId : undefined;

const isAlerting = ({ auth, settings }: RootState) =>
  settings.alerts.isOn && auth.step.name === 'ready';

const itemsToShow = (state: RootState, chatId: number) =>
  isAlerting(state) && chatId !== watchedChatId(state)
    ? state.alerts.byChat[chatId]
    : undefined;

/** What an earlier run of the app has already announced. */
const restoredBy = (action: UnknownAction) =>
  eventsArrived.match(action)
    ? action.payload.find(event => event.type === 'alertsRestored')?.groups
    : undefined;

function toneOf(items: AlertItem[], earlier: AlertItem[] = []): Alert['tone'] {
  const audible = items.filter(item => item.hasSound);
  if (audible.length === 0) return 'silent';
  const isNew = ({ id }: AlertItem) => earlier.every(item => item.id !== id);
  return audible.some(isNew) ? 'sound' : 'repeat';
}

/** Makes the system's alerts match the store. A refusal is the user's own choice. */
export const keepAlertsShown = (listen: Listen) =>
  listen({
    predicate: (_, now, before) =>
      now.alerts !== before.alerts ||
      now.settings.alerts !== before.settings.alerts ||
      now.device.isForeground !== before.device.isForeground,
    effect(action, { getState, getOriginalState, extra: { push } }) {
      const [now, before] = [getState(), getOriginalState()];
      const isReworded =
        now.settings.alerts.showsText !== before.settings.alerts.showsText;
      const restored = restoredBy(action)?.flatMap(({ items }) => items) ?? [];
      const chats = { ...before.alerts.byChat, ...now.alerts.byChat };
      for (const chatId of Object.keys(chats).map(Number)) {
        const items = itemsToShow(now, chatId);
        if (items === itemsToShow(before, chatId) && !isReworded) continue;
        if (!items) {
          push.withdraw(chatId).catch(ignore);
        } else if (items.some(item => !restored.includes(item))) {
          const words = composeAlert(now, chatId, items);
          const tone = toneOf(items, before.alerts.byChat[chatId]);
          push.show({ ...words, tone }).catch(ignore);
        }
      }
    },
  });

/** Or its news would raise an alert as soon as the user left the chat. */
export const dismissWatchedAlerts = (listen: Listen) =>
  listen({
    predicate: (_, now) => (watchedChatId(now) ?? 0) in now.alerts.byChat,
    effect(_, { dispatch, getState }) {
      dispatch(dismissAlert(watchedChatId(getState()) ?? 0));
    },
  });

const hasNoAccount = ({ auth: { step } }: RootState) =>
  step.name === 'signingOut' || step.name === 'phone';

/** Alerts outlive the app, and the account. */
export const withdrawStaleAlerts = (listen: Listen) =>
  listen({
    predicate: (action, now, before) =>
      restoredBy(action) !== undefined ||
      (hasNoAccount(now) && !hasNoAccount(before)),
    effect(_, { getState, extra: { push } }) {
      const current = Object.keys(getState().alerts.byChat)
        .map(Number)
        .filter(chatId => itemsToShow(getState(), chatId));
      push.withdrawAllBut(current).catch(ignore);
    },
  });

const mustStay = (state: RootState) =>
  isAlerting(state) && state.settings.alerts.staysConnected;

/** Android starts the service only for an app that is in front. */
const canStay = (state: RootState) =>
  mustStay(state) && state.device.isForeground;

export const stayConnected = (listen: Listen) =>
  listen({
    predicate: (_, now, before) =>
      (canStay(now) && !canStay(before)) ||
      (mustStay(before) && !mustStay(now)),
    effect(_, { dispatch, getState }) {
      dispatch(
        toastOnFailure(({ push }) =>
          push.setStayingConnected(mustStay(getState())),
        ),
      );
    },
  });
