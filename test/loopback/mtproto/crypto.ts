import { createHash, pbkdf2Sync, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { bigint } from '@fuman/utils';
import type { ICryptoProvider } from '@mtcute/core/utils.js';
import { ige256Decrypt, ige256Encrypt, initSync } from '@mtcute/wasm';

initSync(
  readFileSync(new URL(import.meta.resolve('@mtcute/wasm/mtcute.wasm'))),
);

/**
 * Telegram's published group. TDLib looks any other prime up in its database,
 * and aborts if the client has closed that meanwhile.
 */
export const DH = {
  g: 3,
  p: Buffer.from(
    [
      'c71caeb9c6b1c9048e6c522f70f13f73980d40238e3e21c14934d037563d930f',
      '48198a0aa7c14058229493d22530f4dbfa336f6e0ac925139543aed44cce7c37',
      '20fd51f69458705ac68cd4fe6b6b13abdc9746512969328454f18faf8c595f64',
      '2477fe96bb2a941d5bcd1d4ac8cc49880708fa9b378e3c4f3a9060bee67cf9a4',
      'a4a695811051907e162753b56b0f6b410dba74d8a84b2a14b3144e0ef1284754',
      'fd17ed950d5965b4b9dd46582db1178d169c6bc465b0d6ff9ca3928fef5b9ae4',
      'e418fc15e83ebea0f87fa9ff5eed70050ded2849f47bf959d956850ce929851f',
      '0d8115f635b105ee2e4e15d04b2454bf6f4fadf034b10403119cd8e3b92fcc5b',
    ].join(''),
    'hex',
  ),
};

export const toInt = (bytes: Uint8Array) => bigint.fromBytes(bytes);
export const toBytes = (value: bigint) =>
  Buffer.from(bigint.toBytes(value, 256));
export const g = BigInt(DH.g);
export const p = toInt(DH.p);
export const power = (base: bigint, exponent: bigint) =>
  bigint.modPowBinary(base, exponent, p);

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
