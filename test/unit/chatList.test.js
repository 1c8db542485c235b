import fc from 'fast-check';
import {
  selectChat,
  selectIsMuted,
  selectWriteBarrier,
} from '../../src/redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import {
  draftUpdate,
  message,
  newChat,
  position,
  range,
} from '../support/factories';
import { td } from '../support/schema';
import { startScriptedApp } from '../support/scriptedApp';

const moved = (chat_id, order, fields) =>
  td('updateChatPosition', { chat_id, position: position(order, fields) });
const lastMessage = (chat_id, order, last_message) =>
  td('updateChatLastMessage', {
    chat_id,
    last_message,
    positions: [position(order)],
  });

let app;
const listed = () => app.state().chats.main.ids;
beforeEach(() => {
  app = startScriptedApp();
});

test('R5: pinned orders that are equal as numbers keep their places', async () => {
  await app.feed(
    newChat(20, '9221294784512000011'),
    newChat(10, '9221294784512000013'),
    newChat(30, '7700000000000000000'),
  );
  expect(listed()).toEqual([10, 20, 30]);
  await app.feed(moved(30, '9221294784512000012', { is_pinned: true }));
  expect(listed()).toEqual([10, 30, 20]);
  expect(selectChat(app.state(), 30).isPinned).toBe(true);
});

test('R6: a draft or a last message moves a chat, and order 0 removes it', async () => {
  await app.feed(
    newChat(1, '10'),
    newChat(2, '20'),
    draftUpdate(1, 'hi', '30'),
  );
  expect(listed()).toEqual([1, 2]);
  await app.feed(lastMessage(2, '100'));
  expect(listed()).toEqual([2, 1]);
  await app.feed(moved(2, '0'));
  expect(listed()).toEqual([1]);
});

const inArchive = { list: td('chatListArchive') };
const archiving = [moved(1, '0'), moved(1, '10', inArchive)];

test.each([
  ['first', archiving],
  ['last', archiving.toReversed()],
])('a chat is archived when it leaves the main list %s', async (_, updates) => {
  await app.feed(newChat(1, '10'), ...updates);
  expect([listed(), app.state().chats.archive.ids]).toEqual([[], [1]]);
});

test('a position in a folder changes neither list', async () => {
  await app.feed(
    newChat(1, '10'),
    moved(1, '0', { list: td('chatListFolder') }),
  );
  expect(listed()).toEqual([1]);
});

test('R28: a chat follows the default for its kind unless it has its own setting', async () => {
  const group = (id, use_default_mute_for) =>
    newChat(id, '1', {
      type: td('chatTypeBasicGroup'),
      notification_settings: td('chatNotificationSettings', {
        use_default_mute_for,
      }),
    });
  const muteGroupsFor = mute_for =>
    td('updateScopeNotificationSettings', {
      scope: td('notificationSettingsScopeGroupChats'),
      notification_settings: td('scopeNotificationSettings', { mute_for }),
    });
  const muted = () =>
    [-1, -2].map(id => selectIsMuted(app.state(), selectChat(app.state(), id)));
  await app.feed(muteGroupsFor(1000), group(-1, true), group(-2, false));
  expect(muted()).toEqual([true, false]);
  await app.feed(muteGroupsFor(0));
  expect(muted()).toEqual([false, false]);
});

test('a last message that is withdrawn leaves no text behind', async () => {
  await app.feed(newChat(1, '10', { last_message: message(7) }));
  expect(JSON.stringify(app.state())).toContain('message 7');
  await app.feed(lastMessage(1, '10'));
  expect(JSON.stringify(app.state())).not.toContain('message 7');
});

test('after any moves the list is sorted by order, then id', async () => {
  const ids = [1, 2, 510, -510, 5_000_000_001, -1_005_000_000_001];
  const order = fc.oneof(fc.bigInt(0n, 2n ** 63n - 1n), fc.bigInt(0n, 3n));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...ids), order), { size: 'medium' }),
      async moves => {
        app = startScriptedApp();
        await app.feed(
          ...ids.map(id => newChat(id, '0')),
          ...moves.map(([id, to]) => moved(id, String(to))),
        );
        const expected = [...new Map(moves)]
          .filter(([, to]) => to > 0n)
          .sort(([a, x], [b, y]) => Number(y - x) || b - a);
        expect(listed()).toEqual(expected.map(([id]) => id));
      },
    ),
  );
});

test('a batch is one commit, applied in order', async () => {
  const onCommit = jest.fn();
  app.store.subscribe(onCommit);
  await app.feed(
    newChat(1, '1'),
    ...range(1, 1000).map(n =>
      td('updateChatTitle', { chat_id: 1, title: `title ${n}` }),
    ),
  );
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(selectChat(app.state(), 1).title).toBe('title 1000');
});

test('a short page of chats is followed by another, and a failure waits for a retry', async () => {
  app.dispatch(moreChatsWanted('main'));
  await app.answer('loadChats', td('ok'));
  await app.answer('loadChats', td('error', { code: 500, message: 'DISK' }));
  expect(app.state().chats.main.paging.failure.detail).toBe('DISK');
  expect(app.requests('loadChats')).toHaveLength(2);
  app.dispatch(moreChatsWanted('main'));
  await app.answer('loadChats', td('error', { code: 404 }));
  expect(app.state().chats.main.paging).toEqual({ status: 'complete' });
});

test.each([
  ['Member', {}, true, undefined],
  ['Member', {}, false, 'readOnly'],
  ['Administrator', {}, false, undefined],
  ['Restricted', { is_member: true }, true, 'restricted'],
  ['Left', {}, true, 'notMember'],
  ['Creator', { is_member: false }, true, 'notMember'],
])(
  '%s %j of a group where members may write: %s meets the barrier %s',
  async (status, fields, can_send_basic_messages, barrier) => {
    const chatId = -1_000_000_000_007;
    await app.feed(
      td('updateSupergroup', {
        supergroup: td('supergroup', {
          id: 7,
          status: td(`chatMemberStatus${status}`, fields),
        }),
      }),
      newChat(chatId, '1', {
        type: td('chatTypeSupergroup', { supergroup_id: 7 }),
        permissions: td('chatPermissions', { can_send_basic_messages }),
      }),
    );
    expect(selectWriteBarrier(app.state(), chatId)).toBe(barrier);
  },
);
