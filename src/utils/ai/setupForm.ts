// The rules of the assistant's settings form.
import { KNOWN_SERVICES, MAKERS } from '../../config/aiServices';
import type { AiAccount, AiProvider, AiSetup } from '../../types/ai';
import { isSameDestination, readAddress } from './address';

/** What the user has entered. The rest follows from the key, then from what is saved. */
export interface SetupEntries {
  key: string;
  provider?: AiProvider;
  address?: string;
  /** By base address, as a model's name means nothing anywhere else. */
  models?: Partial<Record<string, string>>;
}

interface Problems {
  key?: 'missing' | 'otherHost' | 'unprintable';
  provider?: 'missing';
  address?: 'missing' | 'invalid' | 'insecure';
}

/** Drops what comes along when a key is copied from a page or a settings file. */
const cleanKey = (typed: string) =>
  typed
    .replace(/^\s*(Bearer\s|(export\s+)?[A-Z_]+_KEY\s*=)/i, '')
    .replace(/[\s\u200b-\u200f\u2060"'`‘’“”]/g, '');

function keyProblem(key: string, hasSaved: boolean, isSavedHere: boolean) {
  if (key) return /^[!-~]+$/.test(key) ? undefined : 'unprintable';
  if (isSavedHere) return undefined;
  return hasSaved ? 'otherHost' : 'missing';
}

export function readSetupForm(entries: SetupEntries, saved?: AiAccount) {
  const key = cleanKey(entries.key);
  const issuer = KNOWN_SERVICES.find(({ keyPattern }) => keyPattern.test(key));
  const provider = entries.provider ?? (issuer ?? saved)?.provider;
  const maker = provider && MAKERS[provider];
  const address =
    maker?.baseUrl ??
    entries.address ??
    [issuer, saved].find(each => each?.provider === 'compatible')?.baseUrl ??
    '';

  // Reading a saved address again would add /v1 to one that has no path.
  const read =
    address === saved?.baseUrl ? { baseUrl: address } : readAddress(address);
  const destination =
    provider && 'baseUrl' in read ? { provider, ...read } : undefined;
  const savedHere =
    saved && destination && isSameDestination(saved, destination)
      ? saved
      : undefined;
  const setup: AiSetup | undefined = destination && {
    ...destination,
    key: key || undefined,
    model:
      entries.models?.[destination.baseUrl] ??
      savedHere?.model ??
      maker?.defaultModel ??
      '',
  };
  const problems: Problems = {
    key: keyProblem(key, saved !== undefined, savedHere !== undefined),
    provider: provider ? undefined : 'missing',
    address: provider && 'problem' in read ? read.problem : undefined,
  };
  return { provider, address, issuer, savedHere, setup, problems };
}
