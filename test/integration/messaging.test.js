import {
  selectChat,
  selectDelivery,
  selectWriteBarrier,
} from '../../src/redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import { selectWindow } from '../../src/redux/features/history/historySelectors';
import {
  jumpTo,
  openChat,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import {
  deleteMessage,
  editText,
  fetchAbilities,
  retrySend,
  saveDraft,
  sendDraft,
} from '../../src/redux/features/history/messageThunks';
import { lookUp } from '../../src/utils/table';
import { range } from '../support/factories';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { signInRawClient } from '../tdlib/rawClient';

const network = withRealNetwork();

async function enter(user) {
  const app = await network.signIn(user);
  const [chatId] = app.state().chats.main.ids;
  app.dispatch(openChat(chatId));
  return {
    ...app,
    ...user,
    chatId,
    window: () => selectWindow(app.state(), chatId),
    lookAt: ({ id }) =>
      app.dispatch(reportVisible(chatId, { oldest: id, newest: id })),
    expectTexts: texts =>
      eventually(() => expect(app.texts(chatId)).toEqual(texts)),
    expectLast: fields =>
      eventually(() => {
        const last = app.messages(chatId).at(-1);
        expect(last).toMatchObject(fields);
        return last;
      }),
  };
}

async function conversation(kind = 'private', messages = [{ text: 'first' }]) {
  const [a, b] = [await network.addUser(), await network.addUser()];
  const serverChatId = await network.server.addChat({
    kind,
    title: 'Club',
    members: [a.id, b.id],
    messages: messages.map(message => ({ from: a.id, ...message })),
  });
  return { ann: await enter(a), ben: await enter(b), serverChatId };
}

test.each(['private', 'group', 'supergroup', 'channel'])(
  'in a %s chat a message is sent, read, edited and deleted',
  async kind => {
    const { ann, ben } = await conversation(kind);
    const text = 'héllo "_": 🎉 <b>';
    await ann.dispatch(sendDraft(ann.chatId, { text }));
    const mine = await ann.expectLast({
      content: { text },
      sendState: 'sent',
      isOutgoing: true,
    });
    const theirs = await ben.expectLast({
      content: { text },
      isOutgoing: false,
    });
    await eventually(() =>
      expect(selectChat(ben.state(), ben.chatId).unreadCount).toBe(1),
    );
    expect(selectDelivery(ann.state(), mine)).toBe('sent');

    ben.lookAt(theirs);
    await eventually(() =>
      expect(selectDelivery(ann.state(), mine)).toBe(
        kind === 'channel' ? 'sent' : 'read',
      ),
    );
    await eventually(() =>
      expect(selectChat(ben.state(), ben.chatId).unreadCount).toBe(0),
    );

    expect(await ben.dispatch(fetchAbilities(theirs))).toMatchObject({
      canEdit: false,
      canCopy: true,
    });
    expect(await ann.dispatch(editText(mine, 'changed'))).toBeUndefined();
    await ben.expectLast({
      id: theirs.id,
      content: { text: 'changed' },
      isEdited: true,
    });
    await eventually(() =>
      expect(selectChat(ben.state(), ben.chatId).lastMessage.content.text).toBe(
        'changed',
      ),
    );

    await ann.dispatch(deleteMessage(mine, true));
    await ben.expectTexts(['first']);
    expect(selectWriteBarrier(ann.state(), ann.chatId)).toBeUndefined();
    expect(selectWriteBarrier(ben.state(), ben.chatId)).toBe(
      kind === 'channel' ? 'readOnly' : undefined,
    );
  },
);

test('deleting for me leaves the other side alone', async () => {
  const { ann, ben, serverChatId } = await conversation();
  await ann.dispatch(deleteMessage(await ann.expectLast({}), false));
  await eventually(async () =>
    expect(await network.server.texts(serverChatId, ann.id)).toEqual([]),
  );
  expect(await network.server.texts(serverChatId, ben.id)).toEqual(['first']);
});

test('an edit keeps a link that another app put in the text', async () => {
  const link = {
    _: 'messageEntityTextUrl',
    offset: 8,
    length: 3,
    url: 'https://example.com/',
  };
  const { ann, ben } = await conversation('private', [
    { text: 'see teh map', entities: [link] },
  ]);
  await ann.dispatch(editText(await ann.expectLast({}), 'Please see the map!'));
  const reader = await signInRawClient(network.host, ben.phone);
  const { last_message } = await reader.call('getChat', {
    chat_id: ben.chatId,
  });
  expect(last_message.content.text.entities).toMatchObject([
    { offset: 15, length: 3, type: { url: link.url } },
  ]);
});

test('R8, R9: a long history pages to its start and back with nothing missed or doubled', async () => {
  const texts = range(1, 500).map(String);
  const { ann, ben } = await conversation(
    'private',
    texts.map(text => ({ text })),
  );
  async function readToEnd(edge, hasMore) {
    const seen = new Set();
    await eventually(() => {
      for (const text of ben.texts(ben.chatId)) seen.add(text);
      ben.lookAt(ben.messages(ben.chatId).at(edge));
      expect(ben.window()[hasMore]).toBe(false);
    });
    return [...seen];
  }
  expect(await readToEnd(0, 'hasOlder')).toHaveLength(500);
  await ann.dispatch(sendDraft(ann.chatId, { text: '501' }));
  await eventually(() =>
    expect(selectChat(ben.state(), ben.chatId).unreadCount).toBe(1),
  );
  await ben.expectTexts(texts.slice(0, 200));
  expect(await readToEnd(-1, 'hasNewer')).toEqual([...texts, '501']);
});

test('the chat list pages in the network’s order, pinned first', async () => {
  const user = await network.addUser();
  const friends = [];
  for (const n of range(1, 130)) {
    const { id } = await network.addUser();
    friends.unshift(id);
    await network.server.addChat({
      kind: 'private',
      members: [user.id, id],
      pinnedBy: n === 1 ? [user.id] : [],
      messages: [{ from: id, text: 'hi', date: 1_700_000_000 + n }],
    });
  }
  const app = await network.signIn(user);
  expect(app.state().chats.main.ids.length).toBeLessThan(130);
  await eventually(() => {
    app.dispatch(moreChatsWanted('main'));
    expect(app.state().chats.main.paging.status).toBe('complete');
  });
  expect(app.state().chats.main.ids).toEqual([
    friends.at(-1),
    ...friends.slice(0, -1),
  ]);
});

test('messages sent quickly on a slow link arrive once each, in order', async () => {
  const { ann, ben } = await conversation();
  const texts = range(1, 12).map(String);
  await network.server.setLatency(60);
  for (const text of texts) ann.dispatch(sendDraft(ann.chatId, { text }));
  await ann.expectLast({ sendState: 'pending' });
  await ben.expectTexts(['first', ...texts]);
  await ann.expectTexts(['first', ...texts]);
  await network.server.setLatency(0);
});

test('a message and a draft written in an outage survive a restart', async () => {
  const { ann, ben } = await conversation();
  await network.server.setOutage(true);
  await ann.dispatch(sendDraft(ann.chatId, { text: 'while down' }));
  await ann.expectLast({ sendState: 'pending' });
  ann.dispatch(saveDraft(ann.chatId, { text: 'unfinished' }));
  await eventually(() =>
    expect(selectChat(ann.state(), ann.chatId).draft.text).toBe('unfinished'),
  );

  const restarted = network.launch(ann);
  await restarted.expectStep({ name: 'ready' });
  restarted.dispatch(moreChatsWanted('main'));
  await eventually(() =>
    expect(selectChat(restarted.state(), ann.chatId).draft.text).toBe(
      'unfinished',
    ),
  );
  await network.server.setOutage(false);
  await ben.expectTexts(['first', 'while down']);
});

test.each([
  [400, 'YOU_BLOCKED_USER', { reason: 'blocked', canRetry: false }],
  [420, 'FLOOD_WAIT_100', { reason: 'floodWait', canRetry: true }],
])(
  'a send refused with %i %s stays as a failed bubble',
  async (code, text, sendFailure) => {
    const { ann } = await conversation();
    await network.server.refuseNext({
      phone: ann.phone,
      method: 'messages.sendMessage',
      code,
      text,
    });
    await ann.dispatch(sendDraft(ann.chatId, { text: 'keep me' }));
    await ann.expectLast({ sendState: 'failed', sendFailure });
    await ann.expectTexts(['first', 'keep me']);
  },
);

test('a retried message replaces its failed bubble and arrives once', async () => {
  const { ann, ben } = await conversation();
  await network.server.refuseNext({
    phone: ann.phone,
    method: 'messages.sendMessage',
    code: 429,
    text: 'Too Many Requests: retry after 1',
  });
  await ann.dispatch(sendDraft(ann.chatId, { text: 'again' }));
  const failed = await ann.expectLast({ sendState: 'failed' });
  await eventually(() =>
    expect(Date.now()).toBeGreaterThan(failed.sendFailure.retryAt),
  );
  expect(await ann.dispatch(retrySend(failed))).toBe(true);
  await ben.expectTexts(['first', 'again']);
  await ann.expectTexts(['first', 'again']);
});

test('R16: a send that TDLib refuses at once reports why and makes no bubble', async () => {
  const { ben } = await conversation('channel');
  expect(await ben.dispatch(sendDraft(ben.chatId, { text: 'may I?' }))).toEqual(
    {
      failure: { reason: 'writeForbidden' },
      unsent: { text: 'may I?', marks: [] },
    },
  );
  await ben.expectTexts(['first']);
});

test('a draft keeps its reply, with or without text, until that is cancelled', async () => {
  const { ben } = await conversation();
  const [{ id: replyToId }] = ben.messages(ben.chatId);
  const stored = () => selectChat(ben.state(), ben.chatId).draft;
  for (const text of ['gladly', '']) {
    ben.dispatch(saveDraft(ben.chatId, { text, replyToId }));
    await eventually(() => expect(stored()).toMatchObject({ text, replyToId }));
  }
  ben.dispatch(saveDraft(ben.chatId, { text: '' }));
  await eventually(() => expect(stored()).toBeUndefined());
});

test.each(['private', 'supergroup'])(
  'after jumps have left islands in a %s chat’s cache, paging down passes every message once',
  async kind => {
    const { ann } = await conversation(
      kind,
      range(1, 900).map(number => ({
        text: String(number),
        answers: number % 150 ? undefined : -150,
      })),
    );
    const { chatId } = ann;
    let reached = await ann.expectLast({ content: { text: '900' } });
    while (reached.replyToId) {
      await ann.dispatch(jumpTo({ chatId, id: reached.replyToId }));
      reached = lookUp(ann.window().byId, reached.replyToId);
    }
    expect(reached.content.text).toBe('150');

    const seen = new Set();
    await eventually(() => {
      for (const text of ann.texts(chatId))
        if (text >= 150) seen.add(Number(text));
      ann.lookAt(ann.messages(chatId).at(-1));
      expect(ann.window().hasNewer).toBe(false);
    });
    expect([...seen]).toEqual(range(150, 900));
  },
);
