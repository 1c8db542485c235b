import { act, screen } from '@testing-library/react-native';
import { reportVisible } from '../../src/redux/features/history/historyThunks';
import { withSavedKey } from '../support/assistant';
import {
  FRIEND,
  ME,
  SECRET,
  message,
  position,
  range,
  secretChat,
  textContent,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

const bubbles = jest.spyOn(
  require('../../src/components/chat/Bubble'),
  'Bubble',
);

const secret = (id, fields) => message(id, { chat_id: SECRET, ...fields });
const timed = (id, self_destruct_time, self_destruct_in = 0) =>
  secret(id, {
    self_destruct_type: td('messageSelfDestructTypeTimer', {
      self_destruct_time,
    }),
    self_destruct_in,
  });
const lastMessage = last_message =>
  td('updateChatLastMessage', {
    chat_id: SECRET,
    last_message,
    positions: [position('9')],
  });
const timers = () =>
  screen.getAllByRole('timer').map(each => each.props['aria-label']);

async function renderSecretChat(messages, state = 'Ready', stored = {}) {
  const app = await renderApp(await startSignedIn(stored));
  await app.feed(...secretChat(state));
  await app.press(/Wren/);
  await app.answer('getChatHistory', td('messages', { messages }));
  return app;
}

test('R26: only other people are offered a secret chat, and a double tap starts one', async () => {
  const app = await renderApp(await startSignedIn());
  const users = [
    [FRIEND, 'Person', 'userTypeRegular'],
    [ME, 'Self', 'userTypeRegular'],
    [3, 'Bot', 'userTypeBot'],
    [4, 'Deleted', 'userTypeDeleted'],
    [777_000, 'Telegram', 'userTypeRegular'],
  ];
  await app.feed(
    ...users.map(([id, last_name, type]) =>
      td('updateUser', {
        user: td('user', {
          id,
          first_name: 'Known',
          last_name,
          type: td(type),
          is_support: id === 777_000,
          status: td('userStatusEmpty'),
        }),
      }),
    ),
  );
  const contacts = td('users', { user_ids: users.map(([id]) => id) });
  for (const name of ['New chat', 'New secret chat']) {
    await app.press(name);
    await app.answer('getContacts', contacts);
  }
  expect(screen.getByRole('button', { name: /Known/ })).toHaveAccessibleName(
    /Known Person/,
  );
  await app.press(/Known Person/);
  await app.press(/Known Person/);
  expect(app.requests('createNewSecretChat')).toMatchObject([
    { user_id: FRIEND },
  ]);
});

test('R25: text, attach, microphone and timer are there only while the chat is ready', async () => {
  const app = await renderSecretChat([], 'Pending');
  const controls = () =>
    screen.queryAllByLabelText(
      /^(Message|Attach|Stickers|Record voice note|Self-destruct timer)$/,
    );
  expect(
    screen.getByText(/^Waiting for Wren to come online/),
  ).toBeOnTheScreen();
  expect(controls()).toEqual([]);

  await app.feed(secretChat('Ready')[0]);
  expect(controls()).toHaveLength(5);
  expect(screen.getByLabelText('Message').props).toMatchObject({
    autoCorrect: false,
    autoComplete: 'off',
  });

  await app.feed(secretChat('Closed')[0]);
  expect(screen.getByText('This secret chat has ended.')).toBeOnTheScreen();
  expect(controls()).toEqual([]);
});

test('countdowns share one clock, draw no bubble, and leave the deleting to TDLib', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  const stops = jest.spyOn(global, 'clearInterval');
  const app = await renderSecretChat([
    timed(9, 60),
    timed(8, 3600, 3000),
    ...range(1, 7).map(id => timed(id, 5, 4.9)),
  ]);
  expect(new Set(timers())).toEqual(
    new Set([
      'Disappears 1 min after it is read',
      'Disappears in 50 min',
      'Disappears in 5 s',
    ]),
  );
  bubbles.mockClear();
  await app.wait(2000);
  expect(timers().slice(1, 3)).toEqual([
    'Disappears in 49 min',
    'Disappears in 3 s',
  ]);
  await app.wait(10_000);
  expect(timers()).toHaveLength(9);
  expect([intervals.mock.calls.length, bubbles.mock.calls.length]).toEqual([
    1, 0,
  ]);

  await app.press('Back');
  expect(stops).toHaveBeenCalledWith(intervals.mock.results[0].value);
});

test('a countdown that is off the screen rests, and is right when it returns', async () => {
  const app = await renderSecretChat([timed(2, 30, 30), timed(1, 30, 30)]);
  const show = oldest =>
    act(() => app.dispatch(reportVisible(SECRET, { oldest, newest: 2 })));
  await app.wait(1000);
  await show(2);
  await app.wait(9000);
  expect(timers()).toEqual(['Disappears in 20 s', 'Disappears in 29 s']);
  await show(1);
  expect(timers()).toEqual(['Disappears in 20 s', 'Disappears in 20 s']);
});

test('a read message’s timer is asked for until it has started', async () => {
  const app = await renderSecretChat([timed(2, 30), timed(1, 30)]);
  expect(app.requests('getMessages')).toEqual([]);
  await app.feed(
    td('updateChatReadInbox', {
      chat_id: SECRET,
      last_read_inbox_message_id: 1,
    }),
  );
  for (const secondsLeft of [0, 29.9]) {
    await app.answer(
      'getMessages',
      td('messages', { messages: [timed(1, 30, secondsLeft)] }),
    );
    await app.wait(300);
  }
  expect(timers()).toEqual([
    'Disappears 30 s after it is read',
    'Disappears in 30 s',
  ]);
  await app.wait(5000);
  expect(app.requests('getMessages')).toMatchObject([
    { message_ids: [1] },
    { message_ids: [1] },
  ]);
});

test('R24: a deleted message leaves its bubble, preview, quote, AI sheet and the store at once', async () => {
  const doomed = secret(2, { content: textContent('Ciao plover') });
  const reply_to = td('messageReplyToMessage', {
    chat_id: SECRET,
    message_id: 2,
  });
  const app = await renderSecretChat(
    [doomed, secret(1, { reply_to })],
    'Ready',
    withSavedKey(),
  );
  await app.feed(lastMessage(doomed));
  await app.press('Ciao plover');
  await app.answer(
    'getMessageProperties',
    td('messageProperties', { can_be_saved: true }),
  );
  await app.press('Translate');
  await app.wait(400);
  await app.press('Send this once');
  await app.provider(call => call.finish('Hello plover'));
  const traces = () =>
    screen.queryAllByText(/plover/, { includeHiddenElements: true });
  expect(traces().length).toBeGreaterThan(3);

  await app.feed(
    td('updateDeleteMessages', {
      chat_id: SECRET,
      message_ids: [2],
      is_permanent: true,
    }),
  );
  expect(traces()).toEqual([]);
  expect(JSON.stringify(app.state())).not.toContain('plover');
  await app.feed(lastMessage(undefined));
  await app.press('Back');
  expect(screen.getByText('No messages')).toBeOnTheScreen();
});

test('away from the front, a secret chat’s row hides its message', async () => {
  const app = await renderApp(await startSignedIn());
  await app.feed(...secretChat('Ready'), lastMessage(secret(1)));
  const row = screen.getByRole('button', { name: /Wren/ });
  expect(row).toHaveTextContent(/message 1/);
  await act(() => app.device.setForeground(false));
  expect(row).toHaveTextContent(/Encrypted message$/);
});
