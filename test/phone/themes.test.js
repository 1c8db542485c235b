import { render, screen, userEvent } from '@testing-library/react-native';
import { Appearance, Linking, NativeModules, Platform } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { nightPalette } from '../../src/theme/palettes';
import { eventually } from '../support/eventually';
import { addAnn, button, press, type } from '../support/phoneUser';
import { withRealNetwork } from '../support/realNetwork';
import { payloadOf } from '../support/themes';

const network = withRealNetwork();
const phone = withPhoneModules(network);
const LINK = `linnet://theme/${payloadOf({ name: 'Ночь ??? 🌙', colors: nightPalette })}`;

async function launch() {
  const services = createPhoneServices();
  const store = startApp(services);
  await render(<App store={store} />);
  return { ...services, state: store.getState };
}

function openLink(url) {
  for (const [, listener] of Linking.addEventListener.mock.calls)
    listener({ url });
}

test('a link that starts the app outlasts a slow start, and Apply turns the system bars', async () => {
  await launch();
  await (await addAnn(network)).signIn();
  await screen.unmount();
  await phone.native.call('reload');

  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 400, LINK)),
  );
  const { preferences, state } = await launch();
  await eventually(() => expect(state().auth.step.name).toBe('ready'));
  await screen.findByText('Ночь ??? 🌙');
  expect(preferences.getAllKeys()).toEqual(['v1.signedIn']);

  await press('Apply', 'Settings');
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  expect(NativeModules.RNNavigationBar.setStyle.mock.lastCall).toEqual(
    Platform.select({ android: ['light-content'] }),
  );
  await press('Themes', /^Edit Ночь/, 'Pick Text', 'Done', 'Share link');
  expect(NativeModules.RNShare.open.mock.lastCall[0].message).toBe(LINK);

  await press('Back', 'Back');
  await userEvent.press(screen.getByRole('radio', { name: 'Same as device' }));
  expect(setScheme).toHaveBeenLastCalledWith('auto');
});

test('a link to a running app opens while signed out, and can lead nowhere else', async () => {
  await launch();
  await type('Phone number', '555');
  for (const url of [
    'linnet://',
    'linnet://Main?screen=Settings',
    'linnet://%',
  ])
    openLink(url);
  await button('Continue');
  openLink('linnet://theme/%E0%A4%A');
  await screen.findByText('Theme link invalid');
  openLink(LINK);
  await press('Save');
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(
    '555',
  );
});
