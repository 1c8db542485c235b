// For tests that need one exact sequence of updates. Nothing here imitates
// TDLib: a request is answered only when, and as, the test says.
import { FRIEND, ME, authState, newChat } from './factories';
import { readRequest, td, toWire } from './schema';
import { startTestApp } from './testApp';

const { setImmediate: settle } = jest.requireActual('node:timers/promises');

export function startScriptedApp(stored) {
  const requests = [];
  const listeners = [];
  const app = startTestApp(async listener => {
    listeners.push(listener);
    return { send: json => requests.push({ json }) };
  }, stored);

  const sent = type =>
    requests.filter(entry => readRequest(entry.json).request._ === type);

  /** The reply to the oldest unanswered request of this type, to put in a batch. */
  function replyTo(type, result) {
    const entry = sent(type).find(each => !each.isAnswered);
    if (!entry) throw new Error(`No ${type} request is waiting`);
    entry.isAnswered = true;
    return { ...result, '@extra': readRequest(entry.json).id };
  }

  async function feed(...batch) {
    listeners.at(-1).onBatch(toWire(batch));
    await settle();
  }

  return {
    ...app,
    listeners,
    settle,
    feed,
    replyTo,
    requests: type => sent(type).map(entry => readRequest(entry.json).request),
    async answer(type, result) {
      await settle();
      await feed(replyTo(type, result));
    },
  };
}

export async function startSignedIn(stored) {
  const app = startScriptedApp(stored);
  await app.feed(
    td('updateOption', {
      name: 'my_id',
      value: td('optionValueInteger', { value: String(ME) }),
    }),
    td('updateConnectionState', { state: td('connectionStateReady') }),
    authState('Ready'),
    newChat(FRIEND, '1', { title: 'Robin' }),
  );
  return app;
}
