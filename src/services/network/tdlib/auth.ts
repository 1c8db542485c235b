import type * as Td from 'tdlib-types';
import type { SignInAnswer } from '../../../types/auth';
import { failureOf } from '../../../utils/failure';
import type { AuthClient } from '../NetworkClient';
import type { Request } from './connection';

export function createAuthClient(request: Request): AuthClient {
  const currentState = () => request({ _: 'getAuthorizationState' });
  const sendPhone = (phone_number: string) =>
    request({ _: 'setAuthenticationPhoneNumber', phone_number });

  async function sendCode(code: string) {
    return (await currentState())._ === 'authorizationStateWaitEmailCode'
      ? request({
          _: 'checkAuthenticationEmailCode',
          code: { _: 'emailAddressAuthenticationCode', code },
        })
      : request({ _: 'checkAuthenticationCode', code });
  }

  /** An expired attempt, or one with no next route, can only be started again. */
  async function resendCode() {
    const state = await currentState();
    const attempt =
      state._ === 'authorizationStateWaitCode' ? state.code_info : undefined;
    if (attempt && !attempt.next_type) return sendPhone(attempt.phone_number);
    try {
      return await request({ _: 'resendAuthenticationCode' });
    } catch (error) {
      if (!attempt || failureOf(error).reason !== 'expiredCode') throw error;
      return sendPhone(attempt.phone_number);
    }
  }

  function submit(answer: SignInAnswer): Promise<Td.ok> {
    switch (answer.to) {
      case 'phone':
        return sendPhone(answer.phone);
      case 'code':
        return sendCode(answer.code);
      case 'resend':
        return resendCode();
      case 'password':
        return request({
          _: 'checkAuthenticationPassword',
          password: answer.password,
        });
      case 'email':
        return request({
          _: 'setAuthenticationEmailAddress',
          email_address: answer.email,
        });
      case 'registration':
        return request({
          _: 'registerUser',
          first_name: answer.firstName,
          last_name: answer.lastName,
        });
    }
  }

  return {
    async signIn(answer) {
      await submit(answer);
    },
    async signOut() {
      await request({ _: 'logOut' });
    },
    async eraseLocally() {
      await request({ _: 'destroy' });
    },
    async getCountries() {
      const { countries } = await request({ _: 'getCountries' });
      return countries
        .filter(country => !country.is_hidden)
        .map(country => ({
          code: country.country_code,
          name: country.name,
          callingCode: country.calling_codes[0],
        }));
    },
  };
}
