import { expect, test } from './fixtures';

const addBot = server =>
  server('addUser', {
    firstName: 'Tides',
    username: 'tides_bot',
    botCommands: [
      { command: 'today', description: 'Today’s tides' },
      { command: 'harbour', description: 'Choose one' },
    ],
    botScript: [
      {
        when: '/today',
        says: {
          text: '5 m',
          buttons: [
            [
              { text: 'Feet' },
              { text: 'Broken' },
              { text: 'Table', url: 'https://example.org/t' },
            ],
          ],
        },
      },
      {
        when: 'Feet',
        says: { text: '16 ft, or /harbour' },
        notice: 'Now in feet',
      },
      {
        when: '/harbour',
        says: {
          text: 'Which?',
          keyboard: { rows: [['Quay', 'Other']], isOneTime: true },
        },
      },
      { when: 'Other', says: { text: 'Name it', keyboard: 'forceReply' } },
    ],
  });

test('a draft, its reply and its formatting travel between devices', async ({
  meet,
  deviceOf,
  elsewhere,
}) => {
  const { ann, ben } = await meet();
  const laptop = await deviceOf(ann);
  await elsewhere(ann, 'setChatDraftMessage', {
    chat_id: ben.id,
    draft_message: {
      content: {
        '@type': 'draftMessageContentText',
        text: {
          text: 'yes',
          entities: [
            { offset: 0, length: 3, type: { '@type': 'textEntityTypeBold' } },
          ],
        },
      },
    },
  });
  await expect(ann.field('Message')).toHaveValue('yes');
  await ann.choose('Reply', 'hi');
  await ann.field('Message').fill('oh yes');
  await ann.page.keyboard.type(', gladly');
  await laptop.button(/^Ben.*Draft: oh yes, gladly/).click();
  await expect(laptop.button('Cancel reply')).toBeVisible();
  await ann.button('Send').click();
  await expect(ben.bubble(/Ben.*hi.*oh yes, gladly$/)).toBeVisible();
  await expect(ben.text('yes')).toHaveCSS('font-family', 'Inter-Bold');
  await expect(laptop.field('Message')).toHaveValue('');
});

test('a text over Telegram’s limit arrives whole, in order', async ({
  meet,
  server,
}) => {
  const { ann, ben, chatId } = await meet();
  const text = Array.from({ length: 1500 }, (_, index) => `🎉w${index}`).join(
    ' ',
  );
  await ann.send(text);
  await expect(ben.button(/w1499$/)).toBeVisible();
  const [, ...parts] = await server('texts', chatId, ben.id);
  expect(parts).toHaveLength(3);
  expect(parts.join(' ')).toBe(text);
});

test('each sees the other online, typing and away', async ({ meet }) => {
  const { ann, ben } = await meet();
  await expect(ann.button('Ben online')).toBeVisible();
  await ben.field('Message').fill('so');
  await expect(ann.button('Ben typing…')).toBeVisible();
  await ben.button('Send').click();
  await expect(ann.button('Ben online')).toBeVisible();
  await ben.set({ locked: true });
  await expect(ann.button(/^Ben last seen (yesterday )?at/)).toBeVisible();
});

for (const kind of ['group', 'supergroup']) {
  test(`in a ${kind}, @ mentions people with or without a username, and / names the bot`, async ({
    meet,
    server,
  }) => {
    const { ann, ben } = await meet({ kind, guests: [await addBot(server)] });
    await ann.field('Message').pressSequentially('ask @');
    await expect(ben.button('Club Ann is typing…')).toBeVisible();
    await ann.button('Tides @tides_bot').click();
    await ann.page.keyboard.type('or @be');
    await ann.button('Ben').waitFor();
    await expect(ann.button('Tides @tides_bot')).toBeHidden();
    await ann.button('Ben').click();
    await ann.page.keyboard.type('today');
    await ann.button('Send').click();
    await expect(ben.bubble('ask @tides_bot or Ben today')).toBeVisible();
    await expect(ben.link('Ben')).toBeVisible();

    await ann.field('Message').fill('/TO');
    await expect(ann.button(/^\//)).toHaveCount(1);
    await ann.button(/^\/today@tides_bot/).click();
    await expect(ben.button('5 m')).toBeVisible();
    await expect(ann.field('Message')).toHaveValue('');
  });
}

test('a bot’s commands, buttons and keyboards work, and leave the draft alone', async ({
  device,
  server,
  newUser,
}) => {
  const [ann, bot] = [await newUser('Ann'), await addBot(server)];
  await server('addChat', {
    kind: 'private',
    members: [ann.id, bot],
    messages: [{ from: bot, text: 'Ask me' }],
  });
  await device.signIn(ann);
  await device.openChat('Tides');
  await device.field('Message').fill('/');
  await device.button('/today Today’s tides').click();
  await device.field('Message').fill('Wells');

  await device.button('Table').click();
  await expect(device.text('https://example.org/t')).toBeVisible();
  await device.button('Cancel').click();
  await device.button('Broken').click();
  await expect(device.text('The bot didn’t answer.')).toBeVisible();
  await device.button('Feet').click();
  await expect(device.text('Now in feet')).toBeVisible();
  await expect(device.button('Feet')).toBeHidden();

  await device.link('/harbour').click();
  await device.button('Hide the bot’s keys').click();
  await expect(device.button('Quay')).toBeHidden();
  await device.button('Back').click();
  await device.openChat('Tides');
  await device.button('Other').click();
  await expect(device.button('Cancel reply')).toBeVisible();
  await expect(device.button('Quay')).toBeHidden();
  await device.button('Send').click();
  await expect(device.bubble(/Tides.*Name it.*Wells$/)).toBeVisible();
});
