import type {
  AiAccount,
  AiAction,
  AiLanguage,
  AiSetup,
  AiStyle,
  AiTask,
} from '../../types/ai';

export interface RunOptions extends AiStyle {
  /** Called with the whole answer so far. */
  onText?(text: string): void;
  signal?: AbortSignal;
}

/** The user's own AI provider. Calls to it reject with an `AiError`, and are never repeated. */
export interface AiClient {
  run(
    action: AiAction,
    text: string,
    lang: AiLanguage,
    options?: RunOptions,
  ): Promise<string>;
  /** What `run` would send, besides the key. */
  describe(
    account: AiAccount,
    task: AiTask,
    text: string,
  ): { url: string; body: object };

  /** Generates from a fixed phrase, since listing models works without credit. */
  test(setup: AiSetup, signal?: AbortSignal): Promise<void>;
  /** The smallest and fastest first. */
  listModels(setup: AiSetup, signal?: AbortSignal): Promise<string[]>;

  loadAccount(): Promise<AiAccount | 'damaged' | undefined>;
  saveAccount(setup: AiSetup): Promise<AiAccount>;
  removeAccount(): Promise<void>;
}
