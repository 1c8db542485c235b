// Replaces only the native half of React Native's XMLHttpRequest, and takes
// every request to one local server, whatever host it names.
import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { standInPathOf } from '../../dev/aiRouting';

const events = new EventEmitter().setMaxListeners(0);
const open = [];

export const nativeNetworking = {
  /** The local server's address. */
  origin: undefined,
  toPath: standInPathOf,
  /** Where the platform says the answer came from, after any redirects. */
  finalUrlOf: url => url,

  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  sendRequest(
    method,
    _name,
    url,
    headers,
    body,
    _type,
    isIncremental,
    _timeout,
    onCreated,
    withCredentials,
  ) {
    const id = open.length;
    const emit = (name, ...values) => events.emit(name, [id, ...values]);
    const complete = error =>
      emit('didCompleteNetworkResponse', error?.message);
    const cookies = withCredentials && { cookie: 'stored=1' };
    const outgoing = request(
      this.origin + this.toPath(url),
      { method, headers: { ...headers, ...cookies } },
      response => {
        let whole = '';
        emit(
          'didReceiveNetworkResponse',
          response.statusCode,
          response.headers,
          this.finalUrlOf(url),
        );
        response.setEncoding('utf8').on('error', complete);
        response.on('data', text => {
          whole += text;
          if (isIncremental)
            emit('didReceiveNetworkIncrementalData', text, whole.length, -1);
        });
        response.on('end', () => {
          if (!isIncremental) emit('didReceiveNetworkData', whole);
          complete();
        });
      },
    );
    open.push(outgoing.on('error', complete).end(body));
    onCreated(id);
  },

  abortRequest: id => open[id].destroy(),
};
