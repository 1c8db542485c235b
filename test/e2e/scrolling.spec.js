import { expect, test } from './fixtures';

const texts = Array.from(
  { length: 400 },
  (_, index) => `${index + 1}:${' word'.repeat((index * 7) % 23)}`,
);

/**
 * Scrolls by `step` until the message numbered `goal` is on screen. Returns the
 * farthest that a row moved by itself, and the most rows ever mounted.
 */
const scrollTo = (page, goal, step) =>
  page.getByTestId('history').evaluate(
    async (list, [wanted, distance]) => {
      const rows = () => [...list.querySelectorAll('[role=button]')];
      const top = row => row.getBoundingClientRect().top;
      const onScreen = () =>
        rows().filter(row => top(row) > 58 && top(row) < 770);
      let [drift, mostRows] = [0, 0];
      while (
        !onScreen().some(row => row.textContent.startsWith(`${wanted}:`))
      ) {
        list.scrollTop += distance;
        const [row] = onScreen();
        const start = top(row);
        for (let frame = 0; frame < 4; frame++) {
          await new Promise(requestAnimationFrame);
          drift = Math.max(drift, Math.abs(top(row) - start));
        }
        mostRows = Math.max(mostRows, rows().length);
      }
      return { drift, mostRows };
    },
    [goal, step],
  );

test('R11: paging both ways never moves the row being read, and mounts at most 200', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen(texts);
  for (const [goal, step] of [
    [1, 500],
    [400, -500],
  ]) {
    const { drift, mostRows } = await scrollTo(device.page, goal, step);
    expect(drift).toBeLessThanOrEqual(1);
    expect(mostRows).toBe(200);
  }
});

test('an arrival does not move or count as read by someone reading back', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen(texts);
  await scrollTo(device.page, 370, 300);
  const reading = device.button(/^370:/);
  const { y } = await reading.boundingBox();
  await benWrites('news');
  await expect(device.button('news')).toBeAttached();
  await device.page.waitForTimeout(700);
  expect((await reading.boundingBox()).y).toBe(y);
  await device.button('Back').click();
  await expect(device.mark('1 unread')).toBeVisible();
});

test('R8: from far back, the button and sending both lead to the latest message', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen(texts);
  await scrollTo(device.page, 150, 600);
  await benWrites('news');
  await device.button('Go to latest').click();
  await expect(device.button('news')).toBeInViewport();
  await expect(device.button('Go to latest')).toBeHidden();

  await scrollTo(device.page, 150, 600);
  await device.send('back again');
  await expect(device.button('back again')).toBeInViewport();
  await expect(device.button(/^400:/)).toBeInViewport();
});

test('the chat list and the forward picker load more as they are scrolled', async ({
  device,
  server,
  newUser,
}) => {
  const ann = await newUser('Ann');
  for (let number = 1; number <= 110; number++) {
    const { id } = await newUser(`Friend ${number}.`);
    await server('addChat', {
      kind: 'private',
      members: [ann.id, id],
      messages: [{ from: id, text: 'hi', date: 1_700_000_000 - number }],
    });
  }
  await device.signIn(ann);
  await device.text('Friend 1.').hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 1500);
    await expect(device.text('Friend 110.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await device.openChat('Friend 110');
  await device.choose('Forward', 'hi');
  await device.checkbox(/^Friend 1\./).hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 1500);
    await expect(device.checkbox(/^Friend 110/)).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});

test('a visit to the chat’s info keeps the place, and what arrives meanwhile stays unread', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen(texts);
  await scrollTo(device.page, 370, 300);
  const reading = device.button(/^370:/);
  const { y } = await reading.boundingBox();
  await device.button(/^Ben/).click();
  for (const text of texts.slice(0, 20)) await benWrites(`news ${text}`);
  await expect(device.page.getByText(/^news 20:/)).toHaveCount(2);
  await device.button('Back').click();
  await device.page.waitForTimeout(700);
  expect(
    Math.abs((await reading.boundingBox()).y - y),
    'less than a row',
  ).toBeLessThan(130);
  await expect(device.mark('20 unread')).toBeVisible();
});
