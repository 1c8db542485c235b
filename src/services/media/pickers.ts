// Both are the system's own pickers, which need no permission.
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  read,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { ATTACHMENTS_MAX } from '../../config/limits';
import type { PickedFile } from '../../types/media';
import { FailureError } from '../../utils/failure';
import { hasQuarterTurn } from '../../utils/media/rotation';
import { remove } from '../device/phoneFolder';
import { ORIGIN } from './staging';

const isIos = Platform.OS === 'ios';

/** The file library takes a content:// address as it is, but does not decode a file:// one. */
export const sourceOf = ({ uri }: PickedFile) =>
  uri.startsWith(ORIGIN) ? decodeURIComponent(uri.slice(ORIGIN.length)) : uri;

/** Anything outside the app's own scratch folders is the user's original. */
export async function release(picked: PickedFile) {
  const path = sourceOf(picked);
  // On iOS, /private/var and /var are one folder.
  const plain = (each: string) => each.replace(/^\/private|\/$/g, '');
  const isInside = (folder: string) =>
    plain(path).startsWith(`${plain(folder)}/`);
  if ([CachesDirectoryPath, TemporaryDirectoryPath].some(isInside))
    await remove(path);
}

/** On Android the library copies each video twice, and names only the second copy. */
async function removeStrayCopies(picked: PickedFile[], older: string[]) {
  for (const name of await readdir(CachesDirectoryPath)) {
    if (
      name.startsWith('rn_image_picker_lib_temp_') &&
      !older.includes(name) &&
      !picked.some(file => sourceOf(file).endsWith(name))
    )
      await remove(`${CachesDirectoryPath}/${name}`);
  }
}

function kindOf(mime = ''): PickedFile['kind'] {
  if (mime === 'image/gif') return 'gif';
  return mime.startsWith('image/') ? 'photo' : 'video';
}

/** On iOS the library gives a video's size as it is stored, not as it is shown. */
async function withUprightSize(picked: PickedFile): Promise<PickedFile> {
  const { kind, size = 0, width, height } = picked;
  const readBytes = (at: number, length: number) =>
    read(sourceOf(picked), length, at, 'base64').then(toByteArray);
  const isTurned =
    isIos &&
    kind === 'video' &&
    (await hasQuarterTurn(readBytes, size).catch(() => false));
  return isTurned ? { ...picked, width: height, height: width } : picked;
}

export async function pickFromLibrary() {
  // An earlier pick may still be being staged.
  const older = await readdir(CachesDirectoryPath);
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: ATTACHMENTS_MAX,
    assetRepresentationMode: 'current',
  });
  if (errorCode) throw new FailureError({ reason: 'pickFailed' });
  const picked = assets.map(
    ({ uri = '', fileName = '', ...asset }): PickedFile => ({
      kind: kindOf(asset.type),
      uri,
      name: fileName,
      size: asset.fileSize,
      width: asset.width,
      height: asset.height,
      seconds: asset.duration,
    }),
  );
  await removeStrayCopies(picked, older);
  return Promise.all(picked.map(withUprightSize));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  try {
    // iOS would also offer documents that are really folders.
    const type = isIos ? 'public.data' : undefined;
    return (await pick({ allowMultiSelection: true, type })).map(file => ({
      kind: 'document',
      uri: file.uri,
      name: file.name ?? '',
      size: file.size ?? undefined,
    }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return [];
    throw error;
  }
}
