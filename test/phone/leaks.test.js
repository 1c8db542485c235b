import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import { ANSWERS } from '../aiStandIn/answers';
import { eventually } from '../support/eventually';
import { nativeAlerts } from '../support/nativeAlerts';
import { addAnn, button, press, type } from '../support/phoneUser';
import { withStandIn } from '../support/realAi';
import { withRealNetwork } from '../support/realNetwork';
import { expectBarrier, invite } from '../support/secretPair';

const network = withRealNetwork();
// It also fails the test if the native side writes any log.
const phone = withPhoneModules(network);
const standIn = withStandIn();

const files = () =>
  readdirSync(phone.native.folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Names each marker that a place holds, in any encoding that the app or TDLib uses. */
const leaks = (markers, places) =>
  Object.entries(places).flatMap(([place, content]) =>
    markers
      .filter(marker =>
        [
          marker,
          Buffer.from(marker, 'utf16le'),
          Buffer.from(marker).toString('base64'),
        ].some(form => Buffer.from(content).includes(form)),
      )
      .map(marker => `${marker} in ${place}`),
  );

test('no text, code, password or key is logged or stored in the clear, and sign-out leaves only settings', async () => {
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map(level =>
    jest.spyOn(console, level),
  );
  const services = createPhoneServices();
  const saved = jest.spyOn(services.preferences, 'set');
  const store = startApp(services);
  const inTheClear = () => ({
    log: inspect(
      logs.map(log => log.mock.calls),
      { depth: 20, maxStringLength: null, maxArrayLength: null },
    ),
    MMKV: JSON.stringify(saved.mock.calls),
    ...Object.fromEntries(files().map(path => [path, readFileSync(path)])),
  });

  await render(<App store={store} />);
  const ann = await addAnn(network, { password: 'marker-password' });
  const code = await ann.signIn();
  await ann.translateWith(standIn.key);
  await screen.findByText(ANSWERS.translate.it);
  await press('Close');
  await type('Message', 'marker-sent');
  await press('Send');
  await type('Message', 'marker-draft');
  await press('Back');

  const ben = await network.signIn(ann.ben);
  const chatId = await invite(ben, ann);
  await expectBarrier(ben, chatId, undefined);
  await ben.dispatch(sendDraft(chatId, { text: 'marker-secret' }));
  await button(/marker-secret/);
  await eventually(() =>
    expect(
      store.getState().alerts.byChat[chatId].at(-1).messageId,
    ).toBeDefined(),
  );
  await press(/marker-secret/);
  expect(NativeModules.Shield.setLevel).toHaveBeenLastCalledWith('full');
  await type('Message', 'marker-secret-reply');
  await press('Send', 'Back');
  const given = JSON.stringify(
    nativeAlerts.module.displayNotification.mock.calls,
  );
  expect(
    leaks(['New message', 'marker', 'Ben', String(ann.ben.id)], {
      alert: given,
    }),
  ).toEqual(['New message in alert']);

  NativeModules.RCTContacts.getAllWithoutPhotos.mockResolvedValueOnce([
    {
      givenName: 'marker-contact',
      phoneNumbers: [ann.ben.phone, '+447400123456'].map(number => ({
        number,
      })),
    },
  ]);
  await userEvent.press(screen.getByRole('tab', { name: 'Find friends' }));
  await press('Continue');
  await button(/marker-contact/);
  await userEvent.press(screen.getByRole('tab', { name: 'All' }));

  await ann.receive('marker-received');
  await eventually(() =>
    expect([...nativeAlerts.shown.values()]).toMatchObject([
      { body: 'marker-received' },
    ]),
  );
  const databaseKey = phone.keychain.get('linnet.databaseKey').password;
  const markers = [
    'marker-',
    'Good morning',
    '447400123456',
    ANSWERS.translate.it,
    code,
    standIn.key,
    databaseKey,
    ann.phone.slice(1),
  ];
  expect(files()).toContainEqual(expect.stringMatching(/db\w*\.sqlite$/));
  expect(leaks(markers, inTheClear())).toEqual([]);

  const staging = join(phone.native.folder, 'Documents/tdlib/staging');
  mkdirSync(staging);
  writeFileSync(join(staging, 'upload'), 'marker-file');
  expect(leaks(markers, inTheClear())).toEqual([
    `marker- in ${staging}/upload`,
  ]);

  await press('Settings');
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await press('Sign out');
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
  );
  await screen.findByText('Welcome to Linnet');

  expect(
    leaks([...markers, 'Ben'], {
      store: JSON.stringify(store.getState()).replace('Benin', ''),
    }),
  ).toEqual([]);
  expect(leaks(markers, inTheClear())).toEqual([]);
  expect(nativeAlerts.shown.size).toBe(0);
  expect(NativeModules.Shield.setLevel).toHaveBeenLastCalledWith('none');
  const keychain = JSON.stringify([...phone.keychain.values()]);
  expect(leaks(markers, { keychain })).toEqual([`${standIn.key} in keychain`]);
  expect(services.preferences.getAllKeys()).toEqual(['v1.appearance']);
  expect(services.preferences.getString('v1.appearance')).toBe('dark');
});
