import { act, screen } from '@testing-library/react-native';
import { FRIEND, newChat } from '../support/factories';
import { memoryPush } from '../support/memoryPush';
import { renderApp, renderChat } from '../support/renderApp';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

const launch = async options =>
  renderApp(await startSignedIn({ push: memoryPush(options) }));
const invitation = () => screen.queryByText('Get notified of new messages');
const mainSwitch = () =>
  screen.getByRole('switch', { name: 'Show notifications' });

test('permission is asked for only once the user wants alerts', async () => {
  const app = await launch({ permission: 'ask' });
  await app.press('Keep notifications off');
  expect([invitation(), app.push.timesAsked]).toEqual([null, 0]);
  expect(app.preferences.get('v1.alerts')).toBe('off');

  await app.press('Settings');
  await app.press('Notifications');
  expect(mainSwitch()).not.toBeChecked();
  await app.press('Show notifications', 'switch');
  expect(app.push.timesAsked).toBe(1);
  expect(mainSwitch()).toBeChecked();
});

test('a refusal is explained, and noticed once it has been lifted', async () => {
  const app = await launch({ permission: 'ask' });
  app.push.answer = 'denied';
  for (const name of [
    'Turn on',
    'Settings',
    'Notifications',
    'Open device settings',
  ])
    await app.press(name);
  expect(app.push.hasOpenedSettings).toBe(true);
  expect(screen.getByText(/blocks Linnet’s notifications/)).toBeOnTheScreen();

  app.push.permission = 'granted';
  await act(() => app.device.setForeground(true));
  await app.wait(0);
  expect(screen.queryByText(/blocks Linnet’s notifications/)).toBeNull();
});

test('a tap that launched the app opens its chat, though that is not loaded yet', async () => {
  const app = await launch({ launchChatId: 42 });
  const update = newChat(42, '0', { title: 'Far down' });
  await app.wait(0);
  await app.feed(update, app.replyTo('getChat', update.chat));
  expect(screen.getByRole('heading', { name: 'Far down' })).toBeOnTheScreen();
  await app.press('Back');
  expect(screen.getByRole('button', { name: 'New chat' })).toBeOnTheScreen();
});

test('a tap closes another chat’s menu, and returns to a chat that is open underneath', async () => {
  const app = await renderChat();
  await app.press('message 100');
  await app.answer(
    'getMessageProperties',
    td('messageProperties', { can_be_saved: true }),
  );
  const update = newChat(42, '2', { title: 'Other' });
  await app.feed(update);
  for (const [chatId, name] of [
    [42, 'Other'],
    [FRIEND, 'Robin'],
  ]) {
    await act(() => app.push.tap(chatId));
    await app.answer('getChat', update.chat);
    await app.wait(500);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(
      screen.queryByText('Copy', { includeHiddenElements: true }),
    ).toBeNull();
  }
  expect(Object.keys(app.state().history)).toEqual([String(FRIEND)]);
});
