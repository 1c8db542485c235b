export type SecretName = 'databaseKey' | 'aiKey';

/** The platform's keychain or keystore. */
export interface SecretStore {
  /** Resolves with nothing when there is no such secret; rejects when it cannot tell. */
  get(name: SecretName): Promise<string | undefined>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
