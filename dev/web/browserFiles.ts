// The browser's file chooser stands in for the pickers, and its downloads for other apps.
import { PHOTO_QUALITY } from '../../src/config/limits';
import type { Files } from '../../src/services/media/Files';
import type {
  Export,
  PickSource,
  PickedFile,
  StagedFile,
} from '../../src/types/media';
import { addressOf } from '../../src/utils/media/fileName';
import { fileOriginOf } from '../bridgeClient';
import { bridge } from './bridge';

const origin = fileOriginOf(bridge);
/** Picked and staged files, by their blob: addresses. A reload loses them. */
const blobs = new Map<string, Blob>();

export function keep(blob: Blob): StagedFile {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return { key: uri, uri, size: blob.size };
}

function blobAt(uri: string) {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The file is gone');
  return blob;
}

async function discard(uri: string) {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}

const choose = (source: PickSource) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.accept = source === 'library' ? 'image/*,video/*' : '';
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

const measureVideo = (src: string) =>
  new Promise<Partial<PickedFile>>(resolve => {
    const video = document.createElement('video');
    video.onloadedmetadata = video.onerror = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        seconds: Number.isFinite(video.duration) ? video.duration : 0,
      });
    video.src = src;
  });

async function describe(file: File, source: PickSource): Promise<PickedFile> {
  const picked = { uri: keep(file).uri, name: file.name, size: file.size };
  if (source === 'documents') return { ...picked, kind: 'document' };
  if (file.type.startsWith('video/'))
    return { ...picked, ...(await measureVideo(picked.uri)), kind: 'video' };
  if (file.type !== 'image/gif') return { ...picked, kind: 'photo' };
  const { width, height } = await createImageBitmap(file);
  return { ...picked, width, height, kind: 'gif' };
}

async function download({ path }: Export) {
  const link = document.createElement('a');
  link.href = addressOf(origin, path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export const browserFiles: Files = {
  origin,
  pick: async source =>
    Promise.all((await choose(source)).map(file => describe(file, source))),
  release: ({ uri }) => discard(uri),
  stage: async ({ uri }) => keep(blobAt(uri)),
  async stagePicture({ uri }, longEdge) {
    const picture = await createImageBitmap(blobAt(uri));
    const scale = Math.min(
      longEdge / Math.max(picture.width, picture.height),
      1,
    );
    const [width, height] = [picture.width, picture.height].map(
      side => Math.round(side * scale) || 1,
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
    picture.close();
    const quality = PHOTO_QUALITY / 100;
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { ...keep(jpeg), width, height };
  },
  listStaged: async () => [...blobs.keys()],
  discard,
  async handOver(key, path) {
    const reply = await fetch(addressOf(origin, path), {
      method: 'PUT',
      body: blobAt(key),
    });
    if (!reply.ok) throw new Error(`The preview answered ${reply.status}`);
  },
  save: download,
  share: download,
  open: download,
};
