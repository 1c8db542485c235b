import { expect, test } from './fixtures';

/** From their ordinary chat, Ann starts a secret one. Ben is left on his chat list. */
async function goSecret({ ann, ben }) {
  await ben.button('Back').click();
  await ann.button(/^Ben/).click();
  await ann.button('New secret chat').click();
  await expect(ann.field('Message')).toBeVisible();
}

const secretRow = device => device.button(/^Secret chat/);

test('acceptance 3: on a locked device, a secret message alerts with no sender or text', async ({
  meet,
  server,
}) => {
  const { ann, ben } = await meet();
  await goSecret({ ann, ben });
  await secretRow(ben).click();
  await ben.button('Back').click();
  await ben.set({ locked: true, permissions: { notifications: 'granted' } });
  await expect(secretRow(ben)).toContainText('Encrypted message');
  expect(await ben.alerts()).toEqual([]);

  await ann.send('meet at the sluice');
  await expect(ben.page.getByRole('article')).toHaveText('LinnetNew message×');
  await expect.poll(ben.alerts).toEqual([
    {
      chatId: expect.any(Number),
      body: 'New message',
      lines: [],
      isGroup: false,
      tone: 'sound',
    },
  ]);
  await expect(secretRow(ben)).toContainText('Encrypted message');
  expect(await ben.page.content()).not.toContain('sluice');

  await ben.button(/New message/).click();
  await expect(ben.button('meet at the sluice')).toBeVisible();
  expect([
    await server('hasSeen', 'sluice'),
    await server('hasSeen', ann.phone.slice(1)),
  ]).toEqual([false, true]);
  await ben.set({ locked: true });
  await expect(ben.page.getByText(/^Covered until/)).toBeVisible();
});

test('acceptance 4: with a 5 s timer, a message counts down once read and goes within about 6 s', async ({
  meet,
}) => {
  const { ann, ben } = await meet();
  await goSecret({ ann, ben });
  await ann.button('Self-destruct timer').click();
  await expect(ann.page.getByRole('radio')).toHaveText([
    'Off',
    '5 s',
    '30 s',
    '1 min',
    '1 h',
    '1 day',
    '1 week',
  ]);
  await ann.pick('5 s');
  await ann.send('burn after reading');
  await expect(secretRow(ben)).toContainText('burn after reading');
  await ann.page.waitForTimeout(5500);
  await expect(ann.page.getByRole('timer')).toHaveAccessibleName(
    'Disappears 5 s after it is read',
  );

  await secretRow(ben).click();
  await Promise.all(
    [ann, ben].map(async ({ page }) => {
      await expect(page.getByRole('timer')).toHaveAccessibleName(
        /^Disappears in [1-5] s/,
      );
      await page.waitForFunction(
        () => !document.body.innerHTML.includes('burn after'),
        undefined,
        { timeout: 6500 },
      );
    }),
  );
  await ben.button('Back').click();
  await expect(secretRow(ben)).toContainText(
    'Ann set messages to disappear after 5 seconds',
  );
});

test('a new secret chat waits, is accepted, shows one key on both devices, and ends', async ({
  server,
  newUser,
  deviceOf,
}) => {
  const users = [
    await newUser('Ann'),
    await newUser('Zoë', { lastName: 'Marsh' }),
    await newUser('Cy'),
  ];
  const bot = await server('addUser', {
    firstName: 'Zoo bot',
    botCommands: [],
  });
  await server('makeContacts', [...users.map(user => user.id), bot]);
  const ann = await deviceOf(users[0]);
  await ann.button('New chat').click();
  await ann.button('New secret chat').click();
  await expect(ann.button(/^(Cy|Zo)/)).toHaveText([/Cy/, /Zoë Marsh/]);
  await ann.field('Search').last().fill('  ZOE ');
  await expect(ann.button('Cy')).toBeHidden();
  await ann.button('Zoë Marsh').click();
  await expect(
    ann.page.getByText(/^Waiting for Zoë Marsh to come online/),
  ).toBeVisible();
  await expect(ann.field('Message')).toBeHidden();

  const zoe = await deviceOf(users[1]);
  await ann.field('Message').fill('hello');
  await secretRow(zoe).click();
  const keys = [];
  for (const device of [ann, zoe]) {
    await device.page.getByRole('heading', { name: /^(Ann|Zoë)/ }).click();
    await device.button('Encryption key').click();
    keys.push([
      await device.mark('Picture of the key').innerHTML(),
      await device.page.getByText(/^([0-9a-f]{2}\s?){32}$/).textContent(),
    ]);
    await device.button('Back').click();
  }
  expect(keys[0]).toEqual(keys[1]);

  await ann.button('Back').click();
  await zoe.button('End chat').click();
  await zoe.confirm('End chat');
  await expect(ann.text('This secret chat has ended.')).toBeVisible();
  await expect(ann.field('Message')).toHaveValue('hello');
  await ann.button('Start another').click();
  await expect(ann.field('Message')).toHaveValue('');
  await ann.button('Back').click();
  await expect(secretRow(ann)).toHaveCount(2);
  await ann.choose('Delete', /Ended$/);
  await ann.confirm('Delete for me');
  await expect(secretRow(ann)).toHaveText([/No messages/]);
});
