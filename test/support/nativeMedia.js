// The native halves of the file, picker and sound libraries, written from their sources.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { RECORDED, shrink } from './memoryMedia';

export const emitter = { addListener() {}, removeListeners() {} };

/** What each content:// address holds. */
export const providedFiles = new Map();

export function nativeMedia(onDisk) {
  const sound = {
    setSubscriptionDuration() {},
    addRecordBackListener: jest.fn(),
    removeRecordBackListener() {},
    addPlayBackListener() {},
    addPlaybackEndListener: jest.fn(),
    startRecorder: jest.fn(path => disk.writeFile(onDisk(path), RECORDED)),
    stopRecorder: jest.fn(async () => {}),
    startPlayer: jest.fn(path => disk.readFile(onDisk(path))),
    stopPlayer: async () => {},
  };

  const modules = {
    ReactNativeFs: {
      getFSInfo: jest.fn(async () => ({ freeSpace: 64e9 })),
      getConstants: () => ({
        DocumentDirectoryPath: 'Documents',
        CachesDirectoryPath: '/phone/caches',
        TemporaryDirectoryPath: '/phone/tmp/',
      }),
      exists: async path => existsSync(onDisk(path)),
      mkdir: jest.fn(path => disk.mkdir(onDisk(path), { recursive: true })),
      unlink: path => disk.rm(onDisk(path), { recursive: true }),
      stat: path => disk.stat(onDisk(path)),
      readDir: path => disk.readdir(onDisk(path), { withFileTypes: true }),
      readFile: path => disk.readFile(onDisk(path), 'base64'),
      read: async (path, length, at) =>
        (await disk.readFile(onDisk(path))).toString('base64', at, at + length),
      writeFile: (path, base64) =>
        disk.writeFile(onDisk(path), base64, 'base64'),
      // Like iOS, it fails if the name is taken.
      copyFile: (from, to) =>
        providedFiles.has(from)
          ? disk.writeFile(onDisk(to), providedFiles.get(from))
          : disk.copyFile(
              onDisk(from),
              onDisk(to),
              disk.constants.COPYFILE_EXCL,
            ),
    },
    ImagePicker: { launchImageLibrary: jest.fn() },
    ImageResizer: {
      async createResizedImage(
        uri,
        edge,
        _height,
        format,
        _quality,
        _mode,
        onlyScaleDown,
        _rotation,
        folder,
        keepsMetadata,
      ) {
        const path = `${folder}/${randomUUID()}.${format}`;
        const options = { keepsMetadata, mayEnlarge: !onlyScaleDown };
        const { width, height } = await shrink(
          onDisk(fileURLToPath(uri)),
          edge,
          options,
        ).toFile(onDisk(path));
        return { path, width, height };
      },
    },
    RNCCameraRoll: { ...emitter, saveToCameraRoll: jest.fn(async () => {}) },
    RNCCameraRollPermission: emitter,
    RNDocumentPicker: { pick: jest.fn() },
    RNDocumentViewer: { viewDocument: jest.fn(async () => {}) },
    RNPermissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: false })),
    },
  };
  return { sound, modules };
}
