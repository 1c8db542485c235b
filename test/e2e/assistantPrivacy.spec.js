import { ANSWERS } from '../aiStandIn/answers';
import { expect, test } from './assistantFixtures';

test('no name, title, id, link target or other message reaches any provider', async ({
  device,
  ai,
  server,
  newUser,
  elsewhere,
}) => {
  const me = await newUser('CanaryMe');
  const sender = await newUser('CanaryFirst', {
    lastName: 'CanaryLast',
    username: 'canary_sender',
  });
  const friend = await newUser('CanaryFriend');
  const chatId = await server('addChat', {
    kind: 'group',
    title: 'CanaryTitle',
    members: [sender.id, me.id, friend.id],
    messages: [
      { from: friend.id, text: 'CanaryBefore' },
      {
        from: sender.id,
        text: 'lei ha già mandato a tutti la mappa',
        entities: [
          {
            _: 'messageEntityMentionName',
            offset: 0,
            length: 3,
            userId: friend.id,
          },
          {
            _: 'messageEntityTextUrl',
            offset: 30,
            length: 5,
            url: 'https://canary.example/',
          },
        ],
      },
      { from: friend.id, text: 'CanaryAfter' },
    ],
  });
  const { last_message } = await elsewhere(me, 'getChat', { chat_id: -chatId });
  const { messages } = await elsewhere(me, 'getChatHistory', {
    chat_id: -chatId,
    from_message_id: last_message.id,
    limit: 1,
  });
  const numbers = [
    chatId,
    messages[0].id,
    ...[me, sender, friend].flatMap(({ id, phone }) => [id, phone.slice(1)]),
  ];
  await device.signIn(me);

  for (const provider of ['OpenAI', 'Anthropic', 'Gemini', 'Other']) {
    await ai.saveKey({ provider });
    await device.openChat('CanaryTitle');
    await device.choose('Translate', /ha già mandato/);
    await expect(device.page.getByRole('dialog').getByRole('link')).toHaveText(
      'mappa',
    );
    await device.button('Show what is sent').click();
    for (const action of ['Translate', 'Summarise', 'Draft reply']) {
      await device.pick(action);
      await expect(device.button('Copy')).toBeVisible();
      const shown = JSON.parse(await device.text(/^\{/).textContent());
      expect(shown).toEqual((await ai.requests()).at(-1).body);
    }
    await device.closeSheet();
    await device.button('Back').click();
  }

  const wire = (await ai.requests()).map(({ url, headers, body }) =>
    JSON.stringify([url, headers, body]),
  );
  expect(
    wire.filter(request => request.includes('ha già mandato')),
  ).toHaveLength(12);
  expect(wire.join()).not.toMatch(
    new RegExp(['canary', ...numbers].join('|'), 'i'),
  );
});

test('a protected chat has no AI actions', async ({
  device,
  ai,
  server,
  newUser,
}) => {
  const [ann, ben] = [await newUser('Ann'), await newUser('Ben')];
  await server('addChat', {
    kind: 'channel',
    title: 'Members only',
    isProtected: true,
    members: [ben.id, ann.id],
    messages: [{ from: ben.id, text: 'Not for sharing' }],
  });
  await device.signIn(ann);
  await ai.saveKey();
  await device.openChat('Members only');
  await device.hold('Not for sharing');
  await expect(device.text(/content is protected/)).toBeVisible();
  await expect(device.button('Translate')).toHaveCount(0);
});

test('a secret chat asks first, and its self-destructing messages never go', async ({
  device,
  ai,
  elsewhere,
  openAssistedChat,
}) => {
  const { ann, ben } = await openAssistedChat();
  await device.button('Back').click();
  const { id: chat_id, type } = await elsewhere(ben, 'createNewSecretChat', {
    user_id: ann.id,
  });
  await expect
    .poll(() =>
      elsewhere(ben, 'getSecretChat', { secret_chat_id: type.secret_chat_id }),
    )
    .toMatchObject({ state: { '@type': 'secretChatStateReady' } });
  const say = text =>
    elsewhere(ben, 'sendMessage', {
      chat_id,
      input_message_content: { '@type': 'inputMessageText', text: { text } },
    });

  await say('Between us');
  await device.button(/Between us/).click();
  await device.choose('Translate', 'Between us');
  await expect(device.text(/go to api\.openai\.com/)).toBeVisible();
  await expect(device.button('Send this once')).toBeEnabled();
  expect(await ai.requests()).toEqual([]);
  await device.button('Send this once').click();
  await expect(device.text(ANSWERS.translate.en)).toBeVisible();
  await device.closeSheet();

  await elsewhere(ben, 'setChatMessageAutoDeleteTime', {
    chat_id,
    message_auto_delete_time: 3600,
  });
  await say('Gone in an hour');
  await device.hold('Gone in an hour');
  await expect(device.text(/Self-destructing messages/)).toBeVisible();
  await expect(device.button('Translate')).toHaveCount(0);
});

test('an answer goes when the sender edits or deletes the message', async ({
  device,
  ai,
  elsewhere,
  openAssistedChat,
}) => {
  const { ann, ben } = await openAssistedChat(['Alle otto']);
  const { last_message } = await elsewhere(ben, 'getChat', { chat_id: ann.id });
  const answer = device.text(ANSWERS.translate.en);
  await device.choose('Translate', 'Alle otto');
  await expect(answer).toBeVisible();
  await elsewhere(ben, 'editMessageText', {
    chat_id: ann.id,
    message_id: last_message.id,
    input_message_content: {
      '@type': 'inputMessageText',
      text: { text: 'Alle nove' },
    },
  });
  await expect(answer).toBeHidden();
  expect(await ai.requests()).toHaveLength(1);

  await device.button('Retry').click();
  await expect(answer).toBeVisible();
  await elsewhere(ben, 'deleteMessages', {
    chat_id: ann.id,
    message_ids: [last_message.id],
    revoke: true,
  });
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
});
