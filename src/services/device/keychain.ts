import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretName, SecretStore } from './SecretStore';

const entry = (name: SecretName) => ({ service: `linnet.${name}` });

export const keychain: SecretStore = {
  async get(name) {
    const found = await getGenericPassword(entry(name));
    return found ? found.password : undefined;
  },
  async set(name, value) {
    const saved = await setGenericPassword(name, value, {
      ...entry(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The keychain refused to save');
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
};
