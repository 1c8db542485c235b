import { startNetwork } from '../../src/redux/features/auth/authThunks';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import { selectActiveTheme } from '../../src/redux/features/themes/themesSlice';
import { FRIEND, authState } from '../support/factories';
import { membersOf, td } from '../support/schema';
import { startScriptedApp, startSignedIn } from '../support/scriptedApp';
import { REED } from '../support/themes';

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

test('what storage format 1 holds is opened as it is', async () => {
  const app = startScriptedApp({
    secrets: new Map([
      ['databaseKey', 'c3RvcmVk'],
      [
        'aiKey',
        '{"provider":"compatible","baseUrl":"https://llm.example/v1","model":"small","key":"0123456789abcdefWXYZ"}',
      ],
    ]),
    preferences: new Map([
      ['v1.appearance', 'dark'],
      ['v1.aiLanguage', 'fr'],
      ['v1.alerts', 'off'],
      ['v1.alertText', 'off'],
      ['v1.stayConnected', 'on'],
      ['v1.activeTheme', 'V1StGXR8_Z5jdHi6B-myT'],
      [
        'v1.theme.V1StGXR8_Z5jdHi6B-myT',
        '{"name":"Reed bed","colors":{"primary":"#14664F","onPrimary":"#FFFFFF","background":"#EEF5EA","surface":"#FDFFFB","bubbleOut":"#1A7055","bubbleIn":"#DDE8D5","text":"#112211","accent":"#0B5A44"},"createdAt":1799000000000}',
      ],
    ]),
  });
  expect(selectActiveTheme(app.state())).toMatchObject({
    ...REED,
    createdAt: 1799000000000,
  });
  expect(app.state().settings).toEqual({
    appearance: 'dark',
    aiLanguage: 'fr',
    alerts: { isOn: false, showsText: false, staysConnected: true },
  });
  await app.feed(authState('Ready'));
  expect(app.state().settings.aiAccount).toEqual({
    provider: 'compatible',
    baseUrl: 'https://llm.example/v1',
    model: 'small',
    keyEnding: 'WXYZ',
  });
  expect(keysSent(app)).toEqual(['c3RvcmVk']);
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

test('no update in the schema disturbs a signed-in account', async () => {
  const app = await startSignedIn();
  await app.feed(...membersOf('Update').map(name => td(name)));
  expect(app.state().auth.step.name).toBe('ready');
  expect(app.state().chats.main.ids).toContain(FRIEND);
});
