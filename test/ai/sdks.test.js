// The providers' own SDKs check both ends: our requests, and the stand-in's answers.
import Anthropic from '@anthropic-ai/sdk';
import { GoogleGenAI } from '@google/genai';
import OpenAI from 'openai';
import { systemPromptFor } from '../../src/services/ai/prompts';
import { ANSWERS } from '../aiStandIn/answers';
import { nativeNetworking } from '../support/nativeNetworking';
import { withStandIn } from '../support/realAi';

const standIn = withStandIn();
const system = systemPromptFor({ action: 'translate', lang: 'fr' });
const user = { role: 'user', content: 'Ciao' };
const local = host => `${nativeNetworking.origin}/${host}`;

async function collect(items) {
  const all = [];
  for await (const item of await items) all.push(item);
  return all;
}

const SDKS = {
  openai(apiKey, model) {
    const sdk = new OpenAI({
      apiKey,
      baseURL: local('api.openai.com/v1'),
      maxRetries: 0,
    });
    return {
      models: () => sdk.models.list(),
      async generate() {
        const { choices } = await sdk.chat.completions
          .stream({
            model,
            store: false,
            reasoning_effort: 'none',
            max_completion_tokens: 16_000,
            messages: [{ role: 'system', content: system }, user],
          })
          .finalChatCompletion();
        return [choices[0].message.content, choices[0].finish_reason];
      },
    };
  },
  anthropic(apiKey, model) {
    const sdk = new Anthropic({
      apiKey,
      baseURL: local('api.anthropic.com'),
      maxRetries: 0,
    });
    return {
      models: () => sdk.models.list(),
      async generate() {
        const stream = sdk.messages.stream({
          model,
          max_tokens: 16_000,
          output_config: { effort: 'low' },
          system,
          messages: [user],
        });
        return [
          await stream.finalText(),
          (await stream.finalMessage()).stop_reason,
        ];
      },
    };
  },
  gemini(apiKey, model) {
    const httpOptions = {
      baseUrl: local('generativelanguage.googleapis.com'),
      apiVersion: 'v1beta',
      // Its own dispatcher needs a global that Jest hides.
      fetch: (url, init) => fetch(url, { ...init, dispatcher: undefined }),
    };
    const sdk = new GoogleGenAI({ apiKey, vertexai: false, httpOptions });
    return {
      models: () => sdk.models.list(),
      async generate() {
        const config = {
          systemInstruction: { parts: [{ text: system }] },
          maxOutputTokens: 16_000,
          store: false,
        };
        const parts = await collect(
          sdk.models.generateContentStream({
            model,
            contents: user.content,
            config,
          }),
        );
        return [
          parts.map(part => part.text).join(''),
          parts.at(-1).candidates[0].finishReason,
        ];
      },
    };
  },
};

const essentials = ({ method, url, body, headers }) => ({
  method,
  url,
  body,
  headers: [
    'authorization',
    'x-goog-api-key',
    'anthropic-version',
    'content-type',
  ].map(name => headers[name]),
});

describe.each([
  ['openai', 'stop', 'length', 401],
  ['anthropic', 'end_turn', 'max_tokens', 401],
  ['gemini', 'STOP', 'MAX_TOKENS', 400],
])('the SDK of %s', (provider, done, cutShort, wrongKeyStatus) => {
  const { key, model } = standIn.setupFor(provider);
  const sdk = (apiKey = key) => SDKS[provider](apiKey, model);

  test('sends the same request as Linnet, and reads the same answer', async () => {
    const client = await standIn.clientFor(provider);
    const answer = await client.run('translate', user.content, 'fr');
    expect(answer).toBe(ANSWERS.translate.fr);
    expect(await sdk().generate()).toEqual([answer, done]);
    const [ours, theirs] = standIn.requests.map(essentials);
    expect(ours).toEqual(theirs);
  });

  test('understands the stand-in’s failures', async () => {
    await expect(sdk('wrong').generate()).rejects.toMatchObject({
      status: wrongKeyStatus,
    });
    standIn.next({ fault: 'busy' });
    await expect(sdk().generate()).rejects.toMatchObject({ status: 429 });
    standIn.next({ fault: 'cutShort' });
    expect(await sdk().generate()).toEqual(['Ceci est un exemple', cutShort]);
  });

  test('pages through the stand-in’s models', async () => {
    const last = (await collect(sdk().models())).at(-1);
    expect(last.id ?? last.name).toContain(model);
  });
});
