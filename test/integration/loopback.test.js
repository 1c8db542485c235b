// The parts of the loopback server that no screen reaches, driven by raw TDLib requests.
import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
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
    async download({ id }) {
      return readFileSync(
        (
          await client.call('downloadFile', {
            file_id: id,
            priority: 1,
            synchronous: true,
          })
        ).local.path,
      );
    },
  };
}

async function localFile(name, bytes) {
  const path = join((await network.server.surroundings()).directory, name);
  writeFileSync(path, bytes);
  return typed('inputFileLocal', { path });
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

test('a secret chat carries text and files, and closes', async () => {
  const chat = await ann.call('createNewSecretChat', { user_id: ben.id });
  const inState = state => update =>
    update.secret_chat.state['@type'] === `secretChatState${state}`;
  await ann.expectUpdate('updateSecretChat', inState('Ready'));
  await ann.post(chat.id, words('between us'));
  const { id } = await ben.expectMessage('between us');
  await ben.call('viewMessages', {
    chat_id: chat.id,
    message_ids: [id],
    force_read: true,
  });
  await ann.expectUpdate(
    'updateChatReadOutbox',
    update => update.chat_id === chat.id,
  );

  const bytes = randomBytes(5000);
  await ann.post(
    chat.id,
    typed('inputMessageDocument', {
      document: { document: await localFile('plan.bin', bytes) },
    }),
  );
  expect(
    await ben.download(
      (await ben.expectMessage('messageDocument')).content.document.document,
    ),
  ).toEqual(bytes);

  await ann.call('closeSecretChat', {
    secret_chat_id: chat.type.secret_chat_id,
  });
  await ben.expectUpdate('updateSecretChat', inState('Closed'));
});

test('photos and voice notes arrive byte for byte', async () => {
  // TDLib decodes no media, so a PNG header and noise will do.
  const png = Buffer.concat([
    Buffer.from('89504e470d0a1a0a0000000d4948445200000280000001e0', 'hex'),
    randomBytes(300_000),
  ]);
  await ann.post(
    ben.id,
    typed('inputMessagePhoto', {
      photo: { photo: await localFile('photo.png', png) },
    }),
  );
  const [size] = (await ben.expectMessage('messagePhoto')).content.photo.sizes;
  expect([
    size.width,
    size.height,
    png.equals(await ben.download(size.photo)),
  ]).toEqual([640, 480, true]);

  const audio = randomBytes(2000);
  await ann.post(
    ben.id,
    typed('inputMessageVoiceNote', {
      voice_note: await localFile('note.ogg', audio),
      duration: 3,
    }),
  );
  expect(
    await ben.download(
      (await ben.expectMessage('messageVoiceNote')).content.voice_note.voice,
    ),
  ).toEqual(audio);
});

test('a group has reactions, pins, replies, forwards, search and polls', async () => {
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

  const options = ['pizza', 'soup'].map(text => ({ text: { text } }));
  await ann.post(
    chat_id,
    typed('inputMessagePoll', {
      question: { text: 'What?' },
      options,
      is_anonymous: true,
      type: typed('inputPollTypeRegular'),
    }),
  );
  await ben.call('setPollAnswer', {
    chat_id,
    message_id: (await ben.expectMessage('messagePoll')).id,
    option_ids: [1],
  });
  await ann.expectUpdate(
    'updateMessageContent',
    update => update.new_content.poll?.total_voter_count === 1,
  );
});

test('a public channel can be found, joined and followed', async () => {
  const owner = await network.addUser();
  const channel = await network.server.addChat({
    kind: 'channel',
    title: 'Harbour News',
    username: 'harbour_news',
    members: [owner.id],
    messages: [{ from: owner.id, text: 'first post' }],
  });
  const [chat_id] = (await ben.call('searchPublicChats', { query: 'harbour' }))
    .chat_ids;
  await ben.call('openChat', { chat_id });
  await ben.call('getChatHistory', { chat_id, limit: 9 });
  await ben.call('joinChat', { chat_id });
  await network.server.post(channel, { from: owner.id, text: 'second post' });
  expect((await ben.expectMessage('second post')).chat_id).toBe(chat_id);
});

test('an installed sticker can be sent', async () => {
  const { sets } = await ann.call('getInstalledStickerSets', {
    sticker_type: typed('stickerTypeRegular'),
  });
  const [{ sticker }] = (
    await ann.call('getStickerSet', { set_id: sets[0].id })
  ).stickers;
  await ann.post(
    ben.id,
    typed('inputMessageSticker', {
      sticker: typed('inputFileId', { id: sticker.id }),
    }),
  );
  expect(
    (await ben.expectMessage('messageSticker')).content.sticker.emoji,
  ).toBe('🐱');
});
