import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  eraseLocally,
  loadCountries,
  signOut,
  startNetwork,
} from '../../src/redux/features/auth/authThunks';
import { chooseAppearance } from '../../src/redux/features/settings/settingsThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { namespaceCommand } from '../tdlib/host';

const network = withRealNetwork();

async function atStepAfterPhone({ phone }) {
  const app = network.launch();
  await app.expectStep({ name: 'phone' });
  expect(await app.submit({ to: 'phone', phone })).toBeUndefined();
  return app;
}

async function withOneChat() {
  const [user, friend] = [
    await network.addUser(),
    await network.addUser({ firstName: 'Wren' }),
  ];
  await network.server.addChat({
    kind: 'private',
    members: [user.id, friend.id],
    messages: [{ from: friend.id, text: 'private words' }],
  });
  const app = await network.signIn(user);
  expect(JSON.stringify(app.state())).toContain('private words');
  return { user, app };
}

const testInNamespace = namespaceCommand().length > 0 ? test : test.skip;

testInNamespace('TDLib has no network but loopback', async () => {
  expect((await network.server.surroundings()).interfaces).toEqual(['lo']);
});

test('the country list comes from TDLib', async () => {
  const app = network.launch();
  app.dispatch(loadCountries());
  await eventually(() =>
    expect(app.state().auth.countries).toContainEqual({
      code: 'IT',
      name: 'Italy',
      callingCode: '39',
    }),
  );
});

test('a wrong code, an expired code, and a new one', async () => {
  const user = await network.addUser();
  const app = await atStepAfterPhone(user);
  await app.expectStep({ name: 'code', route: 'telegram', length: 5 });
  expect(await app.submit({ to: 'code', code: '00000' })).toEqual({
    reason: 'wrongCode',
  });
  await app.submit({ to: 'resend' });
  await app.expectStep({ name: 'code', route: 'sms' });
  await network.server.expireCode(user.phone);
  expect(await network.enterCode(app, user)).toEqual({ reason: 'expiredCode' });
  expect(await app.submit({ to: 'resend' })).toBeUndefined();
  await network.enterCode(app, user);
  await app.expectStep({ name: 'ready' });
});

test('R2: during a flood wait nothing leaves for that number, and another still works', async () => {
  const [{ phone }, other] = [await network.addUser(), await network.addUser()];
  await network.server.refuseNext({
    phone,
    method: 'auth.sendCode',
    code: 420,
    text: 'FLOOD_WAIT_72000',
  });
  const app = network.launch();
  await app.expectStep({ name: 'phone' });
  const failure = await app.submit({ to: 'phone', phone });
  expect(Math.round((failure.retryAt - Date.now()) / 3_600_000)).toBe(20);
  expect(await app.submit({ to: 'phone', phone })).toEqual(failure);
  expect(await network.server.countCalls(phone, 'auth.sendCode')).toBe(1);
  expect(await app.submit({ to: 'phone', phone: other.phone })).toBeUndefined();
});

test('R3: an email is set up once, and later codes go to it', async () => {
  const user = await network.addUser({ signInDemand: 'email' });
  const first = await atStepAfterPhone(user);
  expect(await first.submit({ to: 'email', email: 'nonsense' })).toEqual({
    reason: 'invalidEmail',
  });
  await first.submit({ to: 'email', email: 'sam@example.com' });
  expect(await first.submit({ to: 'code', code: '000000' })).toEqual({
    reason: 'wrongCode',
  });
  await network.enterCode(first, user);
  await first.expectStep({ name: 'code', route: 'sms' });
  await network.enterCode(first, user);
  await first.expectStep({ name: 'ready' });

  const second = await atStepAfterPhone(user);
  await second.expectStep({
    name: 'code',
    route: 'email',
    sentTo: 's***@example.com',
    length: 6,
  });
  expect(await second.submit({ to: 'resend' })).toBeUndefined();
  await network.enterCode(second, user);
  await second.expectStep({ name: 'ready' });
});

test('a restart stays signed in, and the database on disk is unreadable', async () => {
  const { app } = await withOneChat();
  await network.launch(app).expectStep({ name: 'ready' });
  const folder = join(
    (await network.server.surroundings()).directory,
    'devices',
    app.deviceId,
  );
  const files = readdirSync(folder).filter(name => /sqlite|binlog/.test(name));
  expect(files.length).toBeGreaterThan(1);
  for (const name of files)
    expect(readFileSync(join(folder, name), 'latin1')).not.toMatch(
      /private words|SQLite format/,
    );
});

test.each([
  ['missing', []],
  ['wrong', [['databaseKey', 'b3RoZXI=']]],
])(
  'a %s database key changes nothing until the user starts afresh',
  async (_, entries) => {
    const { user, app } = await withOneChat();
    const secrets = new Map(entries);
    const stopped = { name: 'stopped', failure: { reason: 'databaseKeyLost' } };
    await network.launch({ ...app, secrets }).expectStep(stopped);
    expect([...secrets]).toEqual(entries);
    await network.launch(app).expectStep({ name: 'ready' });

    const keyless = network.launch({ ...app, secrets });
    await keyless.expectStep(stopped);
    keyless.dispatch(startNetwork({ isAfresh: true }));
    await network.signIn(user, keyless);
    expect(keyless.state().chats.main.ids).toHaveLength(1);
  },
);

test.each([
  ['here', ({ app }) => app.dispatch(signOut())],
  [
    'by another device (R4)',
    ({ user }) => network.server.revokeDevices(user.id),
  ],
])(
  'signing out %s leaves only the theme, and signing in again needs no restart',
  async (_, leave) => {
    const { user, app } = await withOneChat();
    const key = app.secrets.get('databaseKey');
    app.dispatch(chooseAppearance('dark'));
    await leave({ user, app });
    await app.expectStep({ name: 'phone' });
    expect(JSON.stringify(app.state())).not.toMatch(
      new RegExp(`private words|Wren|${user.id}|${user.phone.slice(1)}`),
    );
    expect(app.state().settings.appearance).toBe('dark');
    expect(app.secrets.get('databaseKey')).not.toBe(key);
    expect((await network.server.account(user.phone)).devices).toBe(0);

    await network.signIn(user, app);
    expect(app.state().chats.main.ids).toHaveLength(1);
  },
);

test('offline, a sign-out waits, outlasts a restart, and can be finished on the device', async () => {
  const { app } = await withOneChat();
  await network.server.setOutage(true);
  app.dispatch(signOut());
  await app.expectStep({ name: 'signingOut' });
  const restarted = network.launch(app);
  await restarted.expectStep({ name: 'signingOut' });
  restarted.dispatch(eraseLocally());
  await restarted.expectStep({ name: 'phone' });
  await network.server.setOutage(false);
});

test('erasing an account whose sign-out is waiting shows no error', async () => {
  const { app } = await withOneChat();
  app.device.setConnectivity('none');
  await eventually(() =>
    expect(app.state().auth.connection).toBe('connecting'),
  );
  app.dispatch(signOut());
  await app.expectStep({ name: 'signingOut' });
  app.dispatch(eraseLocally());
  await app.expectStep({ name: 'phone' });
  expect(app.state().toasts.shown).toEqual([]);
});
