import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { createAiClient } from '../../src/services/ai';
import type { SecretStore } from '../../src/services/device/SecretStore';
import type { Services } from '../../src/services/Services';
import type { AiMode } from '../aiRouting';
import { createBridgeClient } from '../bridgeClient';
import type { Network } from '../routes';
import { bridge } from './bridge';
import { browserFiles } from './browserFiles';
import { browserHttp } from './browserHttp';
import { browserPlayer, browserRecorder } from './browserSounds';
import { simulatedDevice } from './simulatedDevice';
import { simulatedPush } from './simulatedPush';

// Lottie's browser player would fetch this from a public CDN.
setWasmUrl(
  new URL(
    '../../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
    import.meta.url,
  ).href,
);

/** Kept apart by network, so that leaving a demo account cannot erase a real one's key. */
const secretsFor = (network: Network): SecretStore => ({
  get: async name => localStorage.getItem(`${network}.${name}`) ?? undefined,
  set: async (name, value) => localStorage.setItem(`${network}.${name}`, value),
  remove: async name => localStorage.removeItem(`${network}.${name}`),
});

export const createBrowserServices = (
  network: Network,
  aiMode: AiMode,
): Services => ({
  ai: createAiClient(secretsFor(network), browserHttp(aiMode)),
  push: simulatedPush,
  device: simulatedDevice,
  files: browserFiles,
  recorder: browserRecorder(network),
  player: browserPlayer,
  preferences: {
    getString: key => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: key => localStorage.removeItem(key),
    getAllKeys: () => Object.keys(localStorage),
  },
  network: createBridgeClient(bridge, secretsFor(network), simulatedDevice),
});
