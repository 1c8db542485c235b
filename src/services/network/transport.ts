export interface TdListener {
  /** A JSON array of replies and updates, in TDLib's order. */
  onBatch(json: string): void;
  /** The client is gone, and did not report that it closed. */
  onLost(): void;
}

export interface TdChannel {
  send(json: string): void;
}

/** Creates one TDLib client. A transport carries JSON strings and nothing else. */
export type TdTransport = (listener: TdListener) => Promise<TdChannel>;
