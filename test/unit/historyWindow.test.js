import fc from 'fast-check';
import { HISTORY_WINDOW_SIZE } from '../../src/config/limits';
import {
  applyToWindow,
  nextRequest,
  windowAtLatest,
} from '../../src/redux/features/history/historyWindow';
import { range } from '../support/factories';

const ACTIONS = [
  'arrive',
  'send',
  'edit',
  'delete',
  'lookOlder',
  'lookOlder',
  'lookNewer',
  'answer',
  'answer',
  'answer',
];
const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(999)), {
  minLength: 150,
  maxLength: 250,
});

test('under any interleaving the window is a bounded, gap-free run of the true history', () => {
  let timesDetached = 0;
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 600 }), steps, (length, script) => {
      let truth = range(1, length).map(id => ({ id, version: 0 }));
      let lastId = length;
      let window = windowAtLatest(1, truth.at(-1));
      let request;
      const apply = event => (window = applyToWindow(window, event));
      const lookAt = id =>
        id && (window = { ...window, visible: { oldest: id, newest: id } });
      const add = () => truth[truth.push({ id: ++lastId, version: 0 }) - 1];

      const actions = {
        arrive: () => apply({ type: 'messageAdded', message: add() }),
        send() {
          apply({ type: 'messageAdded', message: { id: ++lastId } });
          apply({ type: 'messageSettled', oldId: lastId, message: add() });
        },
        edit(n) {
          const id = window.ids[n % window.ids.length];
          truth = truth.map(each =>
            each.id === id ? { id, version: n } : each,
          );
          apply({ type: 'messageChanged', id, changes: { version: n } });
        },
        delete(n) {
          const ids = [
            window.ids.slice(0, 2),
            window.ids.slice(-2),
            n > 970 ? window.ids : [n],
          ][n % 3];
          truth = truth.filter(({ id }) => !ids.includes(id));
          apply({ type: 'messagesDeleted', ids });
        },
        lookOlder: () => lookAt(window.ids[0]),
        lookNewer: () => lookAt(window.ids.at(-1)),
        answer(n) {
          if (!request) return;
          const { direction, anchorId = Infinity } = request;
          const size = 1 + (n % 40);
          const messages =
            direction === 'older'
              ? truth.filter(({ id }) => id < anchorId).slice(-size)
              : truth.filter(({ id }) => id > anchorId).slice(0, size);
          apply({ type: 'historyPage', ...request, messages });
          request = undefined;
        },
      };

      for (const [action, n] of script) {
        request ??= nextRequest(window);
        actions[action](n);
        const held = window.ids.map(id => window.byId[id]);
        const start = held.length
          ? truth.findIndex(({ id }) => id === held[0].id)
          : truth.length;
        expect({
          held: JSON.stringify(held),
          records: Object.keys(window.byId).length,
          hidesOlder: !window.hasOlder && start > 0,
          hidesNewer: !window.hasNewer && start + held.length < truth.length,
        }).toEqual({
          held: JSON.stringify(truth.slice(start, start + held.length)),
          records: Math.min(held.length, HISTORY_WINDOW_SIZE),
          hidesOlder: false,
          hidesNewer: false,
        });
        timesDetached += window.hasNewer;
      }
    }),
    { numRuns: 60 },
  );
  expect(timesDetached).toBeGreaterThan(100);
});
