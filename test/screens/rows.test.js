import { act, screen, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  jumpTo,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import {
  FRIEND,
  formatted,
  message,
  newChat,
  page,
  position,
  range,
  textContent,
} from '../support/factories';
import { renderApp, renderChat } from '../support/renderApp';
import { membersOf, td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

// Each row draws one of these whenever it renders. They are watched, not replaced.
const bubbles = jest.spyOn(
  require('../../src/components/chat/Bubble'),
  'Bubble',
);
const previews = jest.spyOn(
  require('../../src/components/chatList/ChatPreview'),
  'ChatPreview',
);

async function rowsDrawnBy(action) {
  bubbles.mockClear();
  previews.mockClear();
  await action();
  return {
    messages: bubbles.mock.calls.map(([props]) => props.message.id),
    chats: previews.mock.calls.map(([props]) => props.chat.id),
  };
}

test('a keystroke draws no row, an edit or a reaction one, and a new message one', async () => {
  const app = await renderChat();
  expect(await rowsDrawnBy(() => app.type('Message', 'a'))).toEqual({
    messages: [],
    chats: [],
  });
  const target = { chat_id: FRIEND, message_id: 90 };
  const edit = [
    td('updateMessageContent', { ...target, new_content: textContent('x') }),
    td('updateMessageEdited', { ...target, edit_date: 1 }),
  ];
  expect((await rowsDrawnBy(() => app.feed(...edit))).messages).toEqual([90]);
  const reaction = td('updateMessageInteractionInfo', {
    ...target,
    interaction_info: td('messageInteractionInfo', {
      reactions: td('messageReactions', {
        reactions: [
          td('messageReaction', {
            type: td('reactionTypeEmoji', { emoji: '👍' }),
            total_count: 1200,
          }),
          td('messageReaction', {
            type: td('reactionTypeCustomEmoji'),
            total_count: 2,
          }),
          td('messageReaction', {
            type: td('reactionTypePaid'),
            total_count: 3,
          }),
        ],
      }),
    }),
  });
  expect((await rowsDrawnBy(() => app.feed(reaction))).messages).toEqual([90]);
  expect(screen.getByRole('checkbox', { name: '👍 1,200' })).toBeEnabled();
  expect(
    screen.getByRole('checkbox', { name: 'Other reactions 5' }),
  ).toBeDisabled();
  const typing = td('updateChatAction', {
    chat_id: FRIEND,
    action: td('chatActionTyping'),
  });
  expect((await rowsDrawnBy(() => app.feed(typing))).messages).toEqual([]);
  expect(
    (
      await rowsDrawnBy(() =>
        app.feed(td('updateNewMessage', { message: message(101) })),
      )
    ).messages,
  ).toEqual([101]);
});

test('a chat that moves to the top draws one row', async () => {
  const app = await renderApp(await startSignedIn());
  await app.feed(...range(1, 8).map(id => newChat(id, String(10 + id))));
  const update = td('updateChatLastMessage', {
    chat_id: 3,
    last_message: message(1, { chat_id: 3 }),
    positions: [position('99')],
  });
  expect((await rowsDrawnBy(() => app.feed(update))).chats).toEqual([3]);
});

test('R11: an older page remounts no row and issues no scroll', async () => {
  const app = await renderChat();
  const before = screen.getByText('message 65');
  await act(() =>
    app.dispatch(reportVisible(FRIEND, { oldest: 62, newest: 70 })),
  );
  const drawn = await rowsDrawnBy(() =>
    app.answer('getChatHistory', page(21, 60)),
  );
  // 61 is drawn again because it no longer starts the day.
  expect(drawn.messages.sort()).toEqual(range(21, 61));
  expect(screen.getByText('message 65')).toBe(before);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('a jump flashes its message for 1.2 s, and draws no row', async () => {
  const app = await renderChat();
  const drawn = await rowsDrawnBy(() =>
    act(() => app.dispatch(jumpTo({ chatId: FRIEND, id: 80 }))),
  );
  expect(drawn.messages).toEqual([]);
  await app.wait(1199);
  expect(screen.getByTestId('flash').parent).toHaveTextContent(/^message 80/);
  await app.wait(1);
  expect(screen.queryByTestId('flash')).toBeNull();
});

test('a flood draws its last screenful first, and every message once', async () => {
  const app = await renderChat();
  await act(() =>
    app.dispatch(reportVisible(FRIEND, { oldest: 95, newest: 100 })),
  );
  const flood = range(101, 200).map(id =>
    td('updateNewMessage', { message: message(id) }),
  );
  const { messages } = await rowsDrawnBy(() => app.feed(...flood));
  expect(messages.slice(0, 15)).toEqual([...range(187, 200).reverse(), 141]);
  expect(messages.sort()).toEqual(range(101, 200));
});

test('every kind of content that is not drawn is put into words', async () => {
  const kinds = membersOf('MessageContent').filter(
    kind =>
      ![
        'messageText',
        'messageAnimatedEmoji',
        'messageCustomServiceAction',
        ...'Animation Audio Document Poll Sticker Video VideoNote VoiceNote'
          .split(' ')
          .map(name => `message${name}`),
      ].includes(kind),
  );
  await renderChat(
    td('messages', {
      messages: kinds.map((kind, index) =>
        message(index + 1, { content: td(kind) }),
      ),
    }),
  );
  const fallbacks = screen.getAllByText('Open it in another Telegram app');
  const serviceLines = screen.getAllByText(/^(Robin|The|A|You) [^{]+$/);
  expect(fallbacks.length + serviceLines.length).toBe(kinds.length);
});

test('a fallback keeps its caption, and restricted content shows only the reason', async () => {
  const messages = [
    message(1, {
      content: td('messagePhoto', { caption: formatted('the view') }),
    }),
    message(2, {
      restriction_info: td('restrictionInfo', {
        restriction_reason: 'Not available here',
      }),
    }),
  ];
  await renderChat(td('messages', { messages }));
  expect(
    screen.getByRole('button', { name: /Photo.*the view/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not available here')).toBeOnTheScreen();
  expect(screen.queryByText('message 2')).toBeNull();
});

test('coming back reads nothing before the jump to what is new, even if a measurement is overdue', async () => {
  const everywhere = jest
    .spyOn(View.prototype, 'getBoundingClientRect')
    .mockReturnValue({ top: 0, bottom: 500, height: 500 });
  const app = await renderChat();
  const newestViewed = () =>
    Math.max(...app.requests('viewMessages').flatMap(each => each.message_ids));
  await app.wait(100);
  await act(() => app.device.setForeground(false));
  await app.feed(td('updateNewMessage', { message: message(101) }));
  jest.setSystemTime(Date.now() + 100);
  await act(() => app.device.setForeground(true));
  everywhere.mockRestore();
  expect(newestViewed()).toBe(100);
});

test('a page that fails says so outside the list, and loads on Try again', async () => {
  const app = await renderChat(page(96, 100));
  await app.answer(
    'getChatHistory',
    td('error', { code: 500, message: 'HISTORY_GET_FAILED' }),
  );
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^More messages didn’t load/,
  );
  expect(
    within(screen.getByTestId('history')).queryByText('Try again'),
  ).toBeNull();

  await app.press('Try again');
  await app.answer('getChatHistory', page(91, 95));
  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.state().history[FRIEND].ids).toEqual(range(91, 100));
});
