import { expect, test } from './fixtures';

test('once allowed, an alert opens its chat, and the settings hide its text or stop it', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen();
  const toggle = name => device.page.getByRole('switch', { name });
  await device.tap('Back', 'Turn on', 'Allow', 'Settings');
  await expect(device.button('Notifications')).toContainText('On');
  await benWrites('<b>tea</b> at 4?');
  await device.button('Linnet Ben <b>tea</b> at 4?').click();
  await expect(device.button('<b>tea</b> at 4?')).toBeInViewport();
  await expect.poll(device.alerts).toEqual([]);

  await device.tap('Back', 'Notifications');
  await toggle('Show message text').click();
  await benWrites('and cake');
  await expect
    .poll(device.alerts)
    .toMatchObject([{ title: 'Ben', body: 'New message', lines: [] }]);
  await toggle('Groups').click();
  await toggle('Show notifications').click();
  await expect.poll(device.alerts).toEqual([]);

  await device.page.reload();
  await device.tap('Settings', 'Notifications');
  await expect(device.page.getByRole('switch', { checked: false })).toHaveText([
    'Show notifications',
    'Groups',
  ]);
});

test('the panel fires test messages, and shows their alerts', async ({
  newDevice,
  newUser,
}) => {
  const device = await newDevice({ viewport: { width: 1200, height: 900 } });
  const alerts = device.page.getByRole('complementary').getByRole('article');
  await device.signIn(await newUser('Ann'));
  await device.page.getByLabel('Permission for alerts').selectOption('granted');
  await device.button('Get a message').click();
  await expect(alerts).toHaveText([/Jonas WeberTest message \d+/]);
  await device.button('Get a secret one').click();
  await expect(alerts).toHaveText(['LinnetNew message×', /Jonas/]);
  await expect(device.button(/^Secret chat.*Test message/)).toBeVisible();
});
