import { openai } from '../aiStandIn/openai';
import { toFrames } from '../aiStandIn/respond';

/** A provider that answers only when, and as, the test says. */
export function scriptedHttp() {
  const calls = [];
  function http(request, listener) {
    const send = (...events) => listener.onData(200, toFrames(events));
    const call = {
      ...request,
      ...listener,
      body: request.body && JSON.parse(request.body),
      isCancelled: false,
      send,
      say: text => send(openai.words(text)),
      finish(text, ending = 'done') {
        send(openai.words(text), ...openai.closing(ending));
        listener.onEnd(true);
      },
      refuse(status, body = {}) {
        listener.onData(status, JSON.stringify(body));
        listener.onEnd(true);
      },
    };
    calls.push(call);
    return () => (call.isCancelled = true);
  }
  return { http, calls };
}
