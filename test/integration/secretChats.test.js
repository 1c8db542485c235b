import { setTimeout as sleep } from 'node:timers/promises';
import {
  selectChat,
  selectTimer,
} from '../../src/redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import { deleteChat } from '../../src/redux/features/chats/chatsThunks';
import { forwardMessage } from '../../src/redux/features/forwarding/forwardingThunks';
import { closeChat } from '../../src/redux/features/history/historyThunks';
import {
  reportTyping,
  saveDraft,
  sendDraft,
} from '../../src/redux/features/history/messageThunks';
import { selectSearch } from '../../src/redux/features/search/searchSelectors';
import { searchChat } from '../../src/redux/features/search/searchThunks';
import {
  endSecretChat,
  setTimer,
} from '../../src/redux/features/secretChats/secretChatsThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import {
  addPair,
  expectBarrier,
  invite,
  read,
  secretPair,
  signInAs,
} from '../support/secretPair';

const network = withRealNetwork();
const send = (app, chatId, text, replyToId) =>
  app.dispatch(sendDraft(chatId, { text, replyToId }));
const find = (app, chatId, text) =>
  app.messages(chatId).find(({ content }) => content.text === text);

test('R25: a chat waits for its partner, works once accepted, and ends for both', async () => {
  const [first, user] = await addPair(network);
  const ann = await signInAs(network, first);
  const chatId = await invite(ann, user);
  const refusal = { failure: { reason: 'writeForbidden' } };
  await expectBarrier(ann, chatId, 'secretPending');
  expect(await send(ann, chatId, 'early')).toMatchObject(refusal);

  const ben = await network.signIn(user);
  await expectBarrier(ann, chatId, undefined);
  await eventually(() => expect(ben.state().chats.main.ids).toContain(chatId));
  await send(ann, chatId, 'in time');
  await read(ben, chatId, 'in time');

  await ben.dispatch(endSecretChat(chatId));
  for (const app of [ann, ben])
    await expectBarrier(app, chatId, 'secretClosed');
  expect(await send(ann, chatId, 'late')).toMatchObject(refusal);
  expect(ben.texts(chatId)).toEqual(['in time']);
});

test('the server sees no secret text, link, draft or search', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  const text = 'kestrel 🦅 https://marsh-harrier.example/nest';
  await ann.dispatch(saveDraft(chatId, { text: 'bittern' }));
  await send(ann, chatId, text);
  await read(ben, chatId, text);
  ben.dispatch(reportTyping(chatId));
  await send(ben, chatId, 'avocet', find(ben, chatId, text).id);
  await read(ann, chatId, 'avocet');
  await ann.dispatch(searchChat(chatId, 'kestrel'));
  await send(ann, ben.id, 'an ordinary dunlin');

  const { hasSeen, countCalls } = network.server;
  await eventually(async () => expect(await hasSeen('dunlin')).toBe(true));
  expect(await countCalls(ann.phone, 'messages.sendEncrypted')).toBe(1);
  for (const word of ['kestrel', 'marsh-harrier', 'bittern', 'avocet'])
    expect([word, await hasSeen(word)]).toEqual([word, false]);
});

test('a link that is forwarded into a secret chat makes neither device ask for its preview', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  const url = 'https://godwit.example/';
  const source = await network.server.addChat({
    kind: 'group',
    title: 'Club',
    members: [ann.id],
  });
  await network.server.post(source, {
    from: ann.id,
    text: url,
    page: { url, title: 'Godwits', isManual: true },
  });
  const original = () => selectChat(ann.state(), -source).lastMessage;
  await eventually(() => expect(original().content.preview).toBeDefined());
  ann.dispatch(forwardMessage(original(), [chatId]));
  await read(ben, chatId, url);
  await eventually(() =>
    expect(ann.state().forwarding).toMatchObject([{ sendState: 'sent' }]),
  );
  expect(await network.server.hasSeen('godwit')).toBe(false);
});

test('R24: a timer starts on both devices at the read, and leaves the text in neither store', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  const text = 'the nightjar flies';
  await ann.dispatch(setTimer(chatId, 5));
  await send(ann, chatId, text);
  await read(ann, chatId, text);
  await eventually(() =>
    expect(selectChat(ben.state(), chatId).lastMessage.content.text).toBe(text),
  );
  expect(selectTimer(ben.state(), chatId)).toBe(5);
  expect(find(ann, chatId, text).timer).toEqual({ seconds: 5 });

  await read(ben, chatId, text);
  await ben.dispatch(searchChat(chatId, 'flies'));
  await ben.dispatch(setTimer(chatId, 0));
  for (const app of [ann, ben]) {
    await eventually(() =>
      expect(find(app, chatId, text).timer.endsAt).toBeLessThan(
        Date.now() + 5001,
      ),
    );
  }
  await send(ben, chatId, 'noted', find(ben, chatId, text).id);

  for (const app of [ann, ben]) {
    await eventually(() => expect(app.texts(chatId)).not.toContain(text));
    expect(JSON.stringify([app.state(), app.push.log])).not.toContain(
      'nightjar',
    );
  }
  expect(selectSearch(ben.state(), chatId)).toMatchObject({
    ids: [],
    total: 0,
  });
  expect(find(ben, chatId, 'noted').replyToId).toBeDefined();
});

test('a countdown outlasts a restart, and a message that ran out meanwhile never shows', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  for (const [seconds, text] of [
    [3600, 'slow'],
    [2, 'quick'],
  ]) {
    await ann.dispatch(setTimer(chatId, seconds));
    await eventually(() =>
      expect(selectTimer(ann.state(), chatId)).toBe(seconds),
    );
    await send(ann, chatId, text);
    await read(ben, chatId, text);
    await eventually(() =>
      expect(find(ben, chatId, text).timer.endsAt).toBeDefined(),
    );
  }
  const { endsAt } = find(ben, chatId, 'slow').timer;
  await network.quit(ben);
  // TDLib restores a timer by the server's clock, which it knows to the second.
  await sleep(3500);

  const again = network.launch(ben);
  let hasShown = false;
  again.store.subscribe(
    () => (hasShown ||= JSON.stringify(again.state()).includes('quick')),
  );
  await again.expectStep({ name: 'ready' });
  again.dispatch(moreChatsWanted('main'));
  await read(again, chatId, 'slow');
  expect(
    Math.abs(find(again, chatId, 'slow').timer.endsAt - endsAt),
  ).toBeLessThan(10_000);
  expect(hasShown).toBe(false);
});

test('R22: a secret chat is searched by itself, and on the device', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  await send(ann, ben.id, 'an ordinary heron');
  const texts = ['a heron', 'a gull', 'that Heron again'];
  for (const text of texts) await send(ann, chatId, text);
  await read(ben, chatId, texts[2]);
  await eventually(() =>
    expect(selectChat(ben.state(), ann.id).unreadCount).toBe(1),
  );
  await eventually(() => expect(ben.texts(chatId)).toEqual(texts));

  await ben.dispatch(searchChat(chatId, 'heron'));
  const [first, , last] = ben.messages(chatId);
  expect(selectSearch(ben.state(), chatId)).toMatchObject({
    ids: [last.id, first.id],
    index: 0,
    total: 2,
  });
  expect(await network.server.countCalls(ben.phone, 'messages.search')).toBe(0);
});

test('the shield follows the chat, and a screenshot that got through is owned up to', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  expect(ann.device.shield).toBe('switcher');
  await send(ann, chatId, 'for your eyes');
  await read(ben, chatId, 'for your eyes');
  expect(ben.device.shield).toBe('full');
  ben.device.takeScreenshot();
  await eventually(() =>
    expect(selectChat(ann.state(), chatId).lastMessage).toMatchObject({
      senderId: ben.id,
      content: { notice: 'screenshot' },
    }),
  );
  ben.dispatch(closeChat(chatId));
  expect(ben.device.shield).toBe('switcher');
});

test('deleting a chat ends it and erases it on both devices', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  await send(ann, chatId, 'whimbrel');
  await read(ben, chatId, 'whimbrel');
  await ann.dispatch(deleteChat(chatId, true));
  await expectBarrier(ben, chatId, 'secretClosed');
  await eventually(() =>
    expect(JSON.stringify(ben.state())).not.toContain('whimbrel'),
  );

  ben.dispatch(closeChat(chatId));
  await ben.dispatch(deleteChat(chatId, false));
  for (const app of [ann, ben]) {
    await eventually(() =>
      expect(app.state().chats.main.ids).not.toContain(chatId),
    );
    expect([app.device.shield, app.state().toasts.shown]).toEqual(['none', []]);
  }
});

test('of a partner’s two devices, one gets the chat', async () => {
  const { ann, ben } = await secretPair(network);
  const devices = [ben, await signInAs(network, ben)];
  const chatId = await invite(ann, ben);
  await expectBarrier(ann, chatId, undefined);
  await send(ann, chatId, 'redshank');
  const holders = () =>
    devices.filter(app => JSON.stringify(app.state()).includes('redshank'));
  await eventually(() => expect(holders()).toHaveLength(1));
  // When both accept at once, TDLib logs the refusal that the slower one gets.
  for (const problem of await network.server.problems())
    expect(problem).toContain('ENCRYPTION_ALREADY_ACCEPTED');
});

test('offline, a new chat is refused at once', async () => {
  const { ann, ben } = await secretPair(network);
  ann.device.setConnectivity('none');
  await eventually(() =>
    expect(ann.state().auth.connection).toBe('connecting'),
  );
  expect(await invite(ann, ben)).toBeUndefined();
  expect(ann.state().toasts.shown).toMatchObject([
    { failure: { reason: 'needsConnection' } },
  ]);
});
