export class RpcError extends Error {
  constructor(
    readonly code: number,
    text: string,
  ) {
    super(text);
  }
}

/** Refuses the current call as Telegram would. */
export function refuse(code: number, text: string): never {
  throw new RpcError(code, text);
}
