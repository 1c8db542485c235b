import fc from 'fast-check';
import {
  answerAbandoned,
  answerProgressed,
  answerRequested,
  answersReducer,
} from '../../src/redux/features/ai/answersSlice';
import { eventsArrived } from '../../src/redux/networkEvents';
import { range } from '../support/factories';

const ask = (id, messageId, text) =>
  answerRequested({
    id,
    message: { chatId: 1, id: messageId },
    source: { text },
    task: {},
  });
const finish = id => answerProgressed({ id, state: 'done', text: `for ${id}` });
const happened = event => eventsArrived([{ chatId: 1, ...event }]);

test('every answer belongs to its own request and to what its message now says', () => {
  const anyStep = fc.tuple(
    fc.constantFrom(
      'ask',
      'ask',
      'finish',
      'finish',
      'close',
      'edit',
      'delete',
    ),
    fc.nat(2),
  );
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), steps => {
      const texts = ['a', 'b', 'c'];
      let answers = [];
      let lastId = 0;
      const actions = {
        ask: id => ask(++lastId, id, texts[id]),
        finish: lateness => finish(lastId - lateness),
        close: answerAbandoned,
        edit: id =>
          happened({
            type: 'messageChanged',
            id,
            changes: { content: { type: 'text', text: (texts[id] += '!') } },
          }),
        delete(id) {
          texts[id] += ' gone';
          return happened({ type: 'messagesDeleted', ids: [id] });
        },
      };
      for (const [name, number] of steps) {
        answers = answersReducer(answers, actions[name](number));
        for (const [
          index,
          { id, message, source, state, text },
        ] of answers.entries()) {
          expect(source.text).toBe(texts[message.id]);
          expect(text).toBe(
            index === 0 && state === 'loading' ? '' : `for ${id}`,
          );
        }
      }
    }),
  );
});

test('the newest 100 are kept, until the account closes', () => {
  const answers = range(1, 120)
    .flatMap(id => [ask(id, id, 'a'), finish(id)])
    .reduce(answersReducer, []);
  expect(answers.map(answer => answer.id)).toEqual(range(21, 120).reverse());
  expect(answersReducer(answers, happened({ type: 'accountClosed' }))).toEqual(
    [],
  );
});
