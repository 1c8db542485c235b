export interface TdListener {
  /** A JSON array of replies and updates, in TDLib's order. */
  onBatch(json: string): void;
  /** Nothing more will come, whether or not the client reported that it closed. */
  onLost(): void;
}

export interface TdChannel {
  send(json: string): void;
}

/** Creates a TDLib client in place of the last. A transport carries JSON strings and nothing else. */
export type TdTransport = (listener: TdListener) => Promise<TdChannel>;
