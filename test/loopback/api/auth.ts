import { randomInt, randomUUID } from 'node:crypto';
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import type { Device, User } from '../model';
import type { In, Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { userView } from '../views/peers';
import { digitsOf, type Login, type World } from '../world';
import type { GuestCall, Handlers } from './handlers';

const CODE_LIFE_SECONDS = 300;
const CODE_LENGTH = 5;
const EMAIL_CODE_LENGTH = 6;
const RESEND_AFTER_SECONDS = 3;

interface Attempt {
  phoneNumber: string;
  phoneCodeHash: string;
}

export function authorize(
  { device, session }: GuestCall,
  user: User,
): Out<tl.auth.RawAuthorization> {
  Object.assign(device, { user, updateSession: session, candidate: undefined });
  user.devices.add(device);
  return { _: 'auth.authorization', user: userView(user, user) };
}

export function signOut(device: Device) {
  device.user?.devices.delete(device);
  device.user = undefined;
}

function issueCode(login: Login, length: number) {
  login.code = String(randomInt(10 ** (length - 1), 10 ** length));
  login.expires = now() + CODE_LIFE_SECONDS;
  return length;
}

const maskEmail = (email: string) => email.replace(/^(.).*@/, '$1***@');

function findLogin(world: World, { phoneNumber, phoneCodeHash }: Attempt) {
  const login = world.logins.get(digitsOf(phoneNumber));
  return login?.hash === phoneCodeHash
    ? login
    : refuse(400, 'PHONE_CODE_EXPIRED');
}

function checkCode(
  login: Login,
  code: string | undefined,
  wrongCodeText: string,
) {
  if (login.expires <= now()) refuse(400, 'PHONE_CODE_EXPIRED');
  if (!code || login.code !== code) refuse(400, wrongCodeText);
  Object.assign(login, { expires: 0, isVerified: true });
}

const emailCodeOf = (proof: In<tl.TypeEmailVerification>) =>
  'code' in proof ? proof.code : undefined;

function sendCode(
  world: World,
  phoneNumber: string,
  isResend: boolean,
): Out<tl.auth.TypeSentCode> {
  const phone = digitsOf(phoneNumber);
  if (!/^\d{10,15}$/.test(phone)) refuse(400, 'PHONE_NUMBER_INVALID');
  const user = world.userByPhone(phone);
  const login: Login = { hash: randomUUID(), expires: 0 };
  world.logins.set(phone, login);
  const sent = { _: 'auth.sentCode', phoneCodeHash: login.hash } as const;

  if (user?.signInDemand === 'payment') {
    return {
      ...sent,
      _: 'auth.sentCodePaymentRequired',
      storeProduct: 'premium',
      premiumDays: 7,
    };
  }
  if (user?.signInDemand === 'email') {
    if (!user.loginEmail)
      return { ...sent, type: { _: 'auth.sentCodeTypeSetUpEmailRequired' } };
    const emailPattern = maskEmail(user.loginEmail);
    const length = issueCode(login, EMAIL_CODE_LENGTH);
    return {
      ...sent,
      type: { _: 'auth.sentCodeTypeEmailCode', emailPattern, length },
    };
  }
  return {
    ...sent,
    type: {
      _: isResend ? 'auth.sentCodeTypeSms' : 'auth.sentCodeTypeApp',
      length: issueCode(login, CODE_LENGTH),
    },
    nextType: { _: 'auth.codeTypeSms' },
    timeout: RESEND_AFTER_SECONDS,
  };
}

export const auth: Handlers<GuestCall> = {
  'auth.sendCode': ({ phoneNumber }, { world }) =>
    sendCode(world, phoneNumber, false),

  'auth.resendCode'(query, { world }) {
    if (findLogin(world, query).expires <= now())
      refuse(400, 'PHONE_CODE_EXPIRED');
    return sendCode(world, query.phoneNumber, true);
  },

  'auth.signIn'(query, call) {
    const login = findLogin(call.world, query);
    if (query.emailVerification)
      checkCode(login, emailCodeOf(query.emailVerification), 'CODE_INVALID');
    else checkCode(login, query.phoneCode, 'PHONE_CODE_INVALID');
    const user = call.world.userByPhone(query.phoneNumber);
    if (!user) {
      return {
        _: 'auth.authorizationSignUpRequired',
        termsOfService: {
          _: 'help.termsOfService',
          id: { _: 'dataJSON', data: '"loopback"' },
          text: 'By signing up you agree not to send spam, scam other people or promote violence.',
        },
      };
    }
    if (!user.password) return authorize(call, user);
    call.device.candidate = user;
    return refuse(401, 'SESSION_PASSWORD_NEEDED');
  },

  'auth.signUp'(query, call) {
    const { firstName, lastName, phoneNumber } = query;
    if (!findLogin(call.world, query).isVerified)
      refuse(400, 'PHONE_CODE_INVALID');
    return authorize(
      call,
      call.world.addUser({ firstName, lastName, phone: digitsOf(phoneNumber) }),
    );
  },

  'account.sendVerifyEmailCode'({ purpose, email: given }, { world }) {
    if (purpose._ !== 'emailVerifyPurposeLoginSetup')
      refuse(400, 'EMAIL_NOT_SETUP');
    // To resend to an address that the account already has, TDLib gives none.
    const email =
      given || (world.userByPhone(purpose.phoneNumber)?.loginEmail ?? '');
    if (!/^\S+@\S+\.\S+$/.test(email)) refuse(400, 'EMAIL_INVALID');
    const login = Object.assign(findLogin(world, purpose), { email });
    const length = issueCode(login, EMAIL_CODE_LENGTH);
    return {
      _: 'account.sentEmailCode',
      emailPattern: maskEmail(email),
      length,
    };
  },

  'account.verifyEmail'({ purpose, verification }, call) {
    if (purpose._ !== 'emailVerifyPurposeLoginSetup')
      refuse(400, 'EMAIL_NOT_SETUP');
    const login = findLogin(call.world, purpose);
    checkCode(login, emailCodeOf(verification), 'CODE_INVALID');
    const user =
      call.world.userByPhone(purpose.phoneNumber) ??
      refuse(400, 'PHONE_NUMBER_INVALID');
    user.loginEmail = login.email;
    return {
      _: 'account.emailVerifiedLogin',
      email: login.email,
      sentCode: {
        _: 'auth.sentCode',
        phoneCodeHash: login.hash,
        type: {
          _: 'auth.sentCodeTypeSms',
          length: issueCode(login, CODE_LENGTH),
        },
      },
    };
  },

  'auth.logOut'(_, { device }) {
    signOut(device);
    return { _: 'auth.loggedOut' };
  },
};
