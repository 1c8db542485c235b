import { readFileSync } from 'node:fs';

/** Each file is `{ name, buffer, mimeType? }`. */
export async function attach(device, source, files) {
  await device.button('Attach').click();
  const chooser = device.page.waitForEvent('filechooser');
  await device.confirm(source);
  await (
    await chooser
  ).setFiles(files.map(file => ({ mimeType: '', ...file })));
  await device.button(`Remove ${files.at(-1).name}`).waitFor();
}

/** The bytes that tapping `button` hands to the system. */
export async function exported(device, button) {
  const download = device.page.waitForEvent('download');
  await device.button(button).click();
  return readFileSync(await (await download).path());
}

/** Puts a pointer down on the microphone, and returns the way to slide it left. */
export async function holdMicrophone({ page, button }) {
  await button('Record voice note').hover();
  // A press just after the button appears is taken for half of a double tap.
  await page.waitForTimeout(450);
  const { x, y, width, height } =
    await button('Record voice note').boundingBox();
  await page.mouse.down();
  return share =>
    page.mouse.move(
      x + width / 2 - share * page.viewportSize().width,
      y + height / 2,
      { steps: 10 },
    );
}
