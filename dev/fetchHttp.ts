import { FOUND_ELSEWHERE, type Http } from '../src/services/ai/http';

/** For Node.js, and for a browser, whose XMLHttpRequest cannot refuse a redirect. */
export const fetchHttp: Http = ({ url, headers, body }, { onData, onEnd }) => {
  const request = new AbortController();
  async function stream() {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
      redirect: 'manual',
      referrerPolicy: 'no-referrer',
      signal: request.signal,
    });
    onData(
      response.type === 'opaqueredirect' ? FOUND_ELSEWHERE : response.status,
      '',
    );
    await response.body
      ?.pipeThrough(new TextDecoderStream())
      .pipeTo(
        new WritableStream({ write: text => onData(response.status, text) }),
      );
  }
  stream().then(
    () => onEnd(true),
    () => onEnd(false),
  );
  return () => request.abort();
};
