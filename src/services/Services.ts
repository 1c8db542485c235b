import type { AiClient } from './ai/AiClient';
import type { Device } from './device/Device';
import type { Files } from './media/Files';
import type { Player, Recorder } from './media/Sounds';
import type { NetworkClient } from './network/NetworkClient';
import type { PushGateway } from './push/PushGateway';

/** Small, unencrypted and readable before the first frame. Never for secrets or messages. */
export interface Preferences {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Everything outside the app. Thunks receive it as their extra argument. */
export interface Services {
  network: NetworkClient;
  ai: AiClient;
  push: PushGateway;
  device: Device;
  files: Files;
  recorder: Recorder;
  player: Player;
  preferences: Preferences;
}
