import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { DatabaseFolder } from './DatabaseFolder';

export const DATABASE_PATH = `${DocumentDirectoryPath}/tdlib`;

export async function remove(path: string) {
  if (await exists(path)) await unlink(path);
}

/** On Android the library also counts what is reserved for the system, usually this much. */
const OUT_OF_REACH_BYTES = Platform.OS === 'android' ? 128 * 1024 * 1024 : 0;

export const freeBytes = async () =>
  (await getFSInfo()).freeSpace - OUT_OF_REACH_BYTES;

export const phoneFolder: DatabaseFolder = {
  exists: () => exists(DATABASE_PATH),
  async create() {
    // Android's backup rules are in its manifest.
    await mkdir(DATABASE_PATH, { NSURLIsExcludedFromBackupKey: true });
    return DATABASE_PATH;
  },
  erase: () => remove(DATABASE_PATH),
};
