// Decides, for each request the app makes, between the stand-in and the real provider.
import type { HttpRequest } from '../src/services/ai/http';
import { hostOf } from '../src/utils/ai/address';

export const AI_MODES = ['auto', 'stand-in', 'live'] as const;
export type AiMode = (typeof AI_MODES)[number];

/** The whole shape of each maker's keys, which a made-up one does not have. */
const REAL_KEYS = new Map([
  ['api.openai.com', /T3BlbkFJ|sk-[\w-]{100}/],
  ['api.anthropic.com', /sk-ant-[\w-]{80}/],
  ['generativelanguage.googleapis.com', /AIza[\w-]{35}|AQ\.[\w.-]{30}/],
]);

export function isForStandIn({ url, headers }: HttpRequest, mode: AiMode) {
  if (mode !== 'auto') return mode === 'stand-in';
  const key = headers.Authorization ?? headers['x-goog-api-key'];
  return (
    key.includes('-demo-') || REAL_KEYS.get(hostOf(url))?.test(key) === false
  );
}

export const standInPathOf = (url: string) => url.replace(/^https?:\//, '');

export const toStandIn = (request: HttpRequest, previewHost: string) => ({
  ...request,
  url: `http://${previewHost}/dev/ai${standInPathOf(request.url)}`,
});
