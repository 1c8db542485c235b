import {
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { NetworkEvent } from '../types/networkEvent';

export const eventsArrived = createAction<NetworkEvent[]>(
  'network/eventsArrived',
);

/**
 * A slice that mirrors the account and empties with it. These are plain
 * functions, not Immer recipes, because bursts of thousands of events pass through.
 */
export function mirrorReducer<State>(
  initial: State,
  onEvent: (state: State, event: NetworkEvent) => State,
  onAction: (state: State, action: UnknownAction) => State = state => state,
): Reducer<State> {
  const step = (state: State, event: NetworkEvent) =>
    event.type === 'accountClosed' ? initial : onEvent(state, event);
  return (state = initial, action) =>
    eventsArrived.match(action)
      ? action.payload.reduce(step, state)
      : onAction(state, action);
}
