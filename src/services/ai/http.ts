import { originOf } from '../../utils/ai/address';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  /** With a body it is a POST. */
  body?: string;
}

export interface HttpListener {
  /** The next part of the body, which may be empty. */
  onData(status: number, text: string): void;
  onEnd(isWhole: boolean): void;
}

/** Starts a request and returns the way to cancel it. */
export type Http = (request: HttpRequest, listener: HttpListener) => () => void;

/** Stands for a redirect whose own status the platform hides. */
export const FOUND_ELSEWHERE = 302;

/** React Native's `fetch` cannot stream, but its XMLHttpRequest can. */
export const streamingHttp: Http = ({ url, headers, body }, listener) => {
  const xhr = new XMLHttpRequest();
  let delivered = 0;

  function deliver() {
    const { responseText, responseURL, status } = xhr;
    const text = responseText.slice(delivered);
    delivered = responseText.length;
    const hasMoved = originOf(responseURL || url) !== originOf(url);
    listener.onData(hasMoved ? FOUND_ELSEWHERE : status, text);
  }

  xhr.open(body === undefined ? 'GET' : 'POST', url);
  xhr.withCredentials = false;
  for (const [name, value] of Object.entries(headers))
    xhr.setRequestHeader(name, value);
  // Phones stream only if this is set before `send`.
  xhr.onprogress = deliver;
  xhr.onload = () => {
    deliver();
    listener.onEnd(true);
  };
  // By now `responseText` holds the platform's error, not the body.
  xhr.onerror = xhr.ontimeout = () => listener.onEnd(false);
  xhr.send(body);
  return () => xhr.abort();
};
