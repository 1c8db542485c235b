// Files, a recorder and a player for tests that have no phone modules.
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

/** What a phone's resizer does. */
export const shrink = (input, edge, { keepsMetadata, mayEnlarge } = {}) => {
  const picture = require('sharp')(input)
    .rotate()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: !mayEnlarge });
  return (keepsMetadata ? picture.keepMetadata() : picture).jpeg();
};

export const RECORDED = Buffer.from('what the microphone heard');

/** A picked file carries its own `bytes`. */
export function memoryMedia(staged) {
  const sound = { isRecording: false, played: [] };
  function keep(bytes) {
    const key = randomUUID();
    staged.set(key, bytes);
    return { key, uri: key, size: bytes.length };
  }
  const services = {
    files: {
      origin: 'file://',
      release: async () => {},
      stage: async ({ bytes }) => keep(bytes),
      async stagePicture({ bytes }, edge) {
        const { data, info } = await shrink(bytes, edge).toBuffer({
          resolveWithObject: true,
        });
        return { ...keep(data), width: info.width, height: info.height };
      },
      listStaged: async () => [...staged.keys()],
      discard: async key => staged.delete(key),
      handOver: (key, path) => writeFile(path, staged.get(key)),
    },
    recorder: {
      async start(onLevel) {
        await sound.warmUp;
        Object.assign(sound, { isRecording: true, hear: onLevel });
        return async () => {
          sound.isRecording = false;
          return keep(RECORDED);
        };
      },
    },
    player: {
      async play(path, listener) {
        sound.played.push(listener);
        Object.assign(sound, { path, isPaused: false });
      },
      setPaused: async isPaused => (sound.isPaused = isPaused),
      seek: async positionMs => (sound.soughtMs = positionMs),
      stop: async () => (sound.path = undefined),
    },
  };
  return { services, sound };
}
