import fc from 'fast-check';
import { HISTORY_WINDOW_SIZE } from '../../src/config/limits';
import {
  historyReducer,
  jumpAbandoned,
  jumpStarted,
  latestShown,
  pageRequested,
  visibleChanged,
} from '../../src/redux/features/history/historySlice';
import { nextRequest } from '../../src/redux/features/history/historyWindow';
import { eventsArrived } from '../../src/redux/networkEvents';
import { chatOpened } from '../../src/redux/openChats';
import { lookUp, recordsOf } from '../../src/utils/table';
import { range } from '../support/factories';

const chatId = 1;
const WEIGHTS = {
  arrive: 6,
  send: 6,
  edit: 4,
  delete: 6,
  lookOlder: 12,
  lookNewer: 8,
  answer: 24,
  jump: 2,
  toLatest: 1,
};
const anyAction = fc.constantFrom(
  ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  ),
);
const steps = fc.array(fc.tuple(anyAction, fc.noBias(fc.nat(999))), {
  minLength: 200,
  maxLength: 300,
});

/** The reducer beside the true history. Requests are answered late, short and in any order. */
function startModel(length, unreadCount) {
  let truth = range(1, length).map(id => ({ id, version: 0 }));
  let lastId = length;
  let state;
  const asked = [];
  const window = () => state[chatId];
  const dispatch = action => (state = historyReducer(state, action));
  const emit = event => dispatch(eventsArrived([{ chatId, ...event }]));
  const lookAt = id =>
    id &&
    dispatch(visibleChanged({ chatId, visible: { oldest: id, newest: id } }));
  const add = () => truth[truth.push({ id: ++lastId, version: 0 }) - 1];
  const toLatest = () =>
    dispatch(latestShown({ chatId, lastMessage: truth.at(-1) }));
  const seek = () =>
    window().seeking &&
    asked.push({ direction: 'around', anchorId: window().seeking.id });

  dispatch(
    chatOpened({
      chatId,
      chat: {
        lastMessage: truth.at(-1),
        unreadCount,
        readUpTo: length - unreadCount,
      },
    }),
  );
  seek();

  const actions = {
    toLatest,
    arrive: () => emit({ type: 'messageAdded', message: add() }),
    send() {
      emit({ type: 'messageAdded', message: { id: ++lastId } });
      emit({ type: 'messageSettled', oldId: lastId, message: add() });
    },
    edit(n) {
      const id = window().ids[n % window().ids.length];
      truth = truth.map(each => (each.id === id ? { id, version: n } : each));
      emit({ type: 'messageChanged', id, changes: { version: n } });
    },
    delete(n) {
      const held = window().ids;
      const ids = [held.slice(0, 2), held.slice(-2), n > 970 ? held : [n]][
        n % 3
      ];
      truth = truth.filter(({ id }) => !ids.includes(id));
      emit({ type: 'messagesDeleted', ids });
      emit({ type: 'chatChanged', changes: { lastMessage: truth.at(-1) } });
    },
    lookOlder: () => lookAt(window().ids[0]),
    lookNewer: () => lookAt(window().ids.at(-1)),
    jump(n) {
      dispatch(
        jumpStarted({
          chatId,
          jump: {
            kind: n % 4 ? 'message' : 'return',
            id: 1 + (n % (lastId + 1)),
          },
        }),
      );
      seek();
    },
    answer(n) {
      const [request] = asked.splice(n % asked.length, 1);
      if (!request) return;
      const { direction, anchorId = Infinity } = request;
      const size = 1 + (n % 40);
      const older = truth.filter(({ id }) => id < anchorId).slice(-size);
      const newer = truth.filter(({ id }) => id >= anchorId).slice(0, size + 1);
      const messages = { older, newer, around: [...older, ...newer] }[
        direction
      ];
      emit({
        type: 'historyPage',
        ...request,
        messages: messages.toReversed(),
      });
      if (direction !== 'around' || window().seeking?.id !== anchorId) return;
      if (window().ids.length > 0) dispatch(jumpAbandoned({ chatId }));
      else toLatest();
    },
  };

  return function step([action, n]) {
    const request = nextRequest(window());
    if (request) {
      asked.push(request);
      dispatch(pageRequested(request));
    }
    actions[action](n);
    return { truth, window: window() };
  };
}

test('under any interleaving the window is a bounded, gap-free run of the true history', () => {
  const reached = { detached: 0, full: 0, farJumps: new Set() };
  fc.assert(
    fc.property(
      fc.noBias(fc.nat(900)),
      fc.constantFrom(0, 0, 1, 5, 300),
      steps,
      (length, unread, script) => {
        const step = startModel(length, Math.min(unread, length));
        for (const move of script) {
          const { truth, window } = step(move);
          const held = window.ids.map(id => lookUp(window.byId, id));
          const start = held.length
            ? truth.findIndex(({ id }) => id === held[0].id)
            : truth.length;
          expect({
            held: JSON.stringify(held),
            records: recordsOf(window.byId).length,
            hidesOlder: !window.hasOlder && start > 0,
            hidesNewer: !window.hasNewer && start + held.length < truth.length,
          }).toEqual({
            held: JSON.stringify(truth.slice(start, start + held.length)),
            records: Math.min(held.length, HISTORY_WINDOW_SIZE),
            hidesOlder: false,
            hidesNewer: false,
          });
          reached.detached += window.hasNewer;
          reached.full += held.length === HISTORY_WINDOW_SIZE;
          if (window.destination?.isFromOlder !== undefined)
            reached.farJumps.add(window.destination);
        }
      },
    ),
    { numRuns: 60 },
  );
  expect(
    Math.min(reached.detached, reached.full, reached.farJumps.size),
  ).toBeGreaterThan(50);
});

test.each([
  ['at the end is carried along by', 100, 600],
  ['scrolled up is left in place by', 99, 99],
])('a reader who is %s a flood', (_, seen, held) => {
  const arrivals = (from, to) =>
    eventsArrived(
      range(from, to).map(id => ({
        type: 'messageAdded',
        chatId,
        message: { id },
      })),
    );
  const state = [
    chatOpened({ chatId }),
    arrivals(1, 100),
    visibleChanged({ chatId, visible: { oldest: seen, newest: seen } }),
    arrivals(101, 600),
  ].reduce(historyReducer, undefined);
  expect(state[chatId].ids).toContain(held);
});
