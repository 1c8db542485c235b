// A route stands between the app and one TDLib client and decides where that
// client connects, so the app's own requests are the same everywhere.
import { typeAt, type WireObject } from '../wireObject';

type Send = (request: WireObject) => void;

export type Route = (send: Send) => {
  fromApp: Send;
  /** Returns whether the app should see the object. */
  fromTdlib(object: WireObject): boolean;
  stop?(): void;
};

export interface Credentials {
  apiId: number;
  apiHash: string;
}

const withParameters = (request: WireObject, parameters: object) =>
  request['@type'] === 'setTdlibParameters'
    ? { ...request, ...parameters }
    : request;

export const toTelegram =
  ({ apiId, apiHash }: Credentials): Route =>
  send => ({
    fromApp: request =>
      send(withParameters(request, { api_id: apiId, api_hash: apiHash })),
    fromTdlib: () => true,
  });

const OWN_REQUEST = -1;
const PROXY_REQUEST = -2;
const NO_NETWORK = { '@type': 'networkTypeNone' };
// After 5 s of "connecting", TDLib goes round the proxy to public DNS services.
const WATCHDOG_MS = 3500;

/** Keeps the network off until the loopback server is the client's proxy. */
export const toLoopback =
  (port: number): Route =>
  send => {
    let wanted: unknown = { '@type': 'networkTypeWiFi' };
    let hasProxy = false;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    const setNetwork = (type: unknown) =>
      send({ '@type': 'setNetworkType', type, '@extra': OWN_REQUEST });

    setNetwork(NO_NETWORK);
    send({
      '@type': 'addProxy',
      '@extra': PROXY_REQUEST,
      enable: true,
      proxy: {
        server: '127.0.0.1',
        port,
        type: { '@type': 'proxyTypeSocks5' },
      },
    });

    function watch(state?: string) {
      clearTimeout(watchdog);
      if (state === 'connectionStateConnecting') {
        watchdog = setTimeout(() => setNetwork(NO_NETWORK), WATCHDOG_MS);
      } else if (state === 'connectionStateWaitingForNetwork' && hasProxy) {
        setNetwork(wanted);
      }
    }

    return {
      stop: () => clearTimeout(watchdog),
      fromApp(request) {
        if (request['@type'] === 'setNetworkType') {
          wanted = request.type;
          send({ ...request, type: hasProxy ? wanted : NO_NETWORK });
        } else if (/Proxy$/.test(request['@type'])) {
          // TDLib answers the unknown name with an error that quotes it.
          send({ ...request, '@type': 'proxyIsFixedOnLoopback' });
        } else {
          send(
            withParameters(request, {
              use_test_dc: true,
              api_id: 1,
              api_hash: 'loopback',
            }),
          );
        }
      },
      fromTdlib(object) {
        if (object['@type'] === 'updateConnectionState')
          watch(typeAt(object, 'state'));
        if (object['@extra'] === PROXY_REQUEST && object.is_enabled) {
          hasProxy = true;
          setNetwork(wanted);
        }
        return (object['@extra'] ?? 0) >= 0;
      },
    };
  };
