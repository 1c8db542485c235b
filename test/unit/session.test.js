import { startNetwork } from '../../src/redux/features/auth/authThunks';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import { FRIEND, authState } from '../support/factories';
import { startScriptedApp, startSignedIn } from '../support/scriptedApp';

const keysSent = app =>
  app
    .requests('setTdlibParameters')
    .map(request => request.database_encryption_key);

test('each device gets its own 32-byte database key', async () => {
  const apps = [startScriptedApp(), startScriptedApp()];
  await apps[0].settle();
  const [first, second] = apps.flatMap(keysSent);
  expect(Buffer.from(first, 'base64')).toHaveLength(32);
  expect(first).toBe(apps[0].secrets.get('databaseKey'));
  expect(first).not.toBe(second);
});

test.each([
  ['refuses', 'keychainUnavailable', () => Promise.reject(new Error('Locked'))],
  ['looks empty', 'databaseKeyLost', () => undefined],
])(
  'a keychain that briefly %s costs neither key nor database',
  async (_, reason, read) => {
    const secrets = new Map([['databaseKey', 'c3RvcmVk']]);
    const folder = { exists: async () => true, erase: jest.fn() };
    jest.spyOn(secrets, 'get').mockImplementationOnce(read);
    const app = startScriptedApp({ secrets, folder });
    await app.settle();
    expect(app.state().auth.step).toEqual({
      name: 'stopped',
      failure: { reason },
    });
    app.device.setForeground(true);
    await app.settle();
    expect(keysSent(app)).toEqual(['c3RvcmVk']);
    expect(folder.erase).not.toHaveBeenCalled();
  },
);

test('no database is made with a key that could not be saved', async () => {
  const secrets = new Map();
  jest.spyOn(secrets, 'set').mockRejectedValue(new Error('Locked'));
  const app = startScriptedApp({ secrets });
  await app.settle();
  expect(app.state().auth.step.failure.reason).toBe('keychainUnavailable');
  expect(keysSent(app)).toEqual([]);
});

test('a client that closes without signing out is reopened with the same key', async () => {
  const app = await startSignedIn();
  await app.feed(authState('Closing'), authState('Closed'));
  expect(keysSent(app)).toEqual(Array(2).fill(app.secrets.get('databaseKey')));
});

test('losing TDLib fails what was waiting and offers a fresh start', async () => {
  const app = await startSignedIn();
  const sending = app.dispatch(sendDraft(FRIEND, { text: 'hi' }));
  app.listeners[0].onLost();
  expect((await sending).failure).toEqual({ reason: 'libraryStopped' });
  expect(app.state().auth.step.name).toBe('stopped');
  app.dispatch(startNetwork());
  await app.feed(authState('Ready'));
  expect(app.state().auth.step.name).toBe('ready');
});

test('signing out is not mistaken for a lost account', async () => {
  const app = await startSignedIn();
  await app.feed(authState('LoggingOut'), authState('Closed'));
  const restarted = startScriptedApp(app);
  for (const each of [app, restarted]) {
    await each.feed(authState('WaitPhoneNumber'));
    expect(each.state().auth).toMatchObject({
      step: { name: 'phone' },
      hasLostAccount: false,
    });
  }
});
