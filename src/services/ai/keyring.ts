// The key is stored in one record with its destination, so the two cannot drift apart.
import { AI_PROVIDERS, type AiAccount, type AiSetup } from '../../types/ai';
import { isSameDestination } from '../../utils/ai/address';
import { AiError } from '../../utils/ai/failure';
import type { SecretStore } from '../device/SecretStore';
import { parseJson, textAt } from '../../utils/json';

export type Credentials = Required<AiSetup>;

const NAME = 'aiKey';
/** The ending of a shorter key would give too much of it away. */
const RECOGNISABLE_LENGTH = 20;

const toAccount = ({ key, ...rest }: Credentials): AiAccount => ({
  ...rest,
  keyEnding: key.length < RECOGNISABLE_LENGTH ? '' : key.slice(-4),
});

function readRecord(stored = ''): Credentials | undefined {
  const record = parseJson(stored);
  const provider = AI_PROVIDERS.find(
    each => each === textAt(record, 'provider'),
  );
  const [baseUrl, model, key] = ['baseUrl', 'model', 'key'].map(field =>
    textAt(record, field),
  );
  return provider && baseUrl && key
    ? { provider, baseUrl, model, key }
    : undefined;
}

export function createKeyring(secrets: SecretStore) {
  let saved: Credentials | undefined;

  function credentialsFor(setup: AiSetup | undefined = saved): Credentials {
    const key =
      setup?.key ??
      (setup && saved && isSameDestination(setup, saved) && saved.key);
    if (!setup || !key) throw new AiError('noKey');
    const { provider, baseUrl, model } = setup;
    return { provider, baseUrl, model, key };
  }

  return {
    credentialsFor,
    async loadAccount() {
      const stored = await secrets.get(NAME);
      saved = readRecord(stored);
      if (stored && !saved) return 'damaged' as const;
      return saved && toAccount(saved);
    },
    async saveAccount(setup: AiSetup) {
      const credentials = credentialsFor(setup);
      await secrets.set(NAME, JSON.stringify(credentials));
      saved = credentials;
      return toAccount(saved);
    },
    async removeAccount() {
      await secrets.remove(NAME);
      saved = undefined;
    },
  };
}
