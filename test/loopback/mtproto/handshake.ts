// The server's side of the auth-key exchange, for permanent and temporary keys.
import {
  constants,
  generateKeyPairSync,
  privateDecrypt,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import type { mtp } from '@mtcute/core';
import {
  TlBinaryWriter,
  generateKeyAndIvFromNonce,
  type IEncryptionScheme,
} from '@mtcute/core/utils.js';
import { now } from '../clock';
import {
  DH,
  g,
  pad,
  power,
  provider,
  sha1,
  sha256,
  toBytes,
  toInt,
  xor,
} from './crypto';
import { decode, encode, type In, type Outgoing } from './tl';

export interface AuthKey {
  id: bigint;
  secret: Buffer;
  salt: bigint;
  isTemporary: boolean;
}

interface Exchange {
  aes: IEncryptionScheme;
  exponent: bigint;
  newNonce: Buffer;
  isTemporary: boolean;
}

const PQ = Buffer.from((2147483647n * 2147483629n).toString(16), 'hex');

function fingerprint(publicKey: KeyObject) {
  const { n = '', e = '' } = publicKey.export({ format: 'jwk' });
  const writer = TlBinaryWriter.manual(512);
  for (const part of [n, e]) writer.bytes(Buffer.from(part, 'base64url'));
  return sha1(writer.result()).readBigInt64LE(12);
}

export function createHandshake(onKey: (key: AuthKey) => void) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const exchanges = new Map<string, Exchange>();

  function offerParams({
    nonce,
    serverNonce,
    encryptedData,
  }: In<mtp.RawMt_req_DH_params>): Outgoing {
    const block = privateDecrypt(
      { key: privateKey, padding: constants.RSA_NO_PADDING },
      encryptedData,
    );
    const padKey = xor(block.subarray(0, 32), sha256(block.subarray(32)));
    const padded = provider
      .createAesIge(padKey, Buffer.alloc(32))
      .decrypt(block.subarray(32));
    const request = decode<mtp.TypeP_Q_inner_data>(
      padded.subarray(0, 192).reverse(),
    );
    const { newNonce } = request;
    const aes = provider.createAesIge(
      ...generateKeyAndIvFromNonce(provider, serverNonce, newNonce),
    );
    const exponent = toInt(randomBytes(32));
    const isTemporary = 'expiresIn' in request;
    exchanges.set(nonce.toString('hex'), {
      aes,
      exponent,
      newNonce,
      isTemporary,
    });
    const inner = encode({
      _: 'mt_server_DH_inner_data',
      nonce,
      serverNonce,
      g: DH.g,
      dhPrime: DH.p,
      gA: toBytes(power(g, exponent)),
      serverTime: now(),
    });
    const encryptedAnswer = aes.encrypt(
      pad(Buffer.concat([sha1(inner), inner])),
    );
    return { _: 'mt_server_DH_params_ok', nonce, serverNonce, encryptedAnswer };
  }

  function agreeKey({
    nonce,
    serverNonce,
    encryptedData,
  }: In<mtp.RawMt_set_client_DH_params>): Outgoing {
    const exchange = exchanges.get(nonce.toString('hex'));
    if (!exchange) throw new Error('no key exchange has this nonce');
    const { aes, exponent, newNonce, isTemporary } = exchange;
    const { gB } = decode<mtp.RawMt_client_DH_inner_data>(
      aes.decrypt(encryptedData).subarray(20),
    );
    const secret = toBytes(power(toInt(gB), exponent));
    const hash = sha1(secret);
    const salt = xor(newNonce.subarray(0, 8), serverNonce).readBigInt64LE();
    onKey({ id: hash.readBigInt64LE(12), secret, salt, isTemporary });
    const newNonceHash1 = sha1(
      newNonce,
      Buffer.of(1),
      hash.subarray(0, 8),
    ).subarray(4);
    return { _: 'mt_dh_gen_ok', nonce, serverNonce, newNonceHash1 };
  }

  function answer(query: In<mtp.TlObject>): Outgoing {
    switch (query._) {
      case 'mt_req_pq_multi':
        return {
          _: 'mt_resPQ',
          nonce: query.nonce,
          serverNonce: randomBytes(16),
          pq: PQ,
          serverPublicKeyFingerprints: [fingerprint(publicKey)],
        };
      case 'mt_req_DH_params':
        return offerParams(query);
      case 'mt_set_client_DH_params':
        return agreeKey(query);
      default:
        throw new Error(`${query._} came unencrypted`);
    }
  }

  const pem = publicKey
    .export({ type: 'pkcs1', format: 'pem' })
    .toString()
    .trim();
  return { pem, answer };
}
