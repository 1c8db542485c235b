import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { ANSWERS } from '../aiStandIn/answers';
import { eventually } from '../support/eventually';
import { withPhoneModules } from '../support/phoneModules';
import { addAnn, press, type } from '../support/phoneUser';
import { withStandIn } from '../support/realAi';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const { keychain } = withPhoneModules(network);
const standIn = withStandIn();

test('from its entry file, the app signs in, translates and sends', async () => {
  global.fetch = jest.fn();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  expect(name).toBe('Linnet');
  await render(<Root />);

  const ann = await addAnn(network);
  await ann.signIn();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);

  await ann.translateWith(standIn.key);
  await screen.findByText(ANSWERS.translate.it);
  await press('Copy');
  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
    ANSWERS.translate.it,
  );

  await press('Close');
  await type('Message', 'Buongiorno');
  await press('Send');
  await eventually(async () =>
    expect(await ann.texts()).toContain('Buongiorno'),
  );

  const accessible = 'AccessibleAfterFirstUnlockThisDeviceOnly';
  expect([...keychain.values()]).toMatchObject([
    { service: 'linnet.databaseKey', accessible },
    { service: 'linnet.aiKey', accessible },
  ]);
  expect(NativeModules.ReactNativeFs.mkdir).toHaveBeenCalledWith(
    'Documents/tdlib',
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
  // netinfo's probe would use it.
  expect(fetch).not.toHaveBeenCalled();
});
