import { ANSWERS } from '../aiStandIn/answers';
import { expect, test } from './assistantFixtures';

const MESSAGE = 'Are you coming on Sunday?';
const AI_WORDS = /Translate|Summarise|Draft reply|assistant/;

test('acceptance 5: without a key there is no AI item and no call', async ({
  device,
  ai,
  openChatWithBen,
}) => {
  const calls = [];
  device.page.on(
    'request',
    call =>
      ['xhr', 'fetch'].includes(call.resourceType()) &&
      !call.url().includes('/bridge/folder') &&
      calls.push(call.url()),
  );
  async function expectPlainMenu() {
    await device.hold(MESSAGE);
    await expect(device.button('Copy')).toBeVisible();
    await expect(device.text(AI_WORDS)).toHaveCount(0);
    await device.closeSheet();
  }
  await openChatWithBen([MESSAGE]);
  await expectPlainMenu();

  await device.button('Back').click();
  await ai.saveKey();
  for (const name of [
    'Settings',
    'AI assistant',
    'Remove key',
    'Remove key',
    'Back',
    'Back',
  ])
    await device.button(name).last().click();
  await device.openChat('Ben');
  await expectPlainMenu();
  expect([calls, await ai.requests()]).toEqual([[], []]);
  expect(
    JSON.stringify(await device.page.context().storageState()),
  ).not.toContain(ai.key);
});

test('acceptance 6: Translate → Italian shows Italian and the disclaimer', async ({
  device,
  ai,
  openAssistedChat,
}) => {
  await openAssistedChat([MESSAGE]);
  await device.page.reload();
  await device.openChat('Ben');
  await device.choose('Translate', MESSAGE);
  await expect(device.text(ANSWERS.translate.en)).toBeVisible();
  await expect(device.button('Retry')).toBeVisible();
  await device.pick('Italian');
  await expect(device.text(ANSWERS.translate.it)).toBeInViewport();
  await expect(device.text('AI output may be inaccurate.')).toBeInViewport();

  await device.button('Copy').click();
  expect(await device.page.evaluate('navigator.clipboard.readText()')).toBe(
    ANSWERS.translate.it,
  );
  await device.closeSheet();
  await device.choose('Translate', MESSAGE);
  await expect(device.text(ANSWERS.translate.en)).toBeVisible();
  expect(await ai.requests()).toHaveLength(2);
  expect(
    JSON.stringify(await device.page.context().storageState()),
  ).not.toMatch(/traduzione|Sunday/);
});

test('acceptance 7: an invalid key is rejected, and can be replaced from there', async ({
  device,
  ai,
  openAssistedChat,
}) => {
  await openAssistedChat([MESSAGE], {
    typed: 'sk-not-a-key',
    provider: 'OpenAI',
  });
  await device.choose('Summarise', MESSAGE);
  await expect(device.alert).toHaveText('Key rejected – check Settings');

  await device.button('Open Settings').click();
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
  await device.field('API key').fill(ai.key);
  await device.button(/^Model/).click();
  await device.pick('gpt-sample-mini');
  await device.button('Test key').click();
  await expect(
    device.text('The key works with gpt-sample-mini.'),
  ).toBeVisible();
  await device.tap('Save', 'Agree and save', 'Back');
  await device.choose('Summarise', MESSAGE);
  await expect(device.text(ANSWERS.summarise.en)).toBeVisible();
});

test('a draft joins what was typed, as a reply, and waits to be sent', async ({
  device,
  deviceOf,
  server,
  openAssistedChat,
}) => {
  const { chatId, ben } = await openAssistedChat([MESSAGE, 'Bring a coat']);
  await device.field('Message').fill('Hi Ben');
  await device.choose('Draft reply', MESSAGE);
  await device.button('Insert into composer').dblclick();
  await device.button('Back').click();
  await expect(device.button(/Draft: Hi Ben/)).toBeVisible();
  await device.openChat('Ben');
  await expect(device.field('Message')).toHaveValue(
    `Hi Ben\n${ANSWERS.draft.en}`,
  );
  expect(await server('texts', chatId, ben.id)).toHaveLength(2);

  await device.button('Send').click();
  await expect(device.button('Cancel reply')).toBeHidden();
  const bens = await deviceOf(ben);
  await bens.openChat('Ann');
  await expect(
    bens.bubble(`Ben${MESSAGE}Hi Ben ${ANSWERS.draft.en}`),
  ).toBeVisible();
});

test('each failure has its own words, and Retry gets past it', async ({
  device,
  ai,
  openAssistedChat,
}) => {
  await openAssistedChat([MESSAGE]);
  await ai.next({ fault: 'stalled' });
  await device.choose('Translate', MESSAGE);
  await expect(device.text('This is a sample')).toBeVisible();
  await device.button('Stop').click();
  await expect.poll(ai.requests).toMatchObject([{ wasCancelled: true }]);

  for (const [fault, words, keptTexts] of [
    ['busy', 'Busy, try again', 0],
    ['noCredit', 'No credit left', 0],
    ['region', 'Not available in your region or account', 0],
    ['retiredModel', 'This model is retired or unknown', 0],
    ['refused', 'The model declined this message', 0],
    ['empty', 'The answer was empty', 0],
    ['cutShort', 'The answer was cut short', 1],
    ['dropped', 'The answer broke off', 1],
    ['malformed', 'The answer couldn’t be read', 1],
    ['endless', 'The answer wouldn’t end', 1],
  ]) {
    await ai.next({ fault });
    await device.button('Retry').click();
    await expect(device.text(words)).toBeInViewport();
    await expect(device.text(/^This is/)).toHaveCount(keptTexts);
  }
  await device.button('Retry').click();
  await expect(device.text(ANSWERS.translate.en)).toBeInViewport();
});

test('offline, the actions are disabled and say why', async ({
  device,
  openAssistedChat,
}) => {
  await openAssistedChat([MESSAGE]);
  await device.set({ online: false });
  await device.hold(MESSAGE);
  await expect(device.text(/You’re offline/)).toBeVisible();
  for (const name of ['Translate', 'Summarise', 'Draft reply'])
    await expect(device.button(name)).toBeDisabled();
  await device.set({ online: true });
  await expect(device.button('Translate')).toBeEnabled();
});
