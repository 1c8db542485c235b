import { SOUND_TICK_MS } from '../../src/config/limits';
import type { Player, Recorder } from '../../src/services/media/Sounds';
import { addressOf } from '../../src/utils/media/fileName';
import type { Network } from '../routes';
import { browserFiles, keep } from './browserFiles';
import { changePhone } from './phoneState';

/** A whistle that swells and fades, for a demo on a computer with no microphone. */
function whistle(context: AudioContext) {
  const tone = new OscillatorNode(context, { frequency: 880 });
  const swell = new OscillatorNode(context, { frequency: 0.7 });
  const volume = new GainNode(context, { gain: 0 });
  const output = context.createMediaStreamDestination();
  swell.connect(new GainNode(context, { gain: 0.2 })).connect(volume.gain);
  tone.connect(volume).connect(output);
  tone.start();
  swell.start();
  return output.stream;
}

export const browserRecorder = (network: Network): Recorder => ({
  async start(onLevel) {
    const microphone = await navigator.mediaDevices
      .getUserMedia({ audio: true })
      .catch(error => {
        if (network === 'telegram') throw error;
      });
    const context = new AudioContext();
    const stream = microphone ?? whistle(context);
    const meter = new AnalyserNode(context);
    context.createMediaStreamSource(stream).connect(meter);
    const samples = new Float32Array(meter.fftSize);
    const timer = setInterval(() => {
      meter.getFloatTimeDomainData(samples);
      onLevel(Math.max(...samples.map(Math.abs)));
    }, SOUND_TICK_MS);

    const mimeType = ['audio/mp4', 'audio/ogg'].find(
      MediaRecorder.isTypeSupported,
    );
    const recorder = new MediaRecorder(stream, { mimeType });
    const recorded = new Promise<BlobEvent>(
      resolve => (recorder.ondataavailable = resolve),
    );
    recorder.start();
    changePhone({ isMicrophoneOn: true });

    return async () => {
      clearInterval(timer);
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      changePhone({ isMicrophoneOn: false });
      await context.close();
      return keep((await recorded).data);
    };
  },
});

const audio = new Audio();

export const browserPlayer: Player = {
  play(path, { onProgress, onEnd }) {
    audio.src = addressOf(browserFiles.origin, path);
    audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
    audio.onended = onEnd;
    return audio.play();
  },
  setPaused: async isPaused => (isPaused ? audio.pause() : audio.play()),
  async seek(positionMs) {
    audio.currentTime = positionMs / 1000;
  },
  stop: async () => audio.pause(),
};
