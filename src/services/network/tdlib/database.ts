import type { SecretStore } from '../../device/SecretStore';

const NAME = 'databaseKey';
const KEY_BYTES = 32;

/** In base64. A store that cannot be read rejects, so no key is ever replaced by mistake. */
export async function loadDatabaseKey(secrets: SecretStore) {
  const stored = await secrets.get(NAME);
  if (stored) return stored;
  const key = btoa(
    String.fromCharCode(...crypto.getRandomValues(new Uint8Array(KEY_BYTES))),
  );
  await secrets.set(NAME, key);
  return key;
}

export const forgetDatabaseKey = (secrets: SecretStore) => secrets.remove(NAME);
