import type * as Td from 'tdlib-types';
import type { MediaFile } from '../../../types/media';

export const toFile = ({
  id,
  size,
  expected_size,
  local,
  remote,
}: Td.file): MediaFile => ({
  id,
  size: size || expected_size,
  path: local.is_downloading_completed ? local.path : undefined,
  isDownloading: local.is_downloading_active,
  downloadedSize: local.downloaded_size,
  uploadedSize: remote.uploaded_size,
});

const MOVING = /Mpeg4|Tgs|Webm/;

export const toStill = (thumbnail?: Td.thumbnail) =>
  thumbnail && !MOVING.test(thumbnail.format._)
    ? toFile(thumbnail.file)
    : undefined;

export const toAvatar = (photo?: Td.chatPhotoInfo | Td.profilePhoto) =>
  photo && toFile(photo.small);
