// Messages that an open chat shows without their being in its window: quoted
// originals, pins, and the message that carries a bot's keyboard.
import type { Message } from '../../../types/message';
import type { ChatEvent } from '../../../types/networkEvent';
import { chatAction, perOpenChat } from '../../openChats';

export type Reference = Message | 'loading' | 'deleted';

export interface References {
  byId: Partial<Record<number, Reference>>;
  /** Messages that have been pinned, newest first. Each knows whether it still is. */
  pinIds: number[];
}

/** Keeps these and forgets all others. */
export const referencesWanted = chatAction<{ ids: number[] }>(
  'references/wanted',
);

const withEntries = (state: References, entries: [number, Reference][]) => ({
  ...state,
  byId: { ...state.byId, ...Object.fromEntries(entries) },
});

const withPins = (state: References, ids: number[]) => ({
  ...state,
  pinIds: [...new Set([...state.pinIds, ...ids])].sort((a, b) => b - a),
});

function onEvent(state: References, event: ChatEvent): References {
  switch (event.type) {
    case 'pinsFound':
      return withPins(state, event.ids);
    case 'messageAdded': {
      // Of a message that it has not loaded, TDLib reports a pin only by this notice.
      const { content, replyToId } = event.message;
      return replyToId &&
        content.type === 'service' &&
        content.notice === 'pinned'
        ? withPins(state, [replyToId])
        : state;
    }
    case 'messageChanged': {
      const { id, changes } = event;
      const known = state.byId[id];
      const next = changes.isPinned ? withPins(state, [id]) : state;
      return typeof known === 'object'
        ? withEntries(next, [[id, { ...known, ...changes }]])
        : next;
    }
    case 'messagesDeleted':
      return withEntries(
        state,
        event.ids.map(id => [id, 'deleted']),
      );
    case 'messagesFetched': {
      const found = new Map(event.messages.map(each => [each.id, each]));
      return withEntries(
        state,
        event.ids.map(id => [id, found.get(id) ?? 'deleted']),
      );
    }
    default:
      return state;
  }
}

export const referencesReducer = perOpenChat<References>(
  () => ({ byId: {}, pinIds: [] }),
  onEvent,
  (state, action) =>
    referencesWanted.match(action)
      ? withEntries(
          { ...state, byId: {} },
          action.payload.ids.map(id => [id, state.byId[id] ?? 'loading']),
        )
      : state,
);
