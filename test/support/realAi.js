import { once } from 'node:events';
import express from 'express';
import { MAKERS } from '../../src/config/aiServices';
import { createAiClient } from '../../src/services/ai';
import { streamingHttp } from '../../src/services/ai/http';
import { createAiStandIn } from '../aiStandIn';
import { memorySecrets } from './memorySecrets';
import { nativeNetworking } from './nativeNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./nativeNetworking').nativeNetworking,
}));
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

const setupFor = (provider, key) => ({
  provider,
  key,
  baseUrl: MAKERS[provider]?.baseUrl ?? 'https://llm.example/v1',
  model: MAKERS[provider]?.defaultModel ?? 'sample-8b',
});

/** The real client, on React Native's own XMLHttpRequest. */
export async function clientFor(provider, key, change) {
  const client = createAiClient(memorySecrets(), streamingHttp);
  await client.saveAccount({ ...setupFor(provider, key), ...change });
  return client;
}

export function withStandIn() {
  const standIn = createAiStandIn();
  let server;
  beforeAll(async () => {
    server = express().use(standIn.router).listen(0, '127.0.0.1');
    await once(server, 'listening');
    nativeNetworking.origin = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    standIn.requests.length = 0;
  });
  afterAll(() => server.close().closeAllConnections());

  return {
    ...standIn,
    setupFor: provider => setupFor(provider, standIn.key),
    clientFor: (provider, change) => clientFor(provider, standIn.key, change),
  };
}

/** How a run ended, and the last text it showed. */
export async function outcomeOf(client, text = 'Ciao') {
  let shown = '';
  const ending = await client
    .run('translate', text, 'en', { onText: soFar => (shown = soFar) })
    .then(
      () => 'done',
      error => error.failure.reason,
    );
  return [ending, shown];
}
