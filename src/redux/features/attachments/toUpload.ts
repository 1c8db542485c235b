import {
  FILE_MAX_BYTES,
  PHOTO_MAX_EDGE,
  SECRET_THUMBNAIL_EDGE,
} from '../../../config/limits';
import type { Services } from '../../../services/Services';
import type { FailureReason } from '../../../types/failure';
import type { PickedFile, Upload } from '../../../types/media';
import { FailureError } from '../../../utils/failure';
import { plainFileName } from '../../../utils/media/fileName';
import { requireRoom } from '../../../utils/room';

/** TDLib refuses a fraction. */
const whole = (value = 0) => Math.ceil(value) || undefined;

export async function toUpload(
  { device, files }: Services,
  picked: PickedFile,
  isSecret: boolean,
): Promise<Upload> {
  const { kind, size = 0 } = picked;
  const name = plainFileName(picked.name);
  function refuse(reason: FailureReason): never {
    throw new FailureError({ reason, subject: name });
  }
  const unreadable = () => refuse('unreadableFile');
  if (size > FILE_MAX_BYTES) refuse('fileTooBig');
  // For the staged copy, and TDLib's.
  await requireRoom(device, 2 * size);

  if (kind === 'photo') {
    const shrunk = (uri: string, edge: number) =>
      files.stagePicture({ ...picked, uri }, edge).catch(unreadable);
    const { width, height, ...file } = await shrunk(picked.uri, PHOTO_MAX_EDGE);
    // Elsewhere the server makes the thumbnails.
    const thumbnail = isSecret
      ? await shrunk(file.uri, SECRET_THUMBNAIL_EDGE)
      : undefined;
    return { kind, name, file, width, height, thumbnail };
  }

  const file = await files.stage(picked).catch(unreadable);
  if (file.size === 0) {
    await files.discard(file.key);
    refuse('emptyFile');
  }
  return {
    kind,
    name,
    file,
    width: whole(picked.width),
    height: whole(picked.height),
    seconds: whole(picked.seconds),
  };
}
