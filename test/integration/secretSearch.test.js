import { openChat } from '../../src/redux/features/history/historyThunks';
import { selectSearch } from '../../src/redux/features/search/searchSelectors';
import { searchChat } from '../../src/redux/features/search/searchThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { signInRawClient } from '../tdlib/rawClient';

const network = withRealNetwork();

test('R22: a secret chat is searched by itself, and on the device', async () => {
  const [ann, ben] = [await network.addUser(), await network.addUser()];
  await network.server.addChat({
    kind: 'private',
    members: [ann.id, ben.id],
    messages: [{ from: ben.id, text: 'an ordinary heron' }],
  });
  const app = await network.signIn(ann);
  const other = await signInRawClient(network.host, ben.phone);
  const { id: chatId } = await other.call('createNewSecretChat', {
    user_id: ann.id,
  });
  const texts = ['a heron', 'a gull', 'that Heron again'];
  for (const text of texts) {
    // Refused until Ann's device has accepted the chat.
    await eventually(() =>
      other.call('sendMessage', {
        chat_id: chatId,
        input_message_content: { '@type': 'inputMessageText', text: { text } },
      }),
    );
  }
  await eventually(() => expect(app.state().chats.main.ids).toContain(chatId));
  app.dispatch(openChat(chatId));
  await eventually(() => expect(app.texts(chatId)).toEqual(texts));

  await app.dispatch(searchChat(chatId, 'heron'));
  const [first, , last] = app.messages(chatId);
  expect(selectSearch(app.state(), chatId)).toMatchObject({
    ids: [last.id, first.id],
    index: 0,
    total: 2,
  });
  expect(await network.server.countCalls(ann.phone, 'messages.search')).toBe(0);
});
