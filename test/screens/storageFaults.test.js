import { screen } from '@testing-library/react-native';
import { authState } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { td } from '../support/schema';
import { startScriptedApp, startSignedIn } from '../support/scriptedApp';

const DAMAGED = {
  'v1.appearance': 'da\0k',
  'v1.alerts': '',
  'v1.alertText': 'o#f',
  'v1.theme.cut': '{"name":"Cu',
};
const SOUND = { 'v1.aiLanguage': 'fr', 'v1.signedIn': 'yes' };

async function startDamaged() {
  const app = await renderApp(
    await startSignedIn({
      preferences: new Map(Object.entries({ ...DAMAGED, ...SOUND })),
      secrets: new Map([['aiKey', '{"provider":"ope']]),
    }),
  );
  expect(
    screen.getByText(
      /appearance, notifications, a theme, the AI key is damaged/,
    ),
  ).toBeOnTheScreen();
  return app;
}

test('damaged settings are named and left as they are, and alerts go on without their text', async () => {
  const app = await startDamaged();
  await app.press('Cancel');
  expect(screen.queryByText('Some settings couldn’t be read')).toBeNull();
  expect(Object.fromEntries(app.preferences)).toEqual({ ...DAMAGED, ...SOUND });
  expect(app.secrets.has('aiKey')).toBe(true);
  expect(app.state().settings).toMatchObject({
    appearance: 'system',
    aiLanguage: 'fr',
    alerts: { isOn: true, showsText: false },
  });
});

test('resetting removes the damaged settings and no others', async () => {
  const app = await startDamaged();
  await app.press('Reset those settings');
  expect(Object.fromEntries(app.preferences)).toEqual(SOUND);
  expect([...app.secrets.keys()]).toEqual(['databaseKey']);
  expect(app.state().settings).toMatchObject({
    damage: [],
    alerts: { showsText: true },
  });
});

test('a choice that cannot be stored says so, and holds for now', async () => {
  const app = await renderApp(await startSignedIn());
  jest.spyOn(app.preferences, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });
  await app.press('Settings');

  await app.press('Dark', 'radio');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(app.state().settings.appearance).toBe('dark');
});

test('a database that will not open is erased only after a question', async () => {
  const folder = { exists: async () => false, erase: jest.fn() };
  const app = await renderApp(
    startScriptedApp({ folder, preferences: new Map(Object.entries(SOUND)) }),
  );
  await app.answer(
    'setTdlibParameters',
    td('error', { code: 400, message: 'File "td.binlog" can’t be opened' }),
  );
  expect(
    screen.getByText(/can’t be read. Nothing has been erased/),
  ).toBeOnTheScreen();
  await app.press('Sign in again');
  expect(folder.erase).not.toHaveBeenCalled();
  await app.press('Erase and sign in');
  expect(folder.erase).toHaveBeenCalledTimes(1);
  await app.feed(authState('WaitPhoneNumber'));
  expect(
    screen.getByText(/they will come back from Telegram/),
  ).toBeOnTheScreen();
});
