import { read, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { SOUND_TICK_MS } from '../../config/limits';
import {
  OGG_OPUS_SIGNATURE_BYTES,
  isOggOpus,
  oggToCaf,
} from '../../utils/media/opus';
import { createQueue } from '../../utils/queue';
import { remove } from '../device/phoneFolder';
import type { Player, Recorder } from './Sounds';
import { newStagedPath, writeStaged } from './staging';

/** AAC in MPEG-4, on both systems. */
const SPEECH = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
};

/** After a failed stop, Android's library keeps its meter running until it is stopped again. */
const stopRecorder = () =>
  Sound.stopRecorder().catch(async error => {
    await Sound.stopRecorder();
    throw error;
  });

export const phoneRecorder: Recorder = {
  async start(onLevel) {
    const path = await newStagedPath('.m4a');
    Sound.setSubscriptionDuration(SOUND_TICK_MS / 1000);
    Sound.addRecordBackListener(({ currentMetering: decibels = -Infinity }) =>
      onLevel(10 ** (decibels / 20)),
    );
    await Sound.startRecorder(path, SPEECH, true);
    return () => {
      Sound.removeRecordBackListener();
      return writeStaged(path, stopRecorder());
    };
  },
};

let repackedPath: string | undefined;

async function playablePath(path: string) {
  const needsRepacking =
    Platform.OS === 'ios' &&
    isOggOpus(
      toByteArray(await read(path, OGG_OPUS_SIGNATURE_BYTES, 0, 'base64')),
    );
  if (!needsRepacking) return path;
  const caf = oggToCaf(toByteArray(await readFile(path, 'base64')));
  repackedPath = await newStagedPath('.caf');
  await writeFile(repackedPath, fromByteArray(caf), 'base64');
  return repackedPath;
}

/** A stop that overtook a start would leave the sound playing. */
const inTurn = createQueue();

export const phonePlayer: Player = {
  play: (path, { onProgress, onEnd }) =>
    inTurn(async () => {
      Sound.setSubscriptionDuration(SOUND_TICK_MS / 1000);
      Sound.addPlayBackListener(event => onProgress(event.currentPosition));
      Sound.addPlaybackEndListener(onEnd);
      await Sound.startPlayer(await playablePath(path));
    }),
  setPaused: isPaused =>
    inTurn(() => (isPaused ? Sound.pausePlayer() : Sound.resumePlayer())),
  seek: positionMs => inTurn(() => Sound.seekToPlayer(positionMs)),
  stop: () =>
    inTurn(async () => {
      await Sound.stopPlayer();
      if (repackedPath) await remove(repackedPath);
    }),
};
