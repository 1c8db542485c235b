// Streams written by someone else's simulator, as a check on our own.
import { LLMock } from '@copilotkit/aimock';
import { AI_PROVIDERS } from '../../src/types/ai';
import { nativeNetworking } from '../support/nativeNetworking';
import { clientFor, outcomeOf } from '../support/realAi';

const KEY = 'made-up';
const ANSWER = 'Grüße 🎉 "quoted"\nand a second line';
const mock = new LLMock({
  port: 0,
  host: '127.0.0.1',
  auth: { apiKeys: [KEY] },
})
  .onMessage(
    'whole',
    { content: ANSWER, reasoning: 'Let me see.' },
    { chunkSize: 3 },
  )
  .onMessage('long', { content: 'Half', finishReason: 'length' })
  .onMessage(
    'dropped',
    { content: ANSWER },
    { chunkSize: 1, latency: 2, truncateAfterChunks: 6 },
  );

beforeAll(async () => {
  nativeNetworking.origin = await mock.start();
  nativeNetworking.toPath = url => url.replace(/^https:\/\/[^/]+/, '');
});
afterAll(() => mock.stop());

test.each(AI_PROVIDERS)('%s streams from aimock are read', async provider => {
  const client = await clientFor(provider, KEY);
  expect(await outcomeOf(client, 'whole')).toEqual(['done', ANSWER]);
  expect(await outcomeOf(client, 'long')).toEqual(['cutShort', 'Half']);
  expect(await outcomeOf(client, 'dropped')).toEqual([
    'incomplete',
    expect.stringMatching(/^Gr/),
  ]);
  expect(await outcomeOf(await clientFor(provider, 'wrong'))).toEqual([
    'keyRejected',
    '',
  ]);
});
