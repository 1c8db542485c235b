import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretName, SecretStore } from './SecretStore';

// Android has the entry but has lost its keystore key. No error code tells this apart.
const LOST_FOR_GOOD = 'Authentication tag verification failed';

/** Keychains with different prefixes share no entry. */
export function createKeychain(prefix: string): SecretStore {
  const entry = (name: SecretName) => ({ service: `${prefix}.${name}` });
  return {
    async get(name) {
      try {
        const found = await getGenericPassword(entry(name));
        return found ? found.password : undefined;
      } catch (error) {
        if (String(error).includes(LOST_FOR_GOOD)) return undefined;
        throw error;
      }
    },
    async set(name, value) {
      const saved = await setGenericPassword(name, value, {
        ...entry(name),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain refused to save');
    },
    async remove(name) {
      await resetGenericPassword(entry(name));
    },
  };
}
