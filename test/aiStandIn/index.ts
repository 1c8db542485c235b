// Stands in for every provider. https://<host>/<path> is served at /<host>/<path>.
import { randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import express from 'express';
import { cannedAnswer } from './answers';
import { anthropic } from './anthropic';
import { gemini } from './gemini';
import { compatible, openai } from './openai';
import { respond, script, type Pace, type Script } from './respond';

interface Received {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Epoch milliseconds. */
  receivedAt: number;
  firstWordsAt?: number;
  lastWordsAt?: number;
  /** The connection closed before the answer ended. */
  wasCancelled: boolean;
}

const DIALECTS = new Map([
  ['api.openai.com', openai],
  ['api.anthropic.com', anthropic],
  ['generativelanguage.googleapis.com', gemini],
]);
const ENDPOINTS =
  /\/(models|chat\/completions|messages)$|:streamGenerateContent$/;

const now = () => performance.timeOrigin + performance.now();

export function createAiStandIn(pace: Pace = { thinkingMs: 0, wordMs: 0 }) {
  const key = `sk-proj-demo-${randomBytes(12).toString('hex')}`;
  const requests: Received[] = [];
  const scripts: Script[] = [];

  const serve: express.RequestHandler = async (request, response) => {
    const { method, url, headers, body } = request;
    const received: Received = {
      method,
      url,
      headers,
      body,
      receivedAt: now(),
      wasCancelled: false,
    };
    requests.push(received);
    response.on(
      'close',
      () => (received.wasCancelled = !response.writableEnded),
    );

    const dialect = DIALECTS.get(url.split('/')[1]) ?? compatible;
    const play = (played: Script) =>
      respond(response, dialect, played, pace, () => {
        received.lastWordsAt = now();
        received.firstWordsAt ??= received.lastWordsAt;
      });
    if (dialect.keyOf(request) !== key) return play({ fault: 'keyRejected' });
    if (method === 'GET')
      return response.json(dialect.modelPage(request.query));
    const { model, system, text } = dialect.readPrompt(request);
    return play(
      dialect.models.includes(model)
        ? { answer: cannedAnswer(system, text), ...scripts.shift() }
        : { fault: 'retiredModel' },
    );
  };

  /** Sets how the next request for an answer goes. */
  const next = (wanted: unknown) => scripts.push(script.parse(wanted));

  const router = express
    .Router()
    .use(express.json())
    .get('/', (_, response) => response.json({ key, requests }))
    .post('/next', (request, response) =>
      response.json({ waiting: next(request.body) }),
    )
    .all(ENDPOINTS, serve);
  return { router, key, requests, next };
}
