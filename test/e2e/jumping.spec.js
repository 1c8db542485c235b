import { range } from '../support/factories';
import { expect, test } from './fixtures';

const mixedHeights = count =>
  range(1, count).map(
    number =>
      `${number}:${' word'.repeat((number * 7) % 23)}${'\nline'.repeat(number % 11 ? 0 : 9)}`,
  );

const CURRENT = 'rgb(245, 158, 11)';
const OTHER = 'rgb(252, 211, 77)';

/** Follows the next flash, frame by frame. */
const watchFlash = page =>
  page.evaluate(async () => {
    const flash = () => document.querySelector('[data-testid=flash]');
    while (!flash()) await new Promise(requestAnimationFrame);
    const { textContent } = flash().parentElement;
    const middles = [];
    while (flash()) {
      const { top, bottom } = flash().getBoundingClientRect();
      middles.push(Math.round((top + bottom) / 2));
      await new Promise(requestAnimationFrame);
    }
    return { textContent, middles };
  });

test('acceptance 8: the arrows move the counter and the highlight', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen([
    'Tea at four?',
    'no',
    'green tea',
    'maybe',
    'TEA it is',
  ]);
  await device.button('Search this chat').click();
  await device.field('Search').fill(' tea ');
  const expectCurrent = async (counter, word) => {
    await expect(device.text(counter)).toBeVisible();
    for (const each of ['TEA', 'tea', 'Tea'])
      await expect(device.text(each)).toHaveCSS(
        'background-color',
        each === word ? CURRENT : OTHER,
      );
  };
  await expectCurrent('1/3', 'TEA');
  await device.button('Older result').click();
  await expectCurrent('2/3', 'tea');
  await device.button('Older result').click();
  await expectCurrent('3/3', 'Tea');
  await expect(device.button('Older result')).toBeDisabled();
  await device.button('Newer result').click();
  await expectCurrent('2/3', 'tea');

  await device.field('Search').fill('coffee');
  await expect(device.text(/^No messages match/)).toBeVisible();
  await device.field('Search').fill('green');
  await expect(device.text('green')).toBeVisible();
  await device.button('Close search').click();
  await expect(device.text('green')).toHaveCount(0);
});

test('search goes on past its first page and the loaded history', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen(
    mixedHeights(1600).map((text, index) =>
      index % 30 ? text : `${text} heron`,
    ),
  );
  await device.button('Search this chat').click();
  await device.field('Search').fill('heron');
  for (let place = 1; place < 54; place++) {
    await expect(device.text(`${place}/54`)).toBeVisible();
    await device.button('Older result').click();
  }
  await expect(device.text('54/54')).toBeVisible();
  await expect(device.bubble(/^1:/)).toBeInViewport();
  await device.button('Back to where you were').click();
  await expect(device.bubble(/^1600:/)).toBeInViewport();
});

for (const kind of ['private', 'supergroup']) {
  test(`acceptance 9: in a ${kind} chat a quote leads 5,000 messages back, and back again`, async ({
    meet,
  }) => {
    const { ann, ben } = await meet({
      kind,
      messages: [...mixedHeights(5199), { text: 'about that', answers: 199 }],
    });
    await expect(ann.link(/^Ben 200:/)).toBeVisible();
    await expect(ann.bubble(/^200:/)).toHaveCount(0);
    const watching = watchFlash(ann.page);
    await ann.link(/^Ben 200:/).click();
    const { textContent, middles } = await watching;
    expect(textContent).toMatch(/^200:/);
    expect(new Set(middles).size, 'places on the way').toBeGreaterThan(1);
    expect(
      Math.abs(middles.at(-1) - 417),
      'distance from the middle',
    ).toBeLessThan(5);

    await ben.send('meanwhile');
    await expect(ann.mark('1 unread')).toBeVisible();
    await expect(ann.bubble(/^200:/)).toBeInViewport();
    await ann.button('Back to where you were').click();
    await expect(ann.bubble(/about that$/)).toBeInViewport();
    await expect(ann.button('Back to where you were')).toBeHidden();
  });
}

for (const [kind, unread] of [
  ['private', 300],
  ['supergroup', 300],
  ['group', 400],
  ['channel', 400],
]) {
  test(`a ${kind} chat opens at the first of ${unread} unread, and reads only what is seen`, async ({
    device,
    server,
    newUser,
  }) => {
    const [ann, ben] = [await newUser('Ann'), await newUser('Club')];
    await server('addChat', {
      kind,
      title: 'Club',
      members: [ben.id, ann.id],
      messages: mixedHeights(400).map(text => ({ from: ben.id, text })),
      unread: { [ann.id]: unread },
    });
    await device.signIn(ann);
    await device.openChat('Club');
    const first = device.button(new RegExp(`^${401 - unread}:`));
    await expect(device.text('Unread messages')).toBeInViewport();
    await expect(
      device.text('Unread messages').locator('..').locator(first),
    ).toBeInViewport();
    const count = async () =>
      Number(await device.mark(/unread$/).textContent());
    await expect.poll(count).toBeLessThan(unread);
    expect((await first.boundingBox()).y).toBeLessThan(260);
    expect(await count()).toBeGreaterThan(unread - 12);

    await device.button('Go to latest').click();
    await expect(device.bubble(/^400:/)).toBeInViewport();
    await device.page.waitForTimeout(600);
    await device.button('Back').click();
    await expect(device.button(/^Club/)).toBeVisible();
    await expect(device.mark(/unread$/)).toBeHidden();
  });
}

test('what arrives while the device is locked starts at a divider, and stays unread below the screen', async ({
  device,
  openChatWithBen,
}) => {
  const { benWrites } = await openChatWithBen();
  await device.page.waitForTimeout(300);
  await device.set({ locked: true });
  for (const text of mixedHeights(40)) await benWrites(text);
  await expect(device.bubble(/^40:/)).toBeAttached();
  await device.set({ locked: false });
  await expect(device.text('Unread messages')).toBeInViewport();
  await expect(device.bubble(/^1:/)).toBeInViewport();
  await expect(device.mark(/^3\d unread$/)).toBeVisible();
});

for (const kind of ['private', 'group', 'supergroup', 'channel']) {
  test(`in a ${kind} chat the pinned bar steps through the pins, which come and go on both devices`, async ({
    meet,
  }) => {
    const { ann, ben } = await meet({
      kind,
      messages: [
        { text: 'the rules', isPinned: true },
        ...mixedHeights(300),
        'the plan',
      ],
    });
    await expect(ben.button('Pinned message the rules')).toBeVisible();
    await ann.choose('Pin', 'the plan');
    await ann.button(/^Pin (for both|and notify)/).click();
    await expect(ben.link(/pinned a message$/)).toBeVisible();
    await ben.button('Pinned message 1 of 2 the plan').click();
    await expect(ben.flashing).toContainText('the plan');
    await ben.button('Pinned message 2 of 2 the rules').click();
    await expect(ben.button('the rules')).toBeInViewport();

    await ann.button('Unpin this message').click();
    await ann.button('Unpin').click();
    for (const each of [ann, ben])
      await expect(each.button('Pinned message the rules')).toBeVisible();
  });
}

test('offline, unread messages that are not on the device stay unread, and a jump can be called off', async ({
  device,
  server,
  newUser,
}) => {
  const [ann, ben] = [await newUser('Ann'), await newUser('Ben')];
  await server('addChat', {
    kind: 'private',
    members: [ann.id, ben.id],
    messages: mixedHeights(900).map((text, index) => ({
      from: ben.id,
      text,
      answers: index === 600 ? 0 : undefined,
    })),
    unread: { [ann.id]: 300 },
  });
  await device.signIn(ann);
  await device.mark('300 unread').waitFor();
  await device.set({ online: false });
  await device.text('Connecting…').waitFor();
  await device.openChat('Ben');
  await expect(device.field('Loading')).toBeVisible();
  await expect(device.mark('300 unread')).toBeVisible();
  await device.set({ online: true });
  await expect(device.text('Unread messages')).toBeInViewport();

  await device.link(/^Ben 1:/).waitFor();
  await server('setLatency', 2500);
  await device.link(/^Ben 1:/).click();
  await device.button('Stop loading that message').click();
  await device.page.waitForTimeout(3000);
  await expect(device.text('Unread messages')).toBeInViewport();
});
