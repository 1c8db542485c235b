// Decrypts packets, keeps their sessions and turns frames into API calls.
import { gzipSync } from 'node:zlib';
import type { mtp, tl } from '@mtcute/core';
import {
  createAesIgeForMessage,
  createAesIgeForMessageOld,
} from '@mtcute/core/utils.js';
import type { Device } from '../model';
import { RpcError, refuse } from '../rpcError';
import { provider, randomLong } from './crypto';
import { createHandshake, type AuthKey } from './handshake';
import { answerService } from './service';
import {
  SALT,
  Session,
  messageKey,
  nextFrameId,
  type WritePacket,
} from './session';
import {
  LAYER,
  decode,
  encode,
  encodeResult,
  int32,
  int64,
  type In,
} from './tl';

export type Query = In<tl.RpcMethod>;

interface KnownKey extends AuthKey {
  sessions: Map<bigint, Session>;
  device?: Device;
}

interface Api {
  invoke(query: Query, device: Device, session: Session): unknown;
  onBug(error: unknown): void;
}

const CONTAINER = 0x73f1f8dc;
const RPC_RESULT = 0xf35c6d01;
const UNKNOWN_KEY = -404;
const GZIP_FROM_BYTES = 1024;

function* unpack(frame: Buffer): Generator<{ id: bigint; body: Buffer }> {
  const body = frame.subarray(16, 16 + frame.readInt32LE(12));
  if (body.readUInt32LE() !== CONTAINER) {
    yield { id: frame.readBigInt64LE(), body };
    return;
  }
  for (let at = 8; at < body.length; at += 16 + body.readInt32LE(at + 12)) {
    yield* unpack(body.subarray(at));
  }
}

const isService = (query: { _: string }): query is In<mtp.TlObject> =>
  query._.startsWith('mt_');

/** A call that was told to follow others is refused unless they succeeded. That keeps sends in order. */
function requireDone(ids: bigint[], { seen, failed }: Session) {
  if (ids.some(id => failed.has(id))) refuse(400, 'MSG_WAIT_FAILED');
  if (ids.some(id => !seen.has(id))) refuse(400, 'MSG_WAIT_TIMEOUT');
}

function unwrap(query: Query, session: Session): Query {
  if (query._ === 'invokeAfterMsg') requireDone([query.msgId], session);
  if (query._ === 'invokeAfterMsgs') requireDone(query.msgIds, session);
  if (query._ === 'invokeWithLayer' && query.layer !== LAYER) {
    throw new Error(`the client speaks layer ${query.layer}, not ${LAYER}`);
  }
  const isWrapper = /^(invoke|initConnection)/.test(query._);
  return isWrapper && 'query' in query
    ? unwrap(query.query as Query, session)
    : query;
}

export function createEndpoint({ invoke, onBug }: Api) {
  const keys = new Map<bigint, KnownKey>();
  const handshake = createHandshake(key => {
    const device = key.isTemporary
      ? undefined
      : { secretLog: [], secretNews: [] };
    keys.set(key.id, { ...key, sessions: new Map(), device });
  });

  function bindTemporaryKey(
    key: KnownKey,
    query: In<tl.auth.RawBindTempAuthKeyRequest>,
  ) {
    const { permAuthKeyId, nonce, encryptedMessage: proof } = query;
    const permanent =
      keys.get(permAuthKeyId) ?? refuse(400, 'ENCRYPTED_MESSAGE_INVALID');
    const aes = createAesIgeForMessageOld(
      provider,
      permanent.secret,
      proof.subarray(8, 24),
      true,
    );
    const inner = decode<mtp.RawMt_bind_auth_key_inner>(
      aes.decrypt(proof.subarray(24)).subarray(32),
    );
    if (inner.nonce !== nonce || inner.tempAuthKeyId !== key.id) {
      refuse(400, 'ENCRYPTED_MESSAGE_INVALID');
    }
    key.device = permanent.device;
    return true;
  }

  async function answer(
    id: bigint,
    wrapped: Query,
    key: KnownKey,
    session: Session,
  ) {
    try {
      const query = unwrap(wrapped, session);
      const result =
        query._ === 'auth.bindTempAuthKey'
          ? bindTemporaryKey(key, query)
          : await invoke(
              query,
              key.device ?? refuse(401, 'AUTH_KEY_PERM_EMPTY'),
              session,
            );
      const bytes = encodeResult(query._, result);
      return bytes.length < GZIP_FROM_BYTES
        ? bytes
        : encode({ _: 'mt_gzip_packed', data: gzipSync(bytes) });
    } catch (error) {
      session.failed.add(id);
      if (!(error instanceof RpcError)) onBug(error);
      // A bug of ours goes out as 400, because TDLib silently retries a 500.
      const { code, message } =
        error instanceof RpcError ? error : new RpcError(400, 'LOOPBACK_BUG');
      return encode({
        _: 'mt_rpc_error',
        errorCode: code,
        errorMessage: message,
      });
    }
  }

  async function serveFrames(frames: Buffer, key: KnownKey, session: Session) {
    for (const { id, body } of unpack(frames)) {
      if (session.seen.has(id)) continue;
      if (session.seen.add(id).size === 1) {
        session.push({
          _: 'mt_new_session_created',
          firstMsgId: id,
          uniqueId: randomLong(),
          serverSalt: SALT,
        });
      }
      const query = decode<tl.RpcMethod | mtp.TlObject>(body);
      if (isService(query)) {
        const reply = answerService(query, id, session);
        if (reply) session.send(encode(reply));
      } else {
        const result = await answer(id, query, key, session);
        session.send(Buffer.concat([int32(RPC_RESULT), int64(id), result]), {
          isReliable: true,
        });
      }
    }
  }

  async function onPacket(packet: Buffer, write: WritePacket) {
    const keyId = packet.readBigInt64LE();
    if (keyId === 0n) {
      const body = encode(
        handshake.answer(decode<mtp.TlObject>(packet.subarray(20))),
      );
      return write(
        Buffer.concat([
          int64(0n),
          int64(nextFrameId(true)),
          int32(body.length),
          body,
        ]),
      );
    }
    const key = keys.get(keyId);
    if (!key) return write(int32(UNKNOWN_KEY));
    const msgKey = packet.subarray(8, 24);
    const aes = createAesIgeForMessage(provider, key.secret, msgKey, true);
    const plain = Buffer.from(aes.decrypt(packet.subarray(24)));
    if (!msgKey.equals(messageKey(key.secret, plain, false)))
      throw new Error('msg_key mismatch');

    const [salt, sessionId, frameId] = [0, 8, 16].map(at =>
      plain.readBigInt64LE(at),
    );
    const session =
      key.sessions.get(sessionId) ?? new Session(key, sessionId, write);
    key.sessions.set(sessionId, session);
    session.attach(write);
    if (salt === SALT || salt === key.salt)
      return serveFrames(plain.subarray(16), key, session);
    session.send(
      encode({
        _: 'mt_bad_server_salt',
        badMsgId: frameId,
        errorCode: 48,
        newServerSalt: SALT,
      }),
    );
  }

  return { pem: handshake.pem, onPacket };
}
