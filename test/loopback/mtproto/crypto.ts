import {
  createHash,
  getDiffieHellman,
  pbkdf2Sync,
  randomBytes,
} from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ICryptoProvider } from '@mtcute/core/utils.js';
import { ige256Decrypt, ige256Encrypt, initSync } from '@mtcute/wasm';

initSync(
  readFileSync(new URL(import.meta.resolve('@mtcute/wasm/mtcute.wasm'))),
);

export const DH = { g: 2, p: getDiffieHellman('modp14').getPrime() };

const digest =
  (algorithm: string) =>
  (...parts: Uint8Array[]) =>
    createHash(algorithm).update(Buffer.concat(parts)).digest();

export const sha1 = digest('sha1');
export const sha256 = digest('sha256');
export const randomLong = () => randomBytes(8).readBigInt64LE();
export const xor = (a: Uint8Array, b: Uint8Array) =>
  Buffer.from(a.map((byte, index) => byte ^ b[index]));

/** Appends random bytes: at least `min`, and up to a whole AES block. */
export const pad = (data: Buffer, min = 0) =>
  Buffer.concat([data, randomBytes(min + (-(data.length + min) & 15))]);

const keyDerivation: Partial<ICryptoProvider> = {
  sha1,
  sha256,
  pbkdf2: (password, salt, rounds) =>
    pbkdf2Sync(password, salt, rounds, 64, 'sha512'),
  createAesIge: (key, iv) => ({
    encrypt: data => ige256Encrypt(data, key, iv),
    decrypt: data => ige256Decrypt(data, key, iv),
  }),
};

/** Only the parts that mtcute's key-derivation functions call. */
export const provider = keyDerivation as ICryptoProvider;

/** How client and server tell that they hold the same list. */
export function listHash(numbers: number[]) {
  let hash = 0n;
  for (const number of numbers) {
    hash ^= hash >> 21n;
    hash ^= BigInt.asUintN(64, hash << 35n);
    hash = BigInt.asUintN(64, (hash ^ (hash >> 4n)) + BigInt(number));
  }
  return BigInt.asIntN(64, hash);
}
