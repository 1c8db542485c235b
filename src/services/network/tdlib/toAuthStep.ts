import type * as Td from 'tdlib-types';
import type { AuthStep, CodeRoute } from '../../../types/auth';

const ROUTES: Record<Td.AuthenticationCodeType['_'], CodeRoute> = {
  authenticationCodeTypeTelegramMessage: 'telegram',
  authenticationCodeTypeSms: 'sms',
  authenticationCodeTypeFirebaseAndroid: 'sms',
  authenticationCodeTypeFirebaseIos: 'sms',
  authenticationCodeTypeSmsWord: 'smsWords',
  authenticationCodeTypeSmsPhrase: 'smsWords',
  authenticationCodeTypeCall: 'call',
  authenticationCodeTypeFlashCall: 'missedCall',
  authenticationCodeTypeMissedCall: 'missedCall',
  authenticationCodeTypeFragment: 'fragment',
};

export function toAuthStep(state: Td.AuthorizationState): AuthStep | undefined {
  switch (state._) {
    case 'authorizationStateWaitPhoneNumber':
      return { name: 'phone' };
    case 'authorizationStateWaitCode': {
      const { type, timeout, phone_number } = state.code_info;
      return {
        name: 'code',
        route: ROUTES[type._],
        sentTo: phone_number,
        length: 'length' in type ? type.length : undefined,
        resendAt: Date.now() + timeout * 1000,
      };
    }
    case 'authorizationStateWaitEmailCode':
      return {
        name: 'code',
        route: 'email',
        sentTo: state.code_info.email_address_pattern,
        length: state.code_info.length || undefined,
        resendAt: Date.now(),
      };
    case 'authorizationStateWaitEmailAddress':
      return { name: 'email' };
    case 'authorizationStateWaitPassword':
      return { name: 'password', hint: state.password_hint };
    case 'authorizationStateWaitRegistration':
      // The schema calls the terms required, but TDLib omits them when the server does.
      return {
        name: 'registration',
        terms: state.terms_of_service?.text.text ?? '',
      };
    case 'authorizationStateWaitOtherDeviceConfirmation':
      return { name: 'otherDevice' };
    case 'authorizationStateWaitPremiumPurchase':
      return { name: 'payment' };
    case 'authorizationStateReady':
      return { name: 'ready' };
    case 'authorizationStateLoggingOut':
      return { name: 'signingOut' };
    default:
      return undefined;
  }
}
