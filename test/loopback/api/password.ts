// The two-step password, checked by SRP so that it never crosses the wire.
import { randomBytes } from 'node:crypto';
import { computePasswordHash } from '@mtcute/core/utils.js';
import {
  DH,
  g,
  p,
  power,
  provider,
  randomLong,
  sha256,
  toBytes,
  toInt,
  xor,
} from '../mtproto/crypto';
import { refuse } from '../rpcError';
import { authorize } from './auth';
import type { GuestCall, Handlers } from './handlers';

const salt1 = randomBytes(40);
const salt2 = randomBytes(16);
const algo = {
  _: 'passwordKdfAlgoSHA256SHA256PBKDF2HMACSHA512iter100000SHA256ModPow',
  salt1,
  salt2,
  ...DH,
} as const;

export const password: Handlers<GuestCall> = {
  async 'account.getPassword'(_, { device }) {
    const user = device.candidate;
    if (!user?.password) refuse(401, 'AUTH_KEY_UNREGISTERED');
    const hash = await computePasswordHash(
      provider,
      Buffer.from(user.password),
      salt1,
      salt2,
    );
    const verifier = power(g, toInt(hash));
    const b = toInt(randomBytes(256));
    const B = toBytes(
      (toInt(sha256(DH.p, toBytes(g))) * verifier + power(g, b)) % p,
    );
    const srpId = randomLong();

    device.checkPassword = (id, A, proof) => {
      if (id !== srpId) refuse(400, 'SRP_ID_INVALID');
      const shared = power(
        (toInt(A) * power(verifier, toInt(sha256(A, B)))) % p,
        b,
      );
      const group = xor(sha256(DH.p), sha256(toBytes(g)));
      return proof.equals(
        sha256(
          group,
          sha256(salt1),
          sha256(salt2),
          A,
          B,
          sha256(toBytes(shared)),
        ),
      );
    };
    return {
      _: 'account.password',
      hasPassword: true,
      hint: user.passwordHint,
      currentAlgo: algo,
      srpB: B,
      srpId,
      newAlgo: algo,
      newSecureAlgo: {
        _: 'securePasswordKdfAlgoPBKDF2HMACSHA512iter100000',
        salt: randomBytes(8),
      },
    };
  },

  'auth.checkPassword'({ password: input }, call) {
    const { candidate, checkPassword } = call.device;
    if (!candidate || !checkPassword || input._ !== 'inputCheckPasswordSRP')
      refuse(400, 'SRP_ID_INVALID');
    call.device.checkPassword = undefined;
    return checkPassword(input.srpId, input.A, input.M1)
      ? authorize(call, candidate)
      : refuse(400, 'PASSWORD_HASH_INVALID');
  },
};
