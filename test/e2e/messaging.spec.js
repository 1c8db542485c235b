import { expect, test } from './fixtures';

test('acceptance 2: "hello" is edited to "hello!" in place, on both devices', async ({
  device,
  deviceOf,
  openChatWithBen,
}) => {
  const { ben } = await openChatWithBen();
  const other = await deviceOf(ben);
  await device.send('hello');
  await expect(device.mark('Sent')).toBeVisible();
  await expect(other.mark('1 unread')).toBeVisible();
  await other.openChat('Ann');
  await expect(device.mark('Read')).toBeVisible();
  await other.send('hello yourself');

  const bubble = await device.button('hello').elementHandle();
  await device.choose('Edit', 'hello');
  await expect(device.field('Message')).toHaveValue('hello');
  await expect(device.field('Message')).toBeFocused();
  await device.page.keyboard.type('!');
  await device.button('Send').click();
  for (const each of [device, other]) {
    await expect(each.button('hello!')).toBeVisible();
    await expect(each.text('edited')).toBeVisible();
    await expect(each.button(/^hello/)).toHaveCount(2);
  }
  expect(
    await bubble.evaluate(node => node.isConnected && node.textContent),
  ).toBe('hello!');
});

test('a message sent during an outage waits, survives a reload and arrives once', async ({
  device,
  deviceOf,
  server,
  openChatWithBen,
}) => {
  const { ben, chatId } = await openChatWithBen();
  const other = await deviceOf(ben);
  await other.openChat('Ann');

  await server('setOutage', true);
  await device.send('are you there?');
  await expect(device.text('Connecting…')).toBeVisible();
  await expect(device.mark('Pending')).toBeVisible();
  await device.page.reload();
  await expect(device.text('Connecting…')).toBeVisible();
  await expect(device.button(/^Ben Pending.*are you there\?/)).toBeVisible();

  await server('setOutage', false);
  await expect(device.mark('Read')).toBeVisible({ timeout: 40_000 });
  await expect(other.button('are you there?')).toHaveCount(1);
  await expect(device.text('Connecting…')).toBeHidden();
  expect(await server('texts', chatId, ben.id)).toEqual([
    'hi',
    'are you there?',
  ]);
});

test('a device that was offline sends what it held and catches up', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen();
  await device.set({ online: false });
  await expect(device.text('Connecting…')).toBeVisible();
  await benWrites('while you were away');
  await device.send('from the tunnel');
  await expect(device.mark('Pending')).toBeVisible();
  await expect(device.button('while you were away')).toBeHidden();
  await device.set({ online: true });
  await expect(device.mark('Sent')).toBeVisible();
  await expect(
    device.button(/while you were away|from the tunnel/),
  ).toHaveCount(2);
});

test('R13: an arrival is read without scrolling, but not while the device is locked', async ({
  device,
  deviceOf,
  openChatWithBen,
}) => {
  const { ben } = await openChatWithBen();
  const other = await deviceOf(ben);
  await other.openChat('Ann');
  await other.send('one');
  await expect(other.mark('Read')).toHaveCount(2);

  await device.set({ locked: true });
  await other.send('two');
  await expect(device.button('two')).toBeVisible();
  await device.page.waitForTimeout(4000);
  await expect(other.mark('Read')).toHaveCount(2);
  await device.set({ locked: false });
  await expect(other.mark('Read')).toHaveCount(3);
});

test('a failed message says why, and can be retried if Telegram allows it', async ({
  device,
  server,
  openChatWithBen,
}) => {
  const { ann, ben, chatId } = await openChatWithBen();
  const refuse = (code, text) =>
    server('refuseNext', {
      phone: ann.phone,
      method: 'messages.sendMessage',
      code,
      text,
    });
  await refuse(429, 'Too Many Requests: retry after 2');
  await device.send('second try');
  await expect(device.alert).toContainText('Not sent.');
  await device.button('Retry').click();
  await expect(device.mark('Sent')).toBeVisible();
  await expect(device.button('second try')).toHaveCount(1);

  await refuse(400, 'YOU_BLOCKED_USER');
  await device.send('never');
  await expect(device.alert).toHaveText(
    'Not sent. One of you has blocked the other.',
  );
  await expect(device.button('Retry')).toBeHidden();
  await device.choose('Copy', 'never');
  await expect(device.text('Copied')).toBeVisible();
  expect(await device.page.evaluate(() => navigator.clipboard.readText())).toBe(
    'never',
  );
  await device.choose('Delete', 'never');
  await device
    .button(/^Delete for/)
    .first()
    .click();
  await expect(device.button('never')).toBeHidden();
  expect(await server('texts', chatId, ben.id)).toEqual(['hi', 'second try']);
});

test('deleting every message leaves the empty chat', async ({
  device,
  server,
  openChatWithBen,
}) => {
  const { ben, chatId } = await openChatWithBen();
  await device.choose('Delete', 'hi');
  await device.button('Delete for everyone').click();
  await expect(device.text('No messages yet')).toBeVisible();
  await expect.poll(() => server('texts', chatId, ben.id)).toEqual([]);
  await device.send('a fresh start');
  await expect(device.button('a fresh start')).toBeInViewport();
});

test('a draft outlasts an edit and leaving the chat; an unfinished edit asks first', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen();
  await device.send('typo');
  await expect(device.mark('Sent')).toBeVisible();
  await device.field('Message').fill('unfinished');
  await device.choose('Edit', 'typo');
  await expect(device.field('Message')).toHaveValue('typo');
  await device.send('  ');
  await expect(device.alert).toContainText('can’t be empty');
  await device.button('Back').click();
  await device.button('Discard').click();
  await expect(device.button(/^Ben.*Draft: unfinished/)).toBeVisible();
  await device.openChat('Ben');
  await expect(device.field('Message')).toHaveValue('unfinished');
});

test('a group names its senders and days; a channel has no composer', async ({
  device,
  request,
}) => {
  const accounts = await (await request.get('/dev/accounts')).json();
  await device.signIn(accounts.find(account => account.name === 'Jonas Weber'));
  await device.openChat('Saturday Walkers');
  for (const text of [
    '6 members',
    'Camille Roux',
    'Theo Okafor created the group',
    /^(Today|Yesterday)$/,
    'Location',
  ]) {
    await expect(device.text(text).first()).toBeVisible();
  }
  // In a quote, but not above his own message.
  await expect(device.text('Jonas Weber')).toHaveCount(1);
  await device.button('Back').click();
  await device.openChat('Estuary Notes');
  await expect(device.text('Only admins can post here.')).toBeVisible();
  await expect(device.field('Message')).toHaveCount(0);
});

test('New chat opens a first chat with a contact, with the chat list behind it', async ({
  server,
  newUser,
  deviceOf,
}) => {
  const users = [await newUser('Ann'), await newUser('Cy')];
  await server(
    'makeContacts',
    users.map(user => user.id),
  );
  const ann = await deviceOf(users[0]);
  await ann.button('New chat').click();
  await ann.button('Cy').click();
  await ann.send('hello');
  await expect(ann.mark('Sent')).toBeVisible();
  await ann.button('Back').click();
  await expect(ann.button(/^Cy/)).toContainText('hello');
});
