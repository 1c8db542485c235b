import type { Http } from '../../src/services/ai/http';

export const nodeHttp: Http = ({ url, headers, body }, { onData, onEnd }) => {
  const request = new AbortController();
  async function stream() {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
      redirect: 'manual',
      signal: request.signal,
    });
    onData(response.status, '');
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
