// A key is stored before its folder is made and removed after it, so a folder
// without a key means that the key was lost.
import { fromByteArray } from 'base64-js';
import { DISK_MIN_BYTES } from '../../../config/limits';
import { FailureError, failureOf } from '../../../utils/failure';
import { requireRoom } from '../../../utils/room';
import type { DatabaseFolder } from '../../device/DatabaseFolder';
import type { SecretStore } from '../../device/SecretStore';

export interface Database {
  folder: DatabaseFolder;
  secrets: SecretStore;
  freeBytes(): Promise<number>;
}

const NAME = 'databaseKey';
const KEY_BYTES = 32;

function unavailable(): never {
  throw new FailureError({ reason: 'keychainUnavailable' });
}

async function createKey({ folder, secrets }: Database) {
  // A locked keychain can pass for an empty one, and saving would replace the key.
  if (await folder.exists())
    throw new FailureError({ reason: 'databaseKeyLost' });
  const key = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));
  await secrets.set(NAME, key).catch(unavailable);
  return key;
}

export async function prepareDatabase(database: Database) {
  await requireRoom(database, 0, DISK_MIN_BYTES);
  const key =
    (await database.secrets.get(NAME).catch(unavailable)) ??
    (await createKey(database));
  return { key, path: await database.folder.create() };
}

/** For a `catch`. TDLib's own words for it are a system error and a path. */
export function blameDatabase(error: unknown): never {
  throw failureOf(error).reason === 'unknown'
    ? new FailureError({ reason: 'databaseUnreadable' })
    : error;
}

export async function eraseDatabase({ folder, secrets }: Database) {
  await folder.erase();
  await secrets.remove(NAME).catch(unavailable);
}
