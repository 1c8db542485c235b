import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import { EventType } from 'react-native-notify-kit';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { eventually } from '../support/eventually';
import { nativeAlerts } from '../support/nativeAlerts';
import { addAnn, press } from '../support/phoneUser';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const phone = withPhoneModules(network);
const { shown, module: native } = nativeAlerts;
const launch = () => render(<App store={startApp(createPhoneServices())} />);

const ALERT = {
  chatId: -5,
  title: 'R&D <team>',
  body: '<Ben>: a <b> & c',
  lines: [{ sender: '<Ben>', text: 'a <b> & c', date: 1000 }],
  isGroup: true,
  tone: 'sound',
};

test('people’s text reaches the system as text, and only news makes a sound', async () => {
  const { push } = createPhoneServices();
  for (const tone of ['sound', 'repeat', 'silent'])
    await push.show({ ...ALERT, tone });
  const quiet = { ios: expect.not.objectContaining({ sound: 'default' }) };
  const title = 'R&amp;D &lt;team&gt;';
  expect(native.displayNotification.mock.calls.flat()).toMatchObject(
    Platform.select({
      ios: [
        { title: ALERT.title, body: ALERT.body, ios: { sound: 'default' } },
        quiet,
        quiet,
      ],
      android: [
        {
          title,
          body: '&lt;Ben&gt;: a &lt;b&gt; &amp; c',
          android: {
            channelId: 'messages',
            onlyAlertOnce: false,
            style: {
              title,
              messages: [
                { person: { name: '<Ben>' }, text: 'a &lt;b&gt; &amp; c' },
              ],
            },
          },
        },
        { android: { channelId: 'messages', onlyAlertOnce: true } },
        { android: { channelId: 'silent' } },
      ],
    }),
  );
});

test('a withdrawal waits for a slow alert, and a failed one blocks nothing', async () => {
  const { push } = createPhoneServices();
  native.displayNotification
    .mockRejectedValueOnce(new Error('Not allowed'))
    .mockImplementationOnce(async each => {
      await new Promise(resolve => setTimeout(resolve, 50));
      shown.set(each.id, each);
    });
  await expect(push.show(ALERT)).rejects.toThrow('Not allowed');
  await Promise.all([
    push.show(ALERT),
    push.withdraw(ALERT.chatId),
    ...[1, 2].map(chatId => push.show({ ...ALERT, chatId })),
    push.withdrawAllBut([ALERT.chatId, 2]),
  ]);
  expect([...shown.keys()]).toEqual(['chat:2']);
});

test('a tap on an alert opens its chat from a cold start', async () => {
  const ann = await addAnn(network);
  await launch();
  await ann.signIn();
  await ann.receive('Coffee?');
  const notification = await eventually(() => {
    expect([...shown.values()]).toMatchObject([
      { title: 'Ben', body: 'Coffee?' },
    ]);
    return [...shown.values()][0];
  });
  await screen.unmount();
  await phone.native.call('reload');

  if (Platform.OS === 'android')
    native.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: notification.android.pressAction,
    });
  const store = startApp(createPhoneServices());
  if (Platform.OS === 'ios') nativeAlerts.emit(EventType.PRESS, notification);
  await render(<App store={store} />);
  await screen.findByRole('heading', { name: 'Ben' });
  await eventually(() => expect(shown.size).toBe(0));
});

test('a start from Recents does not repeat an old tap', async () => {
  native.getInitialNotification.mockResolvedValueOnce({
    notification: { id: 'chat:5' },
  });
  const onTap = jest.fn();
  const { push } = createPhoneServices();
  push.watch({ onTap });
  await push.withdrawAllBut([]);
  nativeAlerts.emit(EventType.PRESS, { id: 'chat:6' });
  expect(onTap.mock.calls).toEqual([[6]]);
});

test('Android offers a service that stays connected, and iOS says that it cannot', async () => {
  const ann = await addAnn(network);
  await launch();
  await ann.signIn();
  await press('Settings', 'Notifications');
  expect(shown.size).toBe(0);
  const offer = screen.queryByRole('switch', { name: 'Stay connected' });
  const note = screen.queryByText(/only while Linnet is open/);
  expect([offer, note].map(Boolean)).toEqual([
    Platform.OS === 'android',
    Platform.OS === 'ios',
  ]);
  const service = {
    android: { asForegroundService: true, foregroundServiceTypes: [2 ** 30] },
  };
  for (const expected of offer ? [[service], []] : []) {
    await userEvent.press(offer);
    await eventually(() => expect([...shown.values()]).toMatchObject(expected));
  }
});
