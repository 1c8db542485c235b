import {
  selectIsAwayFromLatest,
  selectMessage,
  selectMessageIds,
  selectWindow,
} from '../../src/redux/features/history/historySelectors';
import {
  closeChat,
  jumpTo,
  openChat,
  reportVisible,
  returnTo,
} from '../../src/redux/features/history/historyThunks';
import { historyRetried } from '../../src/redux/features/history/historySlice';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import {
  FRIEND,
  message,
  page,
  range,
  textContent,
} from '../support/factories';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

let app;
const ids = () => selectMessageIds(app.state(), FRIEND);
const window = () => selectWindow(app.state(), FRIEND);
const arrival = (id, fields) =>
  td('updateNewMessage', { message: message(id, fields) });
const deletion = (message_ids, fields) =>
  td('updateDeleteMessages', { chat_id: FRIEND, message_ids, ...fields });

async function lookAt(id) {
  app.dispatch(reportVisible(FRIEND, { oldest: id, newest: id }));
  await app.settle();
}

beforeEach(async () => {
  app = await startSignedIn();
  app.dispatch(openChat(FRIEND));
  await app.settle();
});

test('R8: a new message is not placed beside an old window, and paging down closes the gap', async () => {
  for (let newest = 500; newest > 100; newest -= 40) {
    await app.answer('getChatHistory', page(newest - 39, newest));
    await lookAt(Math.max(newest - 39, 140));
  }
  await app.feed(arrival(501));
  expect(ids()).toEqual(range(101, 300));

  const seen = ids().slice();
  while (window().hasNewer) {
    const newest = ids().at(-1);
    await lookAt(newest);
    expect(app.requests('getChatHistory').at(-1)).toMatchObject({
      from_message_id: newest,
      offset: -40,
      limit: 40,
    });
    await app.answer(
      'getChatHistory',
      page(newest, Math.min(newest + 39, 501)),
    );
    seen.push(...ids().filter(id => id > newest));
  }
  expect(seen).toEqual(range(101, 501));
});

test('R9: a short page is not the end; an empty one is', async () => {
  await app.answer('getChatHistory', page(80, 80));
  await app.answer('getChatHistory', page(40, 79));
  expect(
    app.requests('getChatHistory').map(request => request.from_message_id),
  ).toEqual([undefined, 80]);
  await lookAt(40);
  await app.answer('getChatHistory', page(1, 39));
  expect(window().hasOlder).toBe(true);
  await lookAt(1);
  await app.answer('getChatHistory', td('messages'));
  expect(window()).toMatchObject({
    ids: range(1, 80),
    hasOlder: false,
    pending: undefined,
  });
});

test('R10: messages that TDLib only unloads stay; others go even when not permanent', async () => {
  await app.answer('getChatHistory', page(1, 3));
  await app.feed(deletion([1, 2], { from_cache: true }));
  expect(ids()).toEqual([1, 2, 3]);
  await app.feed(deletion([2], { is_permanent: false }));
  expect(ids()).toEqual([1, 3]);
});

test('R13: what is on screen is reported as viewed, but only once the app is in front', async () => {
  const viewed = () =>
    app.requests('viewMessages').flatMap(request => request.message_ids);
  await app.answer('getChatHistory', page(1, 40));
  await lookAt(40);
  app.device.setForeground(false);
  await app.feed(arrival(41));
  await lookAt(41);
  expect(viewed()).toEqual([40]);
  app.device.setForeground(true);
  await app.settle();
  expect(viewed()).toEqual([40, 41]);
});

test('one message below the screen is enough to be away from the latest', async () => {
  await app.answer('getChatHistory', page(1, 40));
  await lookAt(40);
  await app.feed(arrival(41));
  expect(selectIsAwayFromLatest(app.state(), FRIEND)).toBe(false);
  await lookAt(40);
  expect(selectIsAwayFromLatest(app.state(), FRIEND)).toBe(true);
  expect(app.requests('viewMessages')).toHaveLength(1);
});

describe('R14: one send is one bubble', () => {
  const pending = {
    is_outgoing: true,
    sending_state: td('messageSendingStatePending'),
  };
  const success = td('updateMessageSendSucceeded', {
    old_message_id: 11,
    message: message(12),
  });

  test('when the reply is handled last', async () => {
    await app.answer('getChatHistory', page(10, 10));
    app.dispatch(sendDraft(FRIEND, { text: 'hi' }));
    await app.feed(arrival(11, pending), success);
    await app.answer('sendMessage', message(11, pending));
    expect(ids()).toEqual([10, 12]);
  });

  test('when a page already holds the final id', async () => {
    await app.feed(arrival(11, pending));
    await app.answer(
      'getChatHistory',
      td('messages', { messages: [message(12), message(10)] }),
    );
    await app.feed(success);
    expect(ids()).toEqual([10, 12]);
  });
});

test('an edit, deletion and arrival that share a batch with their page are not undone by it', async () => {
  await app.feed(
    app.replyTo('getChatHistory', page(1, 3)),
    td('updateMessageContent', {
      chat_id: FRIEND,
      message_id: 3,
      new_content: textContent('changed'),
    }),
    deletion([2]),
    arrival(4),
  );
  expect(ids()).toEqual([1, 3, 4]);
  expect(selectMessage(app.state(), FRIEND, 3).content.text).toBe('changed');
});

test('when TDLib skips ahead unannounced, the missing messages are fetched', async () => {
  await app.answer('getChatHistory', page(1, 40));
  await app.feed(td('updateChatLastMessage', { chat_id: FRIEND }), arrival(45));
  expect(ids().at(-1)).toBe(40);
  await app.answer('getChatHistory', page(40, 45));
  expect(ids()).toEqual(range(1, 45));
});

test('a scheduled message is not shown as sent', async () => {
  await app.feed(
    arrival(1),
    arrival(99, {
      scheduling_state: td('messageSchedulingStateSendWhenOnline'),
    }),
  );
  expect(ids()).toEqual([1]);
});

test('a failed page is asked for again only on request', async () => {
  await app.answer(
    'getChatHistory',
    td('error', { code: 400, message: 'Chat not found' }),
  );
  expect(window().failure.detail).toBe('Chat not found');
  expect(app.requests('getChatHistory')).toHaveLength(1);
  app.dispatch(historyRetried({ chatId: FRIEND }));
  await app.answer('getChatHistory', page(1, 2));
  expect(ids()).toEqual([1, 2]);
});

test('a page that cannot be read fails alone', async () => {
  const { '@extra': id } = app.replyTo('getChatHistory');
  app.listeners
    .at(-1)
    .onBatch(`[{"@type":"messages","messages":[{}],"@extra":${id}}]`);
  await app.feed(arrival(1));
  expect([window().failure, ids()]).toEqual([{ reason: 'unknown' }, [1]]);
});

test('a page for a chat that has closed is dropped', async () => {
  app.dispatch(closeChat(FRIEND));
  await app.answer('getChatHistory', page(1, 2));
  expect(app.state().history).toEqual({});
  expect(app.requests('closeChat')).toHaveLength(1);
});

describe('a jump', () => {
  const jump = (id, options) =>
    app.dispatch(jumpTo({ chatId: FRIEND, id }, options));
  beforeEach(async () => {
    await app.answer('getChatHistory', page(961, 1000));
    await lookAt(1000);
  });

  test('to a deleted message leaves the reader where they were, and says so', async () => {
    jump(100);
    await app.answer(
      'getChatHistory',
      td('messages', { messages: [message(101), message(99)] }),
    );
    expect(window()).toMatchObject({
      ids: range(961, 1000),
      trail: [],
      seeking: undefined,
    });
    expect(app.state().toasts.shown).toMatchObject([
      { failure: { reason: 'messageGone' } },
    ]);
  });

  test('gives way to a later one', async () => {
    jump(100);
    jump(500);
    await app.answer('getChatHistory', page(75, 124));
    expect(ids()).toEqual(range(961, 1000));
    await app.answer('getChatHistory', page(475, 524));
    expect(window().destination.id).toBe(500);
    expect(app.state().toasts.shown).toEqual([]);
  });

  test('can be retraced quote by quote, while search results share one way back', async () => {
    for (const [id, isFromQuote] of [
      [998, false],
      [996, false],
      [994, true],
    ]) {
      await jump(id, { isFromQuote });
      await lookAt(id);
    }
    expect(window().trail).toEqual([1000, 996]);
    await app.dispatch(returnTo({ chatId: FRIEND, id: 996 }));
    await lookAt(996);
    expect(window().trail).toEqual([1000]);
    await lookAt(1000);
    expect(window().trail).toEqual([]);
  });

  test('without a connection, first asks for what is on the device', async () => {
    await app.feed(
      td('updateConnectionState', {
        state: td('connectionStateWaitingForNetwork'),
      }),
    );
    jump(100);
    await app.answer('getChatHistory', page(98, 100));
    expect(app.requests('getChatHistory')[1]).toMatchObject({
      from_message_id: 100,
      offset: -25,
      limit: 50,
      only_local: true,
    });
    expect(window().destination.id).toBe(100);
  });
});

test('the originals of a page’s quotes are fetched together, once, and dropped with their quotes', async () => {
  const answering = (id, message_id) =>
    message(id, {
      reply_to: td('messageReplyToMessage', { chat_id: FRIEND, message_id }),
    });
  await app.answer(
    'getChatHistory',
    td('messages', {
      messages: [answering(93, 91), answering(92, 2), answering(91, 1)],
    }),
  );
  await app.answer(
    'getMessages',
    td('messages', { messages: [message(1), null] }),
  );
  expect(app.requests('getMessages')).toMatchObject([{ message_ids: [1, 2] }]);
  expect(app.state().references[FRIEND].byId).toMatchObject({
    1: { id: 1 },
    2: 'deleted',
  });
  await app.feed(deletion([91, 92]));
  expect(app.state().references[FRIEND].byId).toEqual({ 91: 'deleted' });
});
