// The parts of the loopback server that no screen reaches, driven by raw TDLib requests.
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { signInRawClient } from '../tdlib/rawClient';

const network = withRealNetwork();
const typed = (type, fields) => ({ '@type': type, ...fields });
const words = text => typed('inputMessageText', { text: { text } });
let ann, ben;

async function device() {
  const user = await network.addUser();
  const client = await signInRawClient(network.host, user.phone);
  const expectUpdate = (type, matches) =>
    eventually(() => {
      const found = client.updates.findLast(
        update => update['@type'] === type && matches(update),
      );
      expect(found).toBeDefined();
      return found;
    });
  return {
    ...user,
    ...client,
    expectUpdate,
    post: (chat_id, input_message_content, fields) =>
      client.call('sendMessage', { chat_id, input_message_content, ...fields }),
    /** By its text or its content type. */
    async expectMessage(what) {
      const isIt = ({ message: { is_outgoing, content } }) =>
        !is_outgoing && [content.text?.text, content['@type']].includes(what);
      return (await expectUpdate('updateNewMessage', isIt)).message;
    },
  };
}

beforeEach(async () => {
  [ann, ben] = [await device(), await device()];
  const contacts = [ben.phone, '+12025550199'].map(phone_number => ({
    phone_number,
    first_name: 'Ben',
  }));
  expect((await ann.call('importContacts', { contacts })).user_ids).toEqual([
    ben.id,
    0,
  ]);
  await ann.call('createPrivateChat', { user_id: ben.id });
});

test('a group has reactions, pins, replies, forwards and search', async () => {
  const { chat_id } = await ann.call('createNewBasicGroupChat', {
    user_ids: [ben.id],
    title: 'Lunch',
  });
  await ann.post(chat_id, words('noon?'));
  const target = { chat_id, message_id: (await ben.expectMessage('noon?')).id };

  await ben.call('addMessageReaction', {
    ...target,
    reaction_type: typed('reactionTypeEmoji', { emoji: '👍' }),
  });
  await ann.expectUpdate(
    'updateMessageInteractionInfo',
    update =>
      update.interaction_info?.reactions.reactions[0].type.emoji === '👍',
  );
  await ben.call('pinChatMessage', target);
  await ann.expectUpdate('updateMessageIsPinned', update => update.is_pinned);
  await ben.post(chat_id, words('yes'), {
    reply_to: typed('inputMessageReplyToMessage', {
      message_id: target.message_id,
    }),
  });
  expect((await ann.expectMessage('yes')).reply_to.message_id).toBeGreaterThan(
    0,
  );
  await ben.call('createPrivateChat', { user_id: ann.id });
  await ben.call('forwardMessages', {
    chat_id: ann.id,
    from_chat_id: chat_id,
    message_ids: [target.message_id],
  });
  expect(
    (await ann.expectMessage('noon?')).forward_info.origin.sender_user_id,
  ).toBe(ann.id);
  expect(
    (await ann.call('searchChatMessages', { chat_id, query: 'NOON', limit: 9 }))
      .total_count,
  ).toBe(1);
});
