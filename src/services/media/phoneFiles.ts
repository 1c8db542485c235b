import ImageResizer from '@bam.tech/react-native-image-resizer';
import { copyFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { PHOTO_QUALITY } from '../../config/limits';
import { FailureError } from '../../utils/failure';
import { isPicture } from '../../utils/media/content';
import { addressOf } from '../../utils/media/fileName';
import { remove } from '../device/phoneFolder';
import type { Files } from './Files';
import { pickDocuments, pickFromLibrary, release, sourceOf } from './pickers';
import * as staging from './staging';

const uriOf = (path: string) => addressOf(staging.ORIGIN, path);

export const phoneFiles: Files = {
  origin: staging.ORIGIN,

  pick: source => (source === 'library' ? pickFromLibrary() : pickDocuments()),
  release,

  async stage(picked) {
    const path = await staging.newStagedPath(`.${picked.kind}`);
    return staging.writeStaged(path, copyFile(sourceOf(picked), path));
  },
  async stagePicture({ uri }, longEdge) {
    const [rotation, keepsMetadata] = [0, false];
    const { path, width, height } = await ImageResizer.createResizedImage(
      uri,
      longEdge,
      longEdge,
      'JPEG',
      PHOTO_QUALITY,
      rotation,
      await staging.stagingFolder(),
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { ...(await staging.stagedAt(path)), width, height };
  },
  listStaged: staging.listStaged,
  discard: key => remove(staging.pathOfKey(key)),
  async handOver(key, path) {
    // TDLib has left an empty file there, which iOS will not replace.
    await remove(path);
    await copyFile(staging.pathOfKey(key), path);
  },

  async save(file) {
    await CameraRoll.saveAsset(uriOf(file.path), {
      type: isPicture(file) ? 'photo' : 'video',
    });
  },
  async share({ path, mime }) {
    await Share.open({ url: uriOf(path), type: mime, failOnCancel: false });
  },
  async open({ path, mime }) {
    await viewDocument({ uri: uriOf(path), mimeType: mime || undefined }).catch(
      () => {
        throw new FailureError({ reason: 'noHandler' });
      },
    );
  },
};
