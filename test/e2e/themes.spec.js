import { REED, payloadOf } from '../support/themes';
import { expect, test } from './fixtures';

const PRIMARY = 'rgb(20, 102, 79)';
const TYPED = {
  Primary: '14664f',
  'On primary': '#fff',
  Background: ' #EEF5EA ',
  Surface: 'fd ff fb',
  'Outgoing bubble': '#1a7055',
  'Incoming bubble': 'DDE8D5',
  Text: '121',
  Accent: '#0B5A44',
};

const storedThemes = async ({ page }) =>
  Object.entries(await page.evaluate('({ ...localStorage })'))
    .filter(([key]) => key.startsWith('v1.theme.'))
    .map(([, value]) => JSON.parse(value));

const expectPrimary = (device, name, colour = PRIMARY) =>
  expect(device.button(name)).toHaveCSS('background-color', colour);

test('acceptance 11: a saved theme’s link shows a preview on a second device, and applies the same colours', async ({
  newUser,
  deviceOf,
}) => {
  const ann = await deviceOf(await newUser('Ann'));
  await ann.tap('Settings', 'Themes', 'New theme');
  await ann.field('Name').fill(REED.name);
  for (const [label, text] of Object.entries(TYPED))
    await ann.field(label).fill(text);
  await ann.tap('Save', 'Share link');
  await expect(ann.field('Link')).toHaveValue(
    `linnet://theme/${payloadOf(REED)}`,
  );

  const ben = await deviceOf(await newUser('Ben'));
  await ben.button('New chat').waitFor();
  await ben.page.goto(await ann.field('Address in this preview').inputValue());
  await ben.field('New chat').waitFor({ state: 'attached' });
  await expect(ben.text(REED.name)).toBeVisible();
  for (const device of [ann, ben])
    await expect(
      device.text('Perfect, see you at one').locator('..'),
    ).toHaveCSS('background-color', 'rgb(26, 112, 85)');
  expect(await storedThemes(ben)).toEqual([]);

  await ben.button('Apply').click();
  await expectPrimary(ben, 'New chat');
  expect(await storedThemes(ben)).toMatchObject([REED]);
  await expect(ben.page).toHaveURL('/');
  await ben.page.reload();
  await expectPrimary(ben, 'New chat');
  await ben.tap('Settings', 'Sign out');
  await ben.confirm('Sign out');
  await expectPrimary(ben, 'Continue');
});

test('signed out, a bad link says so and a good one applies', async ({
  device,
}) => {
  for (const payload of [
    '',
    'nonsense',
    '%E0%A4%A',
    payloadOf(REED).slice(0, -9),
    'A'.repeat(5000),
  ]) {
    await device.page.goto(`/theme/${payload}`);
    await expect(device.text('Theme link invalid')).toBeVisible();
  }
  await device.page.goto(`/theme/${payloadOf(REED)}`);
  await device.button('Apply').click();
  await expectPrimary(device, 'Continue');
});

test('a link in a message recolours the open chat; copies are numbered, edited and deleted', async ({
  device,
  openChatWithBen,
}) => {
  const link = `linnet://theme/${payloadOf(REED)}`;
  await openChatWithBen([link, 'like it?']);
  await device.field('Message').fill('half a thought');
  await device.link(link).click();
  await device.button('Apply').click();
  await expect(device.button('like it?')).toHaveCSS(
    'background-color',
    'rgb(221, 232, 213)',
  );
  await expect(device.field('Message')).toHaveValue('half a thought');

  await device.tap('Back', 'Search');
  await device.field('Search').fill(` ${link}. `);
  await device.tap(
    'Open this link',
    'Save',
    'Open this link',
    'Save',
    'Back',
    'Settings',
    'Themes',
  );
  await expect(device.page.getByRole('radio')).toHaveText([
    'Light',
    'Dark',
    'Reed bed',
    'Reed bed (2)',
    'Reed bed (3)',
  ]);

  await device.tap('Edit Reed bed', 'Pick Primary');
  await expect(device.field('Hue').locator('img').first()).toHaveAttribute(
    'src',
    /Hue/,
  );
  await device.field('Hue').click({ position: { x: 110, y: 16 }, delay: 50 });
  await device.button('Done').click();
  await expect(device.field('Primary')).toHaveValue(/^#(?!14664F)[\dA-F]{6}$/);
  await device.button('Save').click();
  await expect(device.button('Apply')).not.toHaveCSS(
    'background-color',
    PRIMARY,
  );

  await device.button('Delete theme').click();
  await device.confirm('Delete theme');
  await expect(device.page.getByRole('radio')).toHaveCount(4);
  await expect(device.page.getByRole('radio', { checked: true })).toHaveText(
    'Light',
  );
});
