import { act, screen } from '@testing-library/react-native';
import { SAVED_KEY, withSavedKey } from '../support/assistant';
import { authState } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { startSignedIn } from '../support/scriptedApp';

let app;
const keyField = () => screen.getByLabelText('API key');
const record = () => JSON.parse(app.secrets.get('aiKey'));

async function open(stored) {
  app = await renderApp(await startSignedIn(stored));
  await app.press('Settings');
  await app.press('AI assistant');
}

test('a key is masked, saved only on consent, and kept only in the secret store', async () => {
  const key = 'AIza0123456789abcdefWXYZ';
  await open();
  await app.type('API key', ` ${key}\n`);
  expect(keyField().props.secureTextEntry).toBe(true);
  await app.press('Save');
  expect(
    screen.getAllByText(/straight to generativelanguage.googleapis.com/),
  ).toHaveLength(2);
  expect(screen.getAllByText(/free tier, Google may train/)).toHaveLength(2);
  expect(app.secrets.has('aiKey')).toBe(false);

  await app.press('Agree and save');
  expect(record()).toMatchObject({ provider: 'gemini', key });
  expect(keyField().props).toMatchObject({
    value: '',
    placeholder: 'Saved ••••WXYZ',
  });
  expect(JSON.stringify([app.state(), [...app.preferences]])).not.toContain(
    key,
  );
  expect(app.aiCalls).toEqual([]);
});

test('another provider needs its own key, and the saved one stays as it was', async () => {
  await open(withSavedKey());
  await app.press('Anthropic', 'radio');
  for (const name of ['Test key', 'Save', /^Model/]) {
    await app.press(name);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /stays with its own provider/,
    );
  }
  expect(app.aiCalls).toEqual([]);
  expect(record().provider).toBe('openai');
});

test('a test’s verdict is for the key that was tested', async () => {
  await open();
  await app.type('API key', 'sk-proj-1');
  await app.press('Test key');
  await app.type('API key', 'sk-proj-2');
  await app.provider(call => call.finish('Good morning!'));
  expect(screen.queryByText(/key works/)).toBeNull();
  await app.press('Test key');
  await app.provider(call => call.refuse(401));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Key rejected – check Settings',
  );
});

test('a model can be typed when the list cannot be had', async () => {
  await open(withSavedKey());
  await act(() => app.device.setConnectivity('none'));
  await app.press(/^Model/);
  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline');
  await app.type('Search', ' my-model ');
  await app.press('Use “my-model”');
  expect(record()).toMatchObject({ model: 'my-model', key: SAVED_KEY });
});

test('a key that the keychain refuses stays in its field, and leaving asks first', async () => {
  await open();
  jest
    .spyOn(app.secrets, 'set')
    .mockRejectedValue(new Error('Keychain is locked'));
  await app.type('API key', SAVED_KEY);
  await app.press('Save');
  await app.press('Agree and save');
  expect(screen.getByText(/Keychain is locked/)).toBeOnTheScreen();
  expect(app.state().settings.aiAccount).toBeUndefined();
  await app.press('Back');
  expect(
    screen.getByText('The key you entered has not been saved.'),
  ).toBeOnTheScreen();
  expect(keyField()).toHaveDisplayValue(SAVED_KEY);
});

test('the key and the language outlast signing out', async () => {
  await open(withSavedKey());
  await app.press('French', 'radio');
  await app.feed(authState('LoggingOut'), authState('Closed'));
  expect([record().key, app.preferences.get('v1.aiLanguage')]).toEqual([
    SAVED_KEY,
    'fr',
  ]);
});
