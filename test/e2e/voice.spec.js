import { expect, test } from './fixtures';
import { holdMicrophone } from './mediaHelpers';

const GRANTED = { permissions: { microphone: 'granted' } };
const microphoneOf = device => device.mark('Microphone in use');

test('acceptance 10: holding for 3 s, sliding past the threshold and releasing sends nothing', async ({
  device,
  openChatWithBen,
  server,
}) => {
  const { ann, ben, chatId } = await openChatWithBen();
  await device.set(GRANTED);
  const slide = await holdMicrophone(device);
  await expect(microphoneOf(device)).toBeVisible();
  await expect(device.page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await slide(0.43);
  await expect(device.text('Release to cancel')).toBeVisible();
  await device.page.mouse.up();
  await expect(microphoneOf(device)).toBeHidden();

  await device.send('after');
  await expect
    .poll(() => server('texts', chatId, ben.id))
    .toEqual(['hi', 'after']);
  expect(await server('countCalls', ann.phone, 'upload.saveFilePart')).toBe(0);
  await expect(device.button('Play')).toBeHidden();
});

test('releasing short of the threshold sends a reply that the other account plays', async ({
  meet,
}) => {
  const { ann, ben } = await meet();
  await ann.set(GRANTED);
  await ann.choose('Reply', 'hi');
  const slide = await holdMicrophone(ann);
  await expect(ann.page.getByRole('timer')).toHaveText(/0:0[4-9]/);
  await slide(0.37);
  await ann.page.mouse.up();
  await expect(ann.mark('Not listened to')).toBeVisible();
  await expect(ann.button('Cancel reply')).toBeHidden();
  await expect(microphoneOf(ann)).toBeHidden();

  await expect(ben.link(/hi$/)).toBeVisible();
  await ben.button('Play').click();
  await expect(ben.text(/^0:0[1-9] \/ 0:0[4-9]$/)).toBeVisible();
  await expect(ann.mark('Not listened to')).toBeHidden();
  await ben.button('Pause').click();
  await ben.field('Position').click({ position: { x: 2, y: 14 } });
  await expect(ben.text(/^0:00 \//)).toBeVisible();
  await ben.button('Play').click();
  await expect(ben.text(/^0:0[4-9]$/)).toBeVisible();
});

test('the permission question leaves nothing recording, a tap is too short, and a refusal is explained', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen();
  await holdMicrophone(device);
  await device.button('Allow').waitFor();
  await device.page.mouse.up();
  await device.button('Allow').click();
  await expect(device.text('Now hold the microphone to record')).toBeVisible();
  await expect(microphoneOf(device)).toBeHidden();

  await device.button('Record voice note').click();
  await expect(device.text(/^Too short/)).toBeVisible();
  await expect(microphoneOf(device)).toBeHidden();

  await device.set({ permissions: { microphone: 'denied' } });
  await holdMicrophone(device);
  await expect(device.text('Linnet can’t use the microphone')).toBeVisible();
  await device.page.mouse.up();
  await device.button('Open Settings').click();
  await device.button('Allow').click();

  // A screen reader clicks without a pointer.
  await device.page.waitForTimeout(500);
  await device.button('Record voice note').dispatchEvent('click');
  await expect(device.page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await device.button('Send').click();
  await expect(device.button('Play')).toBeVisible();
});
