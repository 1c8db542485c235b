import { isForStandIn } from '../../dev/aiRouting';
import { readSettings } from '../../dev/server/settings';
import { toLoopback, toTelegram } from '../tdlib/child/routes';

const HASH = '0123456789abcdef0123456789abcdef';

test('credentials alone do not leave the loopback network', () => {
  expect(
    readSettings({ TELEGRAM_API_ID: '7', TELEGRAM_API_HASH: HASH }),
  ).toEqual({ port: 5173, network: 'loopback', aiMode: 'auto' });
});

test('settings are read whatever their case and spacing', () => {
  const env = {
    PORT: ' 8080',
    LINNET_NETWORK: 'Telegram ',
    TELEGRAM_API_ID: ' 7 ',
    TELEGRAM_API_HASH: HASH.toUpperCase(),
  };
  expect(readSettings(env)).toEqual({
    port: 8080,
    network: 'telegram',
    aiMode: 'live',
    credentials: { apiId: 7, apiHash: HASH },
  });
});

test.each([
  [
    { LINNET_NETWORK: 'telegram' },
    /TELEGRAM_API_ID[^]*TELEGRAM_API_HASH[^]*my\.telegram\.org/,
  ],
  [{ LINNET_NETWORK: 'live' }, /loopback or telegram/],
  [{ LINNET_AI: 'off' }, /auto, stand-in or live/],
  [{ PORT: 'eighty' }, /PORT must be/],
  [{ PORT: '70000' }, /PORT must be/],
])('%j is refused with its cause', (env, complaint) => {
  expect(() => readSettings(env)).toThrow(complaint);
});

test.each([
  ['auto', 'api.openai.com', 'sk-proj-demo-12', true],
  ['auto', 'llm.example', 'sk-proj-demo-12', true],
  ['auto', 'api.openai.com', 'sk-made-up', true],
  ['auto', 'api.anthropic.com', `sk-ant-${'a'.repeat(95)}`, false],
  ['auto', 'llm.example', 'any', false],
  ['stand-in', 'llm.example', 'any', true],
  ['live', 'api.openai.com', 'sk-made-up', false],
])(
  'in %s mode, a request to %s is routed by its key (case %#)',
  (mode, host, key, isLocal) => {
    const request = {
      url: `https://${host}/v1/models`,
      headers: { Authorization: `Bearer ${key}` },
    };
    expect(isForStandIn(request, mode)).toBe(isLocal);
  },
);

test('the route to Telegram adds the credentials and nothing else', () => {
  const send = jest.fn();
  toTelegram({ apiId: 7, apiHash: HASH })(send).fromApp({
    '@type': 'setTdlibParameters',
    api_id: 0,
  });
  expect(send.mock.calls).toEqual([
    [{ '@type': 'setTdlibParameters', api_id: 7, api_hash: HASH }],
  ]);
});

describe('the route to the loopback server', () => {
  let sent, route;
  const networks = () =>
    sent
      .filter(each => each['@type'] === 'setNetworkType')
      .map(each => each.type['@type']);
  const confirmProxy = () =>
    route.fromTdlib({
      '@type': 'addedProxy',
      '@extra': sent[1]['@extra'],
      is_enabled: true,
    });

  beforeEach(() => {
    jest.useFakeTimers();
    sent = [];
    route = toLoopback(1234)(request => sent.push(request));
  });

  test('keeps the network off until the proxy is in place', () => {
    route.fromApp({
      '@type': 'setNetworkType',
      type: { '@type': 'networkTypeMobile' },
    });
    expect(networks()).toEqual(['networkTypeNone', 'networkTypeNone']);
    expect(confirmProxy()).toBe(false);
    expect(networks().at(-1)).toBe('networkTypeMobile');
  });

  test('cuts the network before TDLib looks for another way out', () => {
    confirmProxy();
    route.fromTdlib({
      '@type': 'updateConnectionState',
      state: { '@type': 'connectionStateConnecting' },
    });
    jest.advanceTimersByTime(4000);
    expect(networks().at(-1)).toBe('networkTypeNone');
  });

  test('does not pass on a change of proxy', () => {
    route.fromApp({ '@type': 'disableProxy' });
    expect(sent.map(each => each['@type'])).not.toContain('disableProxy');
  });
});
