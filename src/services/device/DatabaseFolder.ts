/** Where TDLib keeps the account. */
export interface DatabaseFolder {
  exists(): Promise<boolean>;
  /** Makes the folder if there is none, and resolves with its path. */
  create(): Promise<string>;
  erase(): Promise<void>;
}
