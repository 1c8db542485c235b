import { createAesIgeForMessage } from '@mtcute/core/utils.js';
import { pad, provider, randomLong, sha256 } from './crypto';
import type { AuthKey } from './handshake';
import { encode, int32, int64, type Outgoing } from './tl';

export type WritePacket = (packet: Buffer) => void;

export const SALT = randomLong();

export function messageKey(secret: Buffer, plain: Buffer, fromServer: boolean) {
  const start = fromServer ? 96 : 88;
  return sha256(secret.subarray(start, start + 32), plain).subarray(8, 24);
}

let lastId = 0n;
export function nextFrameId(isReply: boolean) {
  const clock = ((BigInt(Date.now()) << 32n) / 1000n) & ~3n;
  lastId = clock > lastId ? clock : lastId + 4n;
  return lastId + (isReply ? 1n : 3n);
}

/** Outlives its TCP connection: whatever was not acknowledged goes out again. */
export class Session {
  readonly seen = new Set<bigint>();
  readonly failed = new Set<bigint>();
  readonly unacknowledged = new Map<bigint, Buffer>();
  private sequence = 0;

  constructor(
    private readonly key: AuthKey,
    private readonly id: bigint,
    private write: WritePacket,
  ) {}

  attach(write: WritePacket) {
    if (this.write === write) return;
    this.write = write;
    for (const frame of this.unacknowledged.values()) this.transmit(frame);
  }

  send(body: Buffer, { isReliable = false, isReply = true } = {}) {
    const id = nextFrameId(isReply);
    const sequence = isReliable ? this.sequence++ * 2 + 1 : this.sequence * 2;
    const frame = Buffer.concat([
      int64(id),
      int32(sequence),
      int32(body.length),
      body,
    ]);
    if (isReliable) this.unacknowledged.set(id, frame);
    this.transmit(frame);
  }

  push(object: Outgoing) {
    this.send(encode(object), { isReliable: true, isReply: false });
  }

  private transmit(frame: Buffer) {
    const { id, secret } = this.key;
    const plain = pad(Buffer.concat([int64(SALT), int64(this.id), frame]), 12);
    const msgKey = messageKey(secret, plain, true);
    const aes = createAesIgeForMessage(provider, secret, msgKey, false);
    this.write(Buffer.concat([int64(id), msgKey, aes.encrypt(plain)]));
  }
}
