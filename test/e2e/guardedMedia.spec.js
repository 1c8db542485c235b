import { randomBytes } from 'node:crypto';
import { picture } from '../support/sampleFiles';
import { expect, test } from './fixtures';

const VIEW_ONCE = 2 ** 31 - 1;
const encoded = async format =>
  (await picture(400, 300).toFormat(format).toBuffer()).toString('base64');
const noise = size => randomBytes(size).toString('base64');
const addPhoto = async (server, traits) =>
  server('addFile', { kind: 'photo', bytes: await encoded('jpeg'), ...traits });

test('a spoiler and a view-once photo are fetched only by the viewer, and the second is then gone', async ({
  device,
  openChatWithBen,
  server,
}) => {
  const { ann, ben, chatId } = await openChatWithBen();
  for (const traits of [{ spoiler: true }, { ttlSeconds: VIEW_ONCE }])
    await server('post', chatId, {
      from: ben.id,
      file: await addPhoto(server, traits),
    });
  await device.text('Tap to view').waitFor();
  await device.page.waitForTimeout(1000);
  expect(await server('countCalls', ann.phone, 'upload.getFile')).toBe(0);

  await device.text('Spoiler').click();
  await expect(device.button('Save')).toBeVisible();
  await device.button('Back').click();
  await device.text('Tap to view').click();
  await expect(device.mark('Photo').first()).toBeVisible();
  await expect(device.button(/^(Save|Share)$/)).toHaveCount(0);
  await device.button('Back').click();
  await expect(
    device.text('Ben sent something that has expired'),
  ).toBeVisible();
});

test('a protected group’s photo can be seen, but not saved or shared', async ({
  meet,
  server,
}) => {
  const messages = ['hi', { file: await addPhoto(server) }];
  const { ann } = await meet({
    kind: 'supergroup',
    isProtected: true,
    messages,
  });
  await ann.button('Photo').locator('img[src^=http]').waitFor();
  await ann.hold('Photo');
  await expect(ann.button('Reply')).toBeVisible();
  await expect(ann.button('Share')).toBeHidden();
  await ann.closeSheet();
  await ann.button('Photo').click();
  await expect(ann.mark('Photo').first()).toBeVisible();
  await expect(ann.button(/^(Save|Share)$/)).toHaveCount(0);
});

test('bad stickers become their emoji, a video one its thumbnail, and a bad note says so', async ({
  device,
  openChatWithBen,
  server,
}) => {
  const thumbnail = await encoded('webp');
  const stickers = [
    ['🥚', 'application/x-tgsticker', 500],
    ['🦚', 'application/x-tgsticker', 70_000],
    ['🦆', 'image/webp', 500],
    ['🦉', 'video/webm', 500],
  ].map(([emoji, mimeType, size]) => ({
    emoji,
    mimeType,
    thumbnail,
    bytes: noise(size),
  }));
  const files = await server('addStickerSet', { title: 'Oddities', stickers });
  files.push(
    await server('addFile', {
      kind: 'voice',
      mimeType: 'audio/ogg',
      duration: 2,
      bytes: noise(500),
    }),
  );
  const { ben, chatId } = await openChatWithBen();
  for (const file of files)
    await server('post', chatId, { from: ben.id, file });

  await device.button('Play').click();
  await expect(
    device.text('This can’t be played on this device.'),
  ).toBeVisible();
  await expect(device.button('🦉 sticker').locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await device.button('🥚 sticker').scrollIntoViewIfNeeded();
  // An emoji also stands in while a good sticker loads.
  await device.page.waitForTimeout(1500);
  for (const emoji of ['🥚', '🦚', '🦆'])
    await expect(device.button(`${emoji} sticker`)).toHaveText(emoji);
});
