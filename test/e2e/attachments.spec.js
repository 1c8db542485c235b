import { randomBytes } from 'node:crypto';
import {
  UPRIGHT,
  inspectPhoto,
  picture,
  recording,
  turnedPhoto,
} from '../support/sampleFiles';
import { expect, test } from './fixtures';
import { attach, exported } from './mediaHelpers';

async function pinchOpen(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 420 })),
    });
  await touch('touchStart', 175, 215);
  for (let apart = 30; apart <= 150; apart += 20)
    await touch('touchMove', 195 - apart, 195 + apart);
  await touch('touchEnd');
}

test('a photo and a video go as an album; the viewer zooms, plays, saves and closes with its message', async ({
  meet,
}) => {
  const { ann, ben } = await meet();
  const video = recording('flight.mp4');
  await attach(ann, 'Photo or video', [
    { name: 'turned.jpg', buffer: await turnedPhoto() },
    { name: 'mistake.jpg', buffer: await picture(20, 20).jpeg().toBuffer() },
    { name: 'geese.mp4', buffer: video },
  ]);
  await ann.button('Remove mistake.jpg').click();
  await ann.send('x'.repeat(1025));
  await expect(ann.alert).toHaveText('Too long by 1 character.');
  await ann.send('From the hide');
  await expect(ben.text('From the hide')).toBeVisible();
  await expect(ann.field('Message')).toBeEmpty();

  await ben.button('Video').click();
  const player = ben.page.locator('video[controls]');
  await expect
    .poll(() => player.evaluate(each => each.currentTime))
    .toBeGreaterThan(0);
  expect((await exported(ben, 'Share')).equals(video)).toBe(true);
  await ben.button('Back').click();

  await ben.button('Photo').click();
  await ben.button('Save').click();
  await ben.button('Don’t allow').click();
  await ben.button('Open Settings').click();
  await ben.button('Allow').click();
  expect(await inspectPhoto(await exported(ben, 'Save'))).toEqual(UPRIGHT);
  await pinchOpen(ben.page);
  await expect
    .poll(async () => (await ben.mark('Photo').boundingBox()).width)
    .toBeGreaterThan(1.2 * ben.page.viewportSize().width);

  await ann.choose('Delete', 'Photo');
  await ann.confirm('Delete for everyone');
  await expect(ben.field('Message')).toBeVisible();
  await expect(ben.button('Photo')).toBeHidden();
});

test('a document shows its progress, is cancelled and retried both ways, and opens unchanged', async ({
  meet,
  server,
}) => {
  const { ann, ben } = await meet();
  const file = { name: 'survey 100%.pdf', buffer: randomBytes(8e6) };
  const refuse = ({ phone }, method, text) =>
    server('refuseNext', { phone, method, code: 400, text });
  await attach(ann, 'File', [{ name: 'empty.txt', buffer: Buffer.of() }, file]);
  await expect(
    ann.text('“empty.txt” is empty, so it can’t be sent.'),
  ).toBeVisible();
  await server('setLatency', 300);
  await ann.button('Send').click();
  await expect(ann.text(/^[1-9].* of 8 MB/)).toBeVisible();
  await ann.button('Cancel upload').click();
  await expect(ann.text(file.name)).toBeHidden();

  await server('setLatency', 0);
  await refuse(ann, 'messages.sendMedia', 'FILE_TOO_LARGE');
  await attach(ann, 'File', [file]);
  await ann.button('Send').click();
  await expect(ann.alert).toContainText('FILE_TOO_LARGE');
  await ann.button('Retry').click();

  await refuse(ben, 'upload.getFile', 'LIMIT_INVALID');
  await ben.button('Download').click();
  await expect(ben.text(/^Download failed/)).toBeVisible();
  await server('setLatency', 300);
  await ben.button('Retry download').click();
  await expect(ben.text(/^[1-9].* of 8 MB/)).toBeVisible();
  await ben.button('Cancel download').click();
  await server('setLatency', 0);
  await ben.button('Download').click();
  await expect(ben.button(/download$/i)).toBeHidden();
  expect((await exported(ben, /^survey/)).equals(file.buffer)).toBe(true);

  await ben.tap('Back', 'Settings', 'Storage');
  await expect(ben.text('8 MB')).toBeVisible();
  await ben.button('Clear cache').click();
  await ben.confirm('Clear cache');
  await expect(ben.text('0 B')).toBeVisible();
  await ben.tap('Back', 'Back', /^Ann/);
  await expect(ben.button('Download')).toBeVisible();
});

test('a picture is blurred until it loads, and then moves nothing', async ({
  device,
  openChatWithBen,
  server,
  request,
}) => {
  const { page } = device;
  const { ben, chatId } = await openChatWithBen();
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/bridge/files/**', route =>
    held.then(() => route.continue()),
  );
  const bytes = (await picture(1600, 900).jpeg().toBuffer()).toString('base64');
  await server('post', chatId, {
    from: ben.id,
    file: await server('addFile', { kind: 'photo', bytes }),
  });

  const images = device.button('Photo').locator('img');
  const widths = () =>
    images.evaluateAll(all =>
      all.map(each => each.naturalWidth).filter(Boolean),
    );
  await expect.poll(widths).toEqual([40]);
  const before = await device.text('hi').boundingBox();
  release();
  await expect.poll(widths).toEqual([40, 800]);
  expect(await device.text('hi').boundingBox()).toEqual(before);

  const [, origin, path] = /(.*files\/[^/]+)(.*)/.exec(
    await images.last().getAttribute('src'),
  );
  const statusOf = async asked => (await request.get(origin + asked)).status();
  const outside = path.replace(/\/photos\/.*/, '%2F..%2F..%2Ftdlib.log');
  expect(await Promise.all([path, outside, __filename].map(statusOf))).toEqual([
    200, 404, 404,
  ]);
});

test('the demo’s avatars, GIF, round video and music show and play', async ({
  deviceOf,
}) => {
  const device = await deviceOf({ phone: '+12025550105' });
  const { page } = device;
  await expect(device.button(/^Sightings/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    160,
  );
  await device.openChat('Sightings');
  await device.field('Audio').locator(device.button('Play')).click();
  await expect(device.text(/^0:0[1-7] \/ 0:08/)).toBeVisible();
  for (const name of ['GIF', 'Video message']) {
    await device.button(name).scrollIntoViewIfNeeded();
    await expect
      .poll(() =>
        device
          .button(name)
          .locator('video')
          .evaluate(each => each.muted && each.currentTime),
      )
      .toBeGreaterThan(0);
  }
  await device.button('Go to latest').click();
  await expect(page.locator('video')).toHaveCount(0);
});
