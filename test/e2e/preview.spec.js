import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { expect, test } from './fixtures';

const upgrade = (url, headers) =>
  new Promise(resolve => {
    const socket = new WebSocket(url, { headers });
    socket.on('open', () => resolve(socket.close() ?? 'open'));
    socket.on('error', error => resolve(error.message));
  });

test('a foreign Host or Origin is refused, WebSockets included', async ({
  request,
  baseURL,
}) => {
  const cookie = `linnet-device=${randomUUID()}`;
  expect(
    await upgrade(`${baseURL}/bridge/tdlib`, { cookie, origin: baseURL }),
  ).toBe('open');
  for (const headers of [
    { host: 'other.example' },
    { origin: 'https://other.example' },
    { origin: 'null' },
  ]) {
    for (const path of ['/', '/dev/accounts'])
      expect((await request.get(path, { headers })).status()).toBe(403);
    for (const path of ['/', '/bridge/tdlib'])
      expect(await upgrade(baseURL + path, { cookie, ...headers })).toContain(
        '403',
      );
  }
  expect(
    await upgrade(`${baseURL}/bridge/tdlib`, { cookie: 'linnet-device=../up' }),
  ).toContain('403');
});

test('text that is not a request closes its own socket and nothing else', async ({
  request,
  baseURL,
}) => {
  const socket = new WebSocket(`${baseURL}/bridge/tdlib`, {
    headers: { cookie: `linnet-device=${randomUUID()}` },
  });
  socket.on('open', () => socket.send('not JSON'));
  await new Promise(resolve => socket.on('close', resolve));
  await expect(await request.get('/dev/code?phone=1')).toBeOK();
});

test('/dev/as runs a raw request on another device of an account', async ({
  device,
  request,
  openChatWithBen,
}) => {
  const { ann, ben } = await openChatWithBen();
  const as = async (user, data) =>
    (await request.post(`/dev/as/${user.phone}`, { data })).json();
  const input_message_content = {
    '@type': 'inputMessageText',
    text: { text: 'from a script' },
  };
  expect(
    await as(ben, {
      '@type': 'sendMessage',
      chat_id: ann.id,
      input_message_content,
    }),
  ).toMatchObject({ '@type': 'message' });
  await expect(device.button('from a script')).toBeVisible();

  await device.button('Back').click();
  await as(ann, {
    '@type': 'toggleChatIsPinned',
    chat_list: { '@type': 'chatListMain' },
    chat_id: ben.id,
    is_pinned: true,
  });
  await expect(device.mark('Pinned')).toBeVisible();
  expect(await as(ann, { '@type': 'getChat', chat_id: 1 })).toMatchObject({
    '@type': 'error',
    code: 400,
  });
});

test('bad input to a /dev route is explained', async ({ request }) => {
  for (const [path, data, cause] of [
    ['/dev/as/123', { '@type': 'getMe' }, 'No account'],
    ['/dev/as/123', {}, '@type'],
    ['/dev/device', { permissions: { contacts: 'maybe' } }, 'granted'],
    ['/dev/notifications', { phone: '123' }, 'No account'],
    ['/dev/server/closeAll', [], 'setOutage'],
  ]) {
    const reply = await request.post(path, { data });
    expect([reply.status(), (await reply.json()).error]).toEqual([
      400,
      expect.stringContaining(cause),
    ]);
  }
});

test('a wide window shows the panel, with the code and the offline switch', async ({
  newDevice,
}) => {
  const device = await newDevice({ viewport: { width: 1200, height: 900 } });
  await device.answer('Phone number', '202 555 0102');
  const code = device.page
    .getByRole('listitem')
    .filter({ hasText: 'Theo' })
    .getByRole('code');
  await expect(code).toHaveText(/^\d{5}$/);
  await device.answer('Login code', await code.textContent());
  await expect(device.button(/^Maya/)).toBeVisible();
  await device.page.getByRole('checkbox', { name: 'Offline' }).click();
  await expect(device.text('Connecting…')).toBeVisible();
});

test('a second tab takes the device over, and the first can take it back', async ({
  device,
  openChatWithBen,
}) => {
  await openChatWithBen();
  const tab = await device.page.context().newPage();
  await tab.goto('/');
  await expect(tab.getByRole('button', { name: /^Ben/ })).toBeVisible();
  await device.button('Try again').click();
  await expect(device.button(/^Ben/)).toBeVisible();
});
