import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { DatabaseFolder } from './DatabaseFolder';

const PATH = `${DocumentDirectoryPath}/tdlib`;

export const phoneFolder: DatabaseFolder = {
  exists: () => exists(PATH),
  async create() {
    // Android's backup rules are in its manifest.
    await mkdir(PATH, { NSURLIsExcludedFromBackupKey: true });
    return PATH;
  },
  async erase() {
    if (await exists(PATH)) await unlink(PATH);
  },
};
