import { expect, test } from './fixtures';

const NO_ROOM = /^This device is out of storage/;

test('on a full disk, files are refused with the reason, and the account waits untouched', async ({
  device,
  openChatWithBen,
  server,
}) => {
  const { ben, chatId } = await openChatWithBen();
  const bytes = Buffer.alloc(3e6).toString('base64');
  const file = await server('addFile', {
    kind: 'document',
    name: 'maps.zip',
    bytes,
  });
  await server('post', chatId, { from: ben.id, file });
  await device.set({ freeBytes: 20e6, permissions: { microphone: 'granted' } });
  device.page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'notes.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('hi'),
    }),
  );
  for (const write of [
    () => device.tap('Download'),
    () => device.tap('Attach', 'File'),
    () => device.button(/record/i).click({ delay: 1300 }),
  ]) {
    await write();
    await expect(device.text(NO_ROOM)).toBeVisible();
    await expect(device.text(NO_ROOM)).toBeHidden();
  }
  await device.send('words still go');
  await expect(device.mark('Sent')).toBeVisible();

  await device.set({ freeBytes: 0 });
  await device.page.reload();
  await expect(device.text(NO_ROOM)).toBeVisible();
  await device.set({ freeBytes: 1e9 });
  await device.tap('Try again');
  await expect(device.text('words still go')).toBeVisible();
});
