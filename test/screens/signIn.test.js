import { screen } from '@testing-library/react-native';
import { authState } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { membersOf, td } from '../support/schema';
import { startScriptedApp } from '../support/scriptedApp';

const button = name => screen.getByRole('button', { name });
const floodWait = seconds =>
  td('error', {
    code: 429,
    message: `Too Many Requests: retry after ${seconds}`,
  });
const codeState = (type, fields) =>
  authState('WaitCode', {
    code_info: td('authenticationCodeInfo', {
      phone_number: '12025550101',
      type,
      ...fields,
    }),
  });
const sms = td('authenticationCodeTypeSms', { length: 5 });

async function renderAt(state) {
  const app = await renderApp(startScriptedApp());
  await app.feed(state);
  return app;
}

async function submitPhone() {
  const app = await renderAt(authState('WaitPhoneNumber'));
  await app.type('Phone number', '+1 202 555 0101');
  await app.press('Continue');
  return app;
}

test('R2: a flood wait of 20 hours counts down, holds requests back and then lets go', async () => {
  const app = await submitPhone();
  await app.answer('setAuthenticationPhoneNumber', floodWait(72_000));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too many attempts. Try again in 20 hours.',
  );
  await app.wait(71_999_000);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too many attempts. Try again in 1 second.',
  );
  await app.press('Continue');
  expect(app.requests('setAuthenticationPhoneNumber')).toHaveLength(1);
  await app.wait(1000);
  expect(screen.queryByRole('alert')).toBeNull();
  await app.press('Continue');
  expect(app.requests('setAuthenticationPhoneNumber')).toHaveLength(2);
});

test('a request that is never answered ends in a message, not a spinner', async () => {
  const app = await submitPhone();
  expect(button('Continue')).toBeBusy();
  await app.wait(12_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/has not answered/);
  expect(button('Continue')).toBeEnabled();
});

test.each([
  ['WaitRegistration', 'Create your account'],
  ['WaitEmailAddress', 'Add an email address'],
  ['WaitEmailCode', 'Enter your code'],
  ['WaitPassword', 'Enter your password'],
  ['WaitOtherDeviceConfirmation', 'Confirm on another device'],
  ['WaitPremiumPurchase', 'Sign in with Telegram first'],
])('R3: %s has its own step and a way back', async (state, name) => {
  const app = await renderAt(authState(state));
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  await app.press('Change number');
  await app.feed(
    app.replyTo('destroy', td('ok')),
    authState('LoggingOut'),
    authState('Closed'),
  );
  await app.feed(authState('WaitPhoneNumber'));
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});

test('every kind of code says where it went', async () => {
  const app = await renderAt(codeState(sms));
  for (const type of membersOf('AuthenticationCodeType')) {
    await app.feed(codeState(td(type)));
    expect(screen.getByText(/\+1\s202\s555\s0101/)).toBeOnTheScreen();
  }
});

test.each([
  [sms, ' 123-45 ', '12345'],
  [sms, 'Login code: ١٢٣٤٥.', '12345'],
  [td('authenticationCodeTypeSmsPhrase'), ' quiet river ', 'quiet river'],
])(
  'a code is read as it was typed or pasted (%#)',
  async (type, typed, code) => {
    const app = await renderAt(codeState(type));
    await app.type('Login code', typed);
    await app.press('Continue');
    await app.answer(
      'getAuthorizationState',
      codeState(type).authorization_state,
    );
    expect(app.requests('checkAuthenticationCode')).toMatchObject([{ code }]);
  },
);

test('resending waits for the timeout, and again for a flood wait', async () => {
  const state = codeState(sms, { next_type: sms, timeout: 60 });
  const app = await renderAt(state);
  expect(button('Resend code in 1 minute')).toBeDisabled();
  await app.wait(60_000);
  await app.press('Resend code');
  await app.answer('getAuthorizationState', state.authorization_state);
  await app.answer('resendAuthenticationCode', floodWait(90));
  expect(button('Resend code')).toBeDisabled();
  expect(button('Continue')).toBeEnabled();
  await app.wait(90_000);
  expect(button('Resend code')).toBeEnabled();
});
