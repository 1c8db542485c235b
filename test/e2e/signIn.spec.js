import { nextPhone } from '../support/phones';
import { expect, test } from './fixtures';

const EMPTY = 'No chats yet – start one';
const accounts = async request => (await request.get('/dev/accounts')).json();

test('acceptance 1: a valid number and code lead to the account’s chats', async ({
  device,
  request,
}) => {
  const [maya] = await accounts(request);
  await device.signIn(maya);
  await expect(device.button(/^Theo Okafor Pinned/)).toBeVisible();
  await expect(
    device.button(/^Saturday Walkers.*Mateo: And I’ve booked.*3 unread$/),
  ).toBeVisible();
  await device.page.reload();
  await expect(device.button(/^Theo Okafor/)).toBeVisible();
});

test('acceptance 1: an account with no chats gets the skeleton, then the empty state', async ({
  device,
  server,
  request,
}) => {
  const { phone } = (await accounts(request)).find(
    account => account.name === 'Noor Haddad',
  );
  await device.answer('Phone number', phone);
  await server('setLatency', 400);
  await device.enterCode(phone);
  await device.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await server('setLatency', 0);
  await expect(device.text(EMPTY)).toBeVisible();
});

test('R1: the same digits reach the network however the number is written', async ({
  device,
  server,
}) => {
  await device.button('Country: USA').click();
  await device.field('Search').fill('kingdom');
  await device.button('United Kingdom +44').click();
  const forms = [
    '07700 900123',
    '+447700900123',
    '447700900123',
    '0044 (7700) 900-123',
  ];
  const before = await server('countCalls', '447700900123', 'auth.sendCode');
  for (const form of forms) {
    await device.answer('Phone number', form);
    await expect(
      device.text(/Telegram app on another device where \+44\s7700\s900123/),
    ).toBeVisible();
    await device.button('Change number').click();
    await expect(device.field('Phone number')).toHaveValue('+44 7700 900123');
  }
  expect(await server('countCalls', '447700900123', 'auth.sendCode')).toBe(
    before + forms.length,
  );

  await device.answer('Phone number', '+888 8 123');
  await expect(device.alert).toContainText('Invalid number');
  expect(
    await server('countCalls', '8888123', 'auth.sendCode'),
  ).toBeGreaterThan(0);
});

test('R2: a flood wait from the server counts down under the field', async ({
  device,
  server,
}) => {
  const phone = nextPhone();
  await server('refuseNext', {
    phone,
    method: 'auth.sendCode',
    code: 420,
    text: 'FLOOD_WAIT_100',
  });
  await device.answer('Phone number', phone);
  await expect(device.alert).toHaveText(/Try again in 1 minute 3\d seconds/);
  await expect(device.button('Continue')).toBeDisabled();
});

test('short, wrong and expired codes are explained, and a resent one works', async ({
  device,
  server,
  newUser,
}) => {
  const { phone } = await newUser('Ann');
  await device.answer('Phone number', phone);
  await device.answer('Login code', '123');
  await expect(device.alert).toHaveText('The code has 5 digits.');
  await device.answer('Login code', '00000');
  await expect(device.alert).toContainText('Wrong code');
  await server('expireCode', phone);
  await device.enterCode(phone);
  await expect(device.alert).toContainText('Code expired');
  await device.button('Resend code').click();
  await expect(device.field('Login code')).toBeEmpty();
  await device.enterCode(phone);
  await expect(device.text(EMPTY)).toBeVisible();
});

test('the two-step password shows its hint and refuses a wrong one', async ({
  device,
  request,
}) => {
  const giulia = (await accounts(request)).find(account => account.password);
  await device.signIn(giulia);
  await expect(device.text('Hint: a small bird')).toBeVisible();
  await device.answer('Password', 'sparrow');
  await expect(device.alert).toContainText('Wrong password');
  await expect(device.text('Hint: a small bird')).toBeVisible();
  await device.answer('Password', giulia.password);
  await expect(device.button(/^Maya Lindqvist/)).toBeVisible();
});

test('R3: a new number registers', async ({ device }) => {
  await device.signIn({ phone: nextPhone() });
  await expect(device.text(/agree not to send spam/)).toBeVisible();
  await device.answer('Last name (optional)', 'Park');
  await expect(device.alert).toHaveText('Enter your first name.');
  await device.answer('First name', ' Ada ');
  await device.button('Settings').click();
  await expect(device.text('Ada Park')).toBeVisible();
});

test('R3: an account can be asked for an email address and its code', async ({
  device,
  newUser,
}) => {
  const { phone } = await newUser('Ann', { signInDemand: 'email' });
  await device.answer('Phone number', phone);
  await device.answer('Email address', ' ann@example.com ');
  await expect(
    device.text('We sent it by email to a***@example.com.'),
  ).toBeVisible();
  await device.enterCode(phone);
  await expect(device.text(/by SMS/)).toBeVisible();
  await device.enterCode(phone);
  await expect(device.text(EMPTY)).toBeVisible();
});

test('R3: a demand for payment is explained, with a way back', async ({
  device,
  newUser,
}) => {
  await device.answer(
    'Phone number',
    (await newUser('Ann', { signInDemand: 'payment' })).phone,
  );
  await expect(device.text('Sign in with Telegram first')).toBeVisible();
  await device.button('Change number').click();
  await expect(device.field('Phone number')).toBeVisible();
});

test('R4: a revoked device returns to Welcome from inside a chat, and signs in again', async ({
  device,
  server,
  openChatWithBen,
}) => {
  const { ann } = await openChatWithBen();
  await server('revokeDevices', ann.id);
  await expect(device.field('Phone number')).toBeEmpty();
  await expect(device.page.getByText('Ben')).toHaveCount(0);
  await device.signIn(ann);
  await expect(device.button(/^Ben/)).toBeVisible();
});

test('signing out asks first, keeps the theme, and shows the next account none of it', async ({
  device,
  newUser,
  openChatWithBen,
}) => {
  await openChatWithBen();
  const dark = device.page.getByRole('radio', { name: 'Dark' });
  await device.button('Back').click();
  await device.button('Settings').click();
  await dark.click();
  await device.button('Sign out').click();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await device.signIn(await newUser('Cat'));
  await expect(device.text(EMPTY)).toBeVisible();
  await device.page.reload();
  await device.button('Settings').click();
  await expect(dark).toBeChecked();
});

test('a lost database key is explained, and leads to a fresh sign-in', async ({
  device,
  openChatWithBen,
}) => {
  const { ann } = await openChatWithBen();
  await device.page.evaluate("localStorage.removeItem('loopback.databaseKey')");
  await device.page.reload();
  await device.button('Try again').click();
  await expect(device.page.getByText('no longer has the key')).toBeVisible();
  await device.button('Sign in again').click();
  await device.button('Erase and sign in').click();
  await device.signIn(ann);
  await expect(device.button(/^Ben/)).toBeVisible();
});
