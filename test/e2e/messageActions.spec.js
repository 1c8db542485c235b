import { expect, test } from './fixtures';

/** Drags a finger from the middle of `target`. */
async function drag(target, dx, dy = 0) {
  const touch = await target.page().context().newCDPSession(target.page());
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  for (let step = 0; step <= 10; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [
        {
          x: x + width / 2 + (dx * step) / 10,
          y: y + height / 2 + (dy * step) / 10,
        },
      ],
    });
  }
  const travel = (await target.boundingBox()).x - x;
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  return travel;
}

const actionsOf = async (device, text) => {
  await device.hold(text);
  const tiles = device.page.getByRole('dialog').getByText(/^[A-Z][a-z]+$/);
  await device.button('React').waitFor();
  const labels = await tiles.allTextContents();
  await device.closeSheet();
  return labels.join(' ');
};

test('a swipe to the right replies; a short or slanting one does not', async ({
  meet,
}) => {
  const { ann, ben } = await meet({
    messages: ['shall we walk?', 'or cycle?'],
  });
  const question = ann.button('shall we walk?');
  await drag(question, 50);
  await drag(question, 60, -90);
  await expect(ann.button('Cancel reply')).toBeHidden();
  expect(await drag(question, 130)).toBeGreaterThan(40);
  await expect(ann.field('Message')).toBeFocused();
  await ann.send('walk');
  await expect(ben.bubble(/Ben.*shall we walk\?walk$/)).toBeVisible();
  await expect(ann.button('Cancel reply')).toBeHidden();

  const { x, y } = await ben.text('walk').boundingBox();
  await ben.page.mouse.move(x + 10, y + 10);
  await ben.page.mouse.down();
  await ben.page.mouse.move(x + 130, y + 10, { steps: 12 });
  await ben.page.mouse.up();
  await ben.send('with a mouse too');
  await expect(ann.bubble(/Ann.*walk.*with a mouse too$/)).toBeVisible();
});

test('R12: the quote of a deleted message says so, and leads nowhere', async ({
  meet,
}) => {
  const { ann, ben } = await meet({ kind: 'group', messages: ['a secret'] });
  await ann.choose('Reply', 'a secret');
  await expect(ann.field('Message')).toBeFocused();
  await ann.send('really?');
  await ben.choose('Delete', 'a secret');
  await ben.button('Delete for everyone').click();
  for (const each of [ann, ben]) {
    await expect(each.text('Deleted message')).toBeVisible();
    await expect(each.page.getByText('a secret')).toHaveCount(0);
  }
  await ann.text('Deleted message').click();
  await expect(ann.button('Copy')).toBeVisible();
  await expect(ann.flashing).toHaveCount(0);
  await ann.page.reload();
  await ann.openChat('Club');
  await expect(ann.text('Deleted message')).toBeVisible();
});

test('the menu offers only what Telegram allows', async ({ meet }) => {
  // Telegram keeps the first id of these chats for the notice of their creation.
  const messages = ['created', 'hi'];
  const channel = await meet({ kind: 'channel', messages });
  expect(await actionsOf(channel.ann, 'hi')).toBe(
    'Reply Forward Copy Edit Pin React Delete',
  );
  expect(await actionsOf(channel.ben, 'hi')).toBe('Forward Copy React Report');
  const guarded = await meet({
    kind: 'supergroup',
    isProtected: true,
    messages,
  });
  expect(await actionsOf(guarded.ann, 'hi')).toBe('Reply Pin React Delete');
});

for (const kind of ['private', 'group', 'channel']) {
  test(`reactions in a ${kind} chat are counted live, and toggle`, async ({
    meet,
  }) => {
    const { ann, ben } = await meet({
      kind,
      allowedReactions: ['👍', '❤', '🔥'],
    });
    await ann.choose('React', 'hi');
    await expect(ann.button(/^React with/)).toHaveCount(
      kind === 'private' ? 26 : 3,
    );
    await ann.button('React with ❤').click();
    await expect(ann.checkbox('❤ 1')).toBeChecked();
    await expect(ben.checkbox('❤ 1')).not.toBeChecked();
    await ben.checkbox('❤ 1').click();
    await ann.checkbox('❤ 2').click();
    await expect(ann.checkbox('❤ 1')).not.toBeChecked();
    await ben.choose('React with 🔥', 'hi');
    await expect(ann.checkbox('🔥 1')).toBeVisible();
    await expect(ann.checkbox(/❤/)).toHaveCount(0);
  });
}

test('a forward reaches each chosen chat, and says where it did not', async ({
  meet,
  server,
  newUser,
}) => {
  const place = {
    media: {
      _: 'messageMediaGeo',
      geo: { _: 'geoPoint', lat: 52.9, long: 0.8 },
    },
  };
  const { ann, ben } = await meet({
    kind: 'group',
    messages: [place, 'worth passing on'],
  });
  const zoe = await newUser('Zoë');
  for (const { id } of [ben, zoe]) {
    const chatId = await server('addChat', {
      kind: 'private',
      members: [ann.id, id],
    });
    await server('post', chatId, { from: id, text: 'hello' });
  }

  await ann.choose('Forward', 'worth passing on');
  await ann.field('Search').fill(' ZOE ');
  await expect(ann.checkbox(/^Ben/)).toBeHidden();
  await ann.checkbox(/^Zoë/).click();
  await ann.field('Search').fill('');
  await ann.checkbox(/^Ben/).click();
  await server('refuseNext', {
    phone: ann.phone,
    method: 'messages.forwardMessages',
    code: 400,
    text: 'USER_IS_BLOCKED',
  });
  await ann.button('Forward to 2 chats').click();
  await expect(ann.page.getByRole('dialog')).toContainText(
    /ZoëNot sent\. One of you has blocked the other\..*BenSent/,
  );
  await ann.button('Done').click();

  await ann.choose('Forward', /^Location/);
  await ann.checkbox('Saved Messages').click();
  await ann.button('Forward to 1 chat').click();
  await expect(ann.text('Forwarded')).toBeVisible();
  await ann.button('Back').click();
  await ann.openChat('Saved Messages');
  await expect(ann.button(/^Forwarded from Ben Location/)).toBeVisible();
  await ben.button('Back').click();
  await ben.openChat('Ann');
  await expect(ben.button('Forwarded from Ben worth passing on')).toBeVisible();
});

test('a caption is edited with its formatting kept, and the draft comes back', async ({
  meet,
  elsewhere,
}) => {
  const { ann, ben } = await meet();
  await elsewhere(ann, 'sendMessage', {
    chat_id: ben.id,
    input_message_content: {
      '@type': 'inputMessageDocument',
      document: { document: { '@type': 'inputFileLocal', path: __filename } },
      caption: {
        text: 'the old map',
        entities: [
          { offset: 8, length: 3, type: { '@type': 'textEntityTypeBold' } },
        ],
      },
    },
  });
  await ann.choose('Reply', 'hi');
  await ann.field('Message').fill('unfinished');
  await ann.choose('Edit', /^messageActions/);
  await ann.send('here is the new map');
  await expect(ben.text('here is the new map')).toBeVisible();
  await expect(ben.text('map')).toHaveCSS('font-family', 'Inter-Bold');
  await expect(ann.field('Message')).toHaveValue('unfinished');
  await expect(ann.button('Cancel reply')).toBeVisible();

  await ann.choose('Edit', /^messageActions/);
  await ann.send('');
  await expect(ben.text('map')).toBeHidden();
  await expect(ben.button(/^messageActions/)).toBeVisible();
});

test('a link preview, a hashtag and a mention each lead somewhere', async ({
  meet,
  newUser,
}) => {
  const username = `zoe_${Date.now()}`;
  await newUser('Zoë', { username });
  const page = {
    url: 'https://example.org/walk',
    siteName: 'Paths',
    title: 'The sea wall',
  };
  const { ann } = await meet({
    messages: [
      '#walks began here',
      { text: `#walks with @${username} and @nobody_here`, page },
    ],
  });
  await ann.link('Paths The sea wall').click();
  await expect(ann.page.getByRole('dialog')).toContainText(
    `Open this link?${page.url}`,
  );
  await ann.button('Cancel').click();
  await ann.link('#walks').first().click();
  await expect(ann.text('1/2')).toBeVisible();
  await ann.link('@nobody_here').click();
  await expect(ann.text('Nobody has that username.')).toBeVisible();
  await ann.link(`@${username}`).click();
  await expect(ann.button(/^Zoë last seen/)).toBeVisible();
});
