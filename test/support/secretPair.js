import {
  selectChat,
  selectWriteBarrier,
} from '../../src/redux/features/chats/chatsSelectors';
import { watchingChanged } from '../../src/redux/features/history/historySlice';
import {
  openChat,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import { startSecretChat } from '../../src/redux/features/secretChats/secretChatsThunks';
import { eventually } from './eventually';

export async function invite(app, user) {
  let chatId;
  await app.dispatch(startSecretChat(user.id, id => (chatId = id)));
  return chatId;
}

export const expectBarrier = (app, chatId, barrier) =>
  eventually(() => {
    expect(selectChat(app.state(), chatId)).toBeDefined();
    expect(selectWriteBarrier(app.state(), chatId)).toBe(barrier);
  });

/** Ann and Ben, who have an ordinary chat. */
export async function addPair(network) {
  const users = [
    await network.addUser({ firstName: 'Ann' }),
    await network.addUser({ firstName: 'Ben' }),
  ];
  const members = users.map(user => user.id);
  await network.server.addChat({
    kind: 'private',
    members,
    messages: [{ from: members[1], text: 'hi' }],
  });
  return users;
}

export async function signInAs(network, user) {
  const app = await network.signIn(user);
  await eventually(() => expect(app.state().auth.connection).toBe('ready'));
  return { ...user, ...app };
}

/** Ann's app and Ben's, with a ready secret chat between them. */
export async function secretPair(network) {
  const users = await addPair(network);
  const [ann, ben] = await Promise.all(
    users.map(user => signInAs(network, user)),
  );
  const chatId = await invite(ann, ben);
  await expectBarrier(ann, chatId, undefined);
  return { ann, ben, chatId };
}

/** Does what the chat screen does, once the chat holds `text`. */
export async function read(app, chatId, text) {
  await eventually(() => expect(selectChat(app.state(), chatId)).toBeDefined());
  if (!app.state().history[chatId]) app.dispatch(openChat(chatId));
  app.dispatch(watchingChanged({ chatId, isWatched: true }));
  await eventually(() => expect(app.texts(chatId)).toContain(text));
  const newest = app.messages(chatId).at(-1).id;
  app.dispatch(reportVisible(chatId, { oldest: 0, newest }));
}
