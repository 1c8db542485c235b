import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { startSignedIn } from '../support/scriptedApp';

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
