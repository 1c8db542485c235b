import { streamingHttp, type Http } from '../../src/services/ai/http';
import { isForStandIn, toStandIn, type AiMode } from '../aiRouting';
import { fetchHttp } from '../fetchHttp';

export const browserHttp =
  (mode: AiMode): Http =>
  (request, listener) => {
    const headers = { ...request.headers };
    // A page may not set this one.
    delete headers['User-Agent'];
    if (isForStandIn(request, mode))
      return streamingHttp(
        toStandIn({ ...request, headers }, location.host),
        listener,
      );
    // Without this, Anthropic does not answer a page.
    if ('anthropic-version' in headers)
      headers['anthropic-dangerous-direct-browser-access'] = 'true';
    return fetchHttp({ ...request, headers }, listener);
  };
