import type { StagedFile } from '../../types/media';

export interface Recorder {
  /**
   * Reports the amplitude, from 0 to 1, at a steady rate. Resolves with the way
   * to stop, which frees the microphone even if it fails.
   */
  start(onLevel: (level: number) => void): Promise<() => Promise<StagedFile>>;
}

export interface PlayerListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one of TDLib's files at a time. */
export interface Player {
  play(path: string, listener: PlayerListener): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}
