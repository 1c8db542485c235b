import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { addAnn, button, press } from '../support/phoneUser';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const phone = withPhoneModules(network);

const launch = () => render(<App store={startApp(createPhoneServices())} />);
const databaseKey = () => phone.keychain.get('linnet.databaseKey').password;

async function relaunchWithKeychainError(message) {
  const ann = await addAnn(network);
  await launch();
  await ann.signIn();
  const key = databaseKey();
  await screen.unmount();
  await phone.native.call('reload');
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error(message),
  );
  await launch();
  return { ann, key };
}

test('TDLib is told of each change of network, and of leaving the foreground', async () => {
  const send = jest.spyOn(phone.native.tdlib, 'send');
  await launch();
  await button('Continue');
  for (const type of ['wifi', 'cellular', 'cellular', 'none'])
    phone.setNetwork(type);
  phone.setAppState('background');
  await button('Continue');
  expect(String(send.mock.calls).match(/networkType\w+/g)).toEqual([
    'networkTypeOther',
    'networkTypeWiFi',
    'networkTypeMobile',
    'networkTypeNone',
  ]);
  expect(JSON.parse(send.mock.lastCall[1].split('\n').at(-1))).toMatchObject({
    name: 'online',
    value: { value: false },
  });
});

test('a locked keychain is explained, and the chats open when the user returns', async () => {
  const { key } = await relaunchWithKeychainError(
    'User interaction is not allowed.',
  );
  await screen.findByText(/Your chats are untouched/);
  expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
  phone.setAppState('active');
  await button(/Ben/);
  expect(databaseKey()).toBe(key);
});

test('a key that the keystore has lost leads to a fresh sign-in', async () => {
  const [librarysWords] = /Decryption failed: [^"]+/.exec(
    readFileSync(
      'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageBase.kt',
      'utf8',
    ),
  );
  const { ann, key } = await relaunchWithKeychainError(librarysWords);
  await screen.findByText(/no longer has the key/);
  expect(databaseKey()).toBe(key);
  await press('Sign in again', 'Erase and sign in');
  await ann.signIn();
  expect(databaseKey()).not.toBe(key);
});

test('space that Android keeps for itself does not count as free', async () => {
  NativeModules.ReactNativeFs.getFSInfo.mockResolvedValueOnce({
    freeSpace: 130e6,
  });
  await launch();
  const expected =
    Platform.OS === 'android' ? /out of storage/ : 'Welcome to Linnet';
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
