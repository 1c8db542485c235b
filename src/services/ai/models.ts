import { MAKERS } from '../../config/aiServices';
import { AI_MODEL_PAGES_MAX } from '../../config/limits';
import { AiError, aiFailureOf } from '../../utils/ai/failure';
import { exchange, type Line } from './exchange';
import { parseJson } from '../../utils/json';
import { PROTOCOLS } from './protocols';

// Lists say little about their models, so names have to do. Any name can still be typed.
const NOT_FOR_CHAT =
  /embed|rerank|moderation|guard|tts|whisper|transcribe|audio|realtime|image|dall-e|sora|ocr/i;
const SMALL = /\b(mini|nano|small|lite|flash|instant|haiku|luna|[1-9]b)\b/i;

async function fetchPage(line: Line, path: string) {
  let body = '';
  try {
    await exchange(line, { url: line.credentials.baseUrl + path }, text => {
      body += text;
    });
  } catch (error) {
    const { reason, status } = aiFailureOf(error);
    throw reason === 'modelUnavailable'
      ? new AiError('noModelList', status)
      : error;
  }
  return parseJson(body);
}

export async function listModels(line: Line) {
  const { provider } = line.credentials;
  const { modelsPath, readModels } = PROTOCOLS[provider];
  const names = new Set<string>();
  let cursor = '';
  for (let count = 0; count < AI_MODEL_PAGES_MAX; count++) {
    const page = readModels(await fetchPage(line, modelsPath(cursor)));
    for (const name of page.names)
      if (name && !NOT_FOR_CHAT.test(name)) names.add(name);
    cursor = encodeURIComponent(page.cursor);
    if (!cursor) break;
  }
  if (names.size === 0) throw new AiError('noModelList');

  const rank = (name: string) =>
    name === MAKERS[provider]?.defaultModel ? 2 : Number(SMALL.test(name));
  return [...names].sort((a, b) => rank(b) - rank(a));
}
