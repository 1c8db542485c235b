import { setTimeout as sleep } from 'node:timers/promises';
import {
  eraseLocally,
  signOut,
  startNetwork,
} from '../../src/redux/features/auth/authThunks';
import { selectChat } from '../../src/redux/features/chats/chatsSelectors';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import { nativeTransport } from '../../src/services/network/nativeTransport';
import { eventually } from '../support/eventually';
import { withNativeModule } from '../support/nativeModule';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const native = withNativeModule(network);

const launch = stored => network.launch(stored, nativeTransport(native.tdlib));

test('the adapter signs in and exchanges messages through the C++ module', async () => {
  const [ann, ben] = [await network.addUser(), await network.addUser()];
  await network.server.addChat({
    kind: 'private',
    members: [ann.id, ben.id],
    messages: [{ from: ben.id, text: 'Hello' }],
  });
  const phone = await network.signIn(ann, launch());
  const other = await network.signIn(ben);
  const expectLatest = (app, chatId, text) =>
    eventually(() =>
      expect(selectChat(app.state(), chatId).lastMessage.content.text).toBe(
        text,
      ),
    );

  await phone.dispatch(sendDraft(ben.id, { text: 'Grüße 🐦' }));
  await expectLatest(other, ann.id, 'Grüße 🐦');
  await other.dispatch(sendDraft(ann.id, { text: 'مرحبا' }));
  await expectLatest(phone, ben.id, 'مرحبا');
});

test('the account reopens after each reload of the JavaScript', async () => {
  const app = await network.signIn(await network.addUser(), launch());
  for (let reloads = 0; reloads < 20; reloads++) {
    await native.call('reload');
    await launch(app).expectStep({ name: 'ready' });
  }
});

test('starting again, and signing out and in, need no new process', async () => {
  const user = await network.addUser();
  const app = await network.signIn(user, launch());
  app.dispatch(startNetwork());
  await app.expectStep({ name: 'ready' });
  app.dispatch(signOut());
  await network.signIn(user, app);
  expect((await network.server.account(user.phone)).devices).toBe(1);
});

test('a sign-in can be abandoned at any point of its key exchange', async () => {
  const app = launch();
  for (let wait = 0; wait < 80; wait += 2) {
    await app.expectStep({ name: 'phone' });
    await sleep(wait);
    const before = app.state().auth.step;
    await app.dispatch(eraseLocally());
    await eventually(() => expect(app.state().auth.step).not.toBe(before));
  }
});
