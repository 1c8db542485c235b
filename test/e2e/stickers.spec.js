import { expect, test } from './fixtures';

async function expectMoving(art) {
  await art.locator('canvas').waitFor();
  const looks = new Set();
  // One more than a blank canvas and a first frame.
  await expect
    .poll(async () => looks.add(String(await art.screenshot())).size)
    .toBeGreaterThan(2);
}

test('a picked sticker and a lone emoji move on the other device, and the sticker becomes recent', async ({
  meet,
}) => {
  const { ann, ben } = await meet();
  await ann.button('Stickers').click();
  await ann.tab('Dancing Birds').click();
  await ann.confirm('👋 sticker');
  await expectMoving(ben.button('👋 sticker'));
  await ann.send('🌞');
  await expectMoving(ben.button('🌞'));

  await ann.button('Stickers').click();
  await expect(ann.tab('Recent')).toHaveAttribute('aria-selected', 'true');
  await ann.page
    .getByRole('dialog')
    .locator(ann.button('👋 sticker'))
    .dblclick();
  await ann.send('once more');
  await expect(ben.text('once more')).toBeVisible();
  await expect(ben.button('👋 sticker')).toHaveCount(2);
});

test('with reduced motion, stickers and GIFs are still pictures', async ({
  newDevice,
}) => {
  const device = await newDevice({ reducedMotion: 'reduce' });
  await device.signIn({ phone: '+12025550106' });
  await device.openChat('Sightings');
  for (const name of ['🌞', 'GIF']) {
    await device.button(name).scrollIntoViewIfNeeded();
    await device.button(name).locator('img[src^=http]').waitFor();
    await device.page.waitForTimeout(1000);
    await expect(device.page.locator('canvas, video')).toHaveCount(0);
  }
});
