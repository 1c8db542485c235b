import { render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { addAnn, button, press } from '../support/phoneUser';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
withPhoneModules(network);
const { RCTContacts, RNPermissions } = NativeModules;

async function openTab(permission) {
  await render(<App store={startApp(createPhoneServices())} />);
  const ann = await addAnn(network);
  await ann.signIn();
  expect(RNPermissions.request).not.toHaveBeenCalled();
  RNPermissions.request.mockResolvedValueOnce(permission);
  await userEvent.press(screen.getByRole('tab', { name: 'Find friends' }));
  expect(RNPermissions.request).toHaveBeenCalledWith(
    Platform.select({
      android: 'android.permission.READ_CONTACTS',
      ios: 'ios.permission.CONTACTS',
    }),
  );
  return ann;
}

test('R36: with limited access, the shared contacts are matched', async () => {
  const { ben } = await openTab('limited');
  const [cat, shop] = [
    await network.addUser({ firstName: 'Cat' }),
    await network.addUser(),
  ];
  const entry = (user, names) => ({
    phoneNumbers: [{ label: 'mobile', number: user.phone }],
    ...names,
  });
  RCTContacts.getAllWithoutPhotos.mockResolvedValueOnce([
    entry(
      ben,
      Platform.select({
        android: {
          givenName: 'Okafor',
          familyName: 'Okafor',
          displayName: 'Okafor',
        },
        ios: { givenName: '', familyName: 'Okafor' },
      }),
    ),
    entry(cat, { givenName: null, familyName: null, company: null }),
    entry(shop, { givenName: '', familyName: '', company: 'Bakery' }),
  ]);
  await press('Continue');
  for (const name of ['Okafor', 'Cat', 'Bakery']) await screen.findByText(name);
  await press(/Okafor/);
  expect(await button('Good morning')).toBeOnTheScreen();
});

test('without the permission, the address book is never touched', async () => {
  await openTab('blocked');
  await screen.findByText('Linnet can’t see your contacts');
  expect(RCTContacts.getAllWithoutPhotos).not.toHaveBeenCalled();
});
