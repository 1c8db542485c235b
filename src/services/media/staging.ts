// The staging folder is inside TDLib's, so it stays out of backups and goes at sign-out.
import { exists, mkdir, readdir, stat } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import type { StagedFile } from '../../types/media';
import { addressOf } from '../../utils/media/fileName';
import { DATABASE_PATH, remove } from '../device/phoneFolder';

export const ORIGIN = 'file://';
const FOLDER = `${DATABASE_PATH}/staging`;

export async function stagingFolder() {
  await mkdir(FOLDER);
  return FOLDER;
}

export const newStagedPath = async (extension = '') =>
  `${await stagingFolder()}/${nanoid()}${extension}`;

export const stagedAt = async (path: string): Promise<StagedFile> => ({
  key: path.slice(path.lastIndexOf('/') + 1),
  uri: addressOf(ORIGIN, path),
  size: (await stat(path)).size,
});

/** Leaves nothing behind if `write` fails. */
export async function writeStaged(path: string, write: Promise<unknown>) {
  try {
    await write;
    return await stagedAt(path);
  } catch (error) {
    await remove(path);
    throw error;
  }
}

export const pathOfKey = (key: string) => `${FOLDER}/${key}`;

export const listStaged = async () =>
  (await exists(FOLDER)) ? readdir(FOLDER) : [];
