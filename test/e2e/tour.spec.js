import { readFileSync } from 'node:fs';
import { ANSWERS } from '../aiStandIn/answers';
import { picture } from '../support/sampleFiles';
import { REED, payloadOf } from '../support/themes';
import { expect, test } from './assistantFixtures';

const ROUTES = ['RootStack', 'SignedInStack', 'Tabs'].flatMap(navigator =>
  readFileSync(`src/navigation/${navigator}.tsx`, 'utf8').match(
    /(?<=component=\{)\w+(?=Screen)/g,
  ),
);

test('a tour of every screen reaches nothing but the preview’s own server', async ({
  device,
  openAssistedChat,
  server,
  request,
  baseURL,
}) => {
  const { page } = device;
  const addresses = [];
  page.context().on('request', sent => addresses.push(sent.url()));
  page.on('websocket', socket => addresses.push(socket.url()));
  await device.set({ permissions: { notifications: 'granted' } });
  await page.reload();

  const { ann, ben, chatId } = await openAssistedChat(['Ciao']);
  const url = 'https://tracker.example/pixel.png';
  await server('post', chatId, {
    from: ben.id,
    text: `<img src="${url}">`,
    page: { url, title: 'A preview' },
  });
  await expect(device.text('A preview')).toBeVisible();
  const bytes = (await picture(80, 40).jpeg().toBuffer()).toString('base64');
  await server('post', chatId, {
    from: ben.id,
    file: await server('addFile', { kind: 'photo', bytes }),
  });
  const clubId = await server('addChat', {
    kind: 'group',
    title: 'Club',
    members: [ben.id, ann.id],
  });
  const inviteHash = `tour${ann.id}`;
  await server('addChat', {
    kind: 'group',
    title: 'Others',
    inviteHash,
    members: [ben.id],
  });
  await server('post', clubId, { from: ann.id, text: 'Hello' });
  await device.send('🌞');
  await page.locator('canvas').waitFor();
  await device.send(`look at ${url}`);
  await device.choose('Translate', 'Ciao');
  await expect(device.text(ANSWERS.translate.en)).toBeVisible();
  await device.closeSheet();
  await device.choose('Forward', 'Ciao');
  await expect(device.checkbox('Saved Messages')).toBeVisible();
  await device.closeSheet();
  await device.button('Search this chat').click();
  await device.field('Search').fill('ciao');
  await expect(device.text('1/1')).toBeVisible();
  await request.post('/dev/notifications', {
    data: { phone: ann.phone, secret: true },
    failOnStatusCode: true,
  });

  const search = text => () => page.getByRole('textbox').fill(text);
  const tab = name => () => device.tab(name).click();
  const tour = [
    ['Chat', ['Close search'], 'Ben'],
    ['Viewer', ['Photo'], 'Ben'],
    ['ChatInfo', ['Back', /^Ben/], 'Chat info'],
    ['ChatList', ['Archive', 'Back', 'Back'], 'Linnet'],
    ['Archive', [/^Archive/], 'Archive'],
    [
      'SecretKey',
      ['Back', /^Secret chat/, /^Jonas/, 'Encryption key'],
      'Encryption key',
    ],
    ['NewChat', ['Back', 'Back', 'Back', 'New chat'], 'New chat'],
    ['NewSecretChat', ['New secret chat'], 'New secret chat'],
    ['NewGroup', ['Back', 'New group'], 'New group'],
    ['NewPoll', ['Back', 'Back', /^Club/, 'Attach', 'Poll'], 'New poll'],
    [
      'FindFriends',
      ['Back', 'Back', tab('Find friends'), 'Allow', 'Continue'],
      'Find friends',
    ],
    ['Search', [tab('All'), 'Search', search('estuary')], 'Public results'],
    ['Invite', [search(`t.me/+${inviteHash}`), 'Open this link'], 'Invitation'],
    [
      'ThemeImport',
      ['Back', search(`linnet://theme/${payloadOf(REED)}`), 'Open this link'],
      'Import theme',
    ],
    ['Settings', ['Back', 'Back', 'Settings'], 'Settings'],
    ['Themes', ['Themes'], 'Themes'],
    ['ThemeEditor', ['New theme', 'Pick Text', 'Done'], 'New theme'],
    ['About', ['Back', 'Back', 'About'], 'About'],
    ['Licence', ['Boost Software License 1.0'], 'BSL-1.0'],
    ['Notifications', ['Back', 'Back', 'Notifications'], 'Notifications'],
    ['AiSettings', ['Back', 'AI assistant'], 'AI assistant'],
    ['Storage', ['Back', 'Storage'], 'Storage'],
    ['Privacy', ['Back', 'Privacy note'], 'Linnet collects nothing'],
  ];
  for (const [, taps, name] of tour) {
    for (const tap of taps)
      await (typeof tap === 'function' ? tap() : device.button(tap).click());
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
  for (const tap of ['Back', 'Sign out']) await device.button(tap).click();
  await device.confirm('Sign out');
  await expect(device.field('Phone number')).toBeVisible();

  expect(tour.map(([route]) => route).sort()).toEqual(ROUTES.sort());
  expect(addresses).toEqual(
    expect.arrayContaining(
      ['/bridge/tdlib', '/dev/ai/', '.ttf', '.wasm'].map(part =>
        expect.stringContaining(part),
      ),
    ),
  );
  const hosts = new Set(addresses.map(address => new URL(address).host));
  expect([...hosts]).toEqual([new URL(baseURL).host]);
});
