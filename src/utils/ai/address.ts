// React Native's URL class can name the wrong host, so addresses are read here.
import { KNOWN_SERVICES } from '../../config/aiServices';
import type { AiDestination } from '../../types/ai';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::([1-9]\d{0,4}))?((?:\/[\w.~%-]+)*)\/*$/i;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const ENDPOINT = /\/(chat\/completions|models)$/;
const USUAL_PORTS: Record<string, string> = { http: '80', https: '443' };
const LAST_PORT = 65_535;

/** With its port, if it has one. */
export const hostOf = (url: string) => url.split('/')[2];

export const originOf = (url: string) => url.split('/', 3).join('/');

export const isLoopback = (host: string) => LOOPBACK.test(host);

export const isSameDestination = (a: AiDestination, b: AiDestination) =>
  a.provider === b.provider && a.baseUrl === b.baseUrl;

/** Takes a host, a base address or a whole endpoint, as people copy them. */
export function readAddress(
  typed: string,
): { baseUrl: string } | { problem: 'missing' | 'invalid' | 'insecure' } {
  if (typed.trim() === '') return { problem: 'missing' };
  const [, typedScheme, name, port, path] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name || Number(port) > LAST_PORT) return { problem: 'invalid' };

  const hostname = name.toLowerCase();
  const scheme =
    typedScheme?.toLowerCase() ?? (isLoopback(hostname) ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback(hostname))
    return { problem: 'insecure' };

  const host =
    port && port !== USUAL_PORTS[scheme] ? `${hostname}:${port}` : hostname;
  const origin = `${scheme}://${host}`;
  if (path) return { baseUrl: origin + path.replace(ENDPOINT, '') };
  const known = KNOWN_SERVICES.find(
    ({ baseUrl }) => originOf(baseUrl) === origin,
  );
  return { baseUrl: known?.baseUrl ?? `${origin}/v1` };
}
