// The one path that every request to a provider takes.
import { AI_PATIENCE_MS, AI_RESPONSE_MAX_LENGTH } from '../../config/limits';
import { hostOf, isLoopback } from '../../utils/ai/address';
import { AiError } from '../../utils/ai/failure';
import { toAiError } from './errors';
import type { Http } from './http';
import { parseJson } from '../../utils/json';
import type { Credentials } from './keyring';
import { PROTOCOLS } from './protocols';

/** In place of the app's name and the device's language, which phones would add. */
const NEUTRAL_HEADERS = { 'User-Agent': 'app', 'Accept-Language': '*' };

export interface Line {
  http: Http;
  credentials: Credentials;
  signal?: AbortSignal;
}

const isSuccess = (status: number) => status >= 200 && status < 300;

/**
 * Gives a successful response to `read` as it comes. `read` may throw to end
 * it, and returns true for progress, which restarts the clock.
 */
export function exchange(
  { http, credentials, signal }: Line,
  { url, body }: { url: string; body?: object },
  read: (text: string) => boolean | void,
) {
  return new Promise<void>((resolve, reject) => {
    if (signal?.aborted) throw new AiError('stopped');
    if (!url.startsWith('https://') && !isLoopback(hostOf(url)))
      throw new AiError('unreachable');

    let status = 0;
    let size = 0;
    let errorBody = '';
    let isSettled = false;

    function settle(error?: unknown) {
      if (isSettled) return;
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
      if (!error) return resolve();
      cancel();
      reject(error);
    }
    const stop = () => settle(new AiError('stopped'));
    const startTimer = () =>
      setTimeout(() => settle(new AiError('timeout')), AI_PATIENCE_MS);

    function receive(text: string) {
      size += text.length;
      if (size > AI_RESPONSE_MAX_LENGTH) throw new AiError('endless');
      if (!isSuccess(status)) {
        errorBody += text;
      } else if (read(text) && !isSettled) {
        clearTimeout(timer);
        timer = startTimer();
      }
    }

    const headers = {
      ...NEUTRAL_HEADERS,
      ...PROTOCOLS[credentials.provider].headers(credentials.key),
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const cancel = http(
      { url, headers, body: body && JSON.stringify(body) },
      {
        onData(code, text) {
          status = code;
          try {
            if (!isSettled) receive(text);
          } catch (error) {
            settle(error);
          }
        },
        onEnd(isWhole) {
          if (status === 0) settle(new AiError('unreachable'));
          else if (!isSuccess(status))
            settle(toAiError(parseJson(errorBody), status));
          else settle(isWhole ? undefined : new AiError('incomplete'));
        },
      },
    );
    let timer = startTimer();
    signal?.addEventListener('abort', stop);
  });
}
