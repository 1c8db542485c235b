import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { DatabaseFolder } from './DatabaseFolder';

export const DATABASE_PATH = `${DocumentDirectoryPath}/tdlib`;

export async function remove(path: string) {
  if (await exists(path)) await unlink(path);
}

export const phoneFolder: DatabaseFolder = {
  exists: () => exists(DATABASE_PATH),
  async create() {
    // Android's backup rules are in its manifest.
    await mkdir(DATABASE_PATH, { NSURLIsExcludedFromBackupKey: true });
    return DATABASE_PATH;
  },
  erase: () => remove(DATABASE_PATH),
};
