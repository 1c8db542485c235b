import { act, screen } from '@testing-library/react-native';
import { FRIEND, draftUpdate, message } from '../support/factories';
import { renderChat } from '../support/renderApp';
import { td } from '../support/schema';

let app;
const composer = () => screen.getByLabelText('Message');
const savedDrafts = () =>
  app
    .requests('setChatDraftMessage')
    .map(request => request.draft_message?.content.text.text);
const refusal = td('error', {
  code: 400,
  message: 'Have no write access to the chat',
});

beforeEach(async () => {
  app = await renderChat();
});

test('R16: a refused send shows why and can be sent again', async () => {
  await app.type('Message', 'hello');
  await app.press('Send');
  expect(composer()).toHaveDisplayValue('');
  await app.answer('sendMessage', refusal);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'You can’t write in this chat.',
  );
  await app.press('Send');
  expect(
    app
      .requests('sendMessage')
      .map(request => request.input_message_content.text.text),
  ).toEqual(['hello', 'hello']);
});

test('R16: a refusal also keeps what was typed since', async () => {
  await app.type('Message', 'one');
  await app.press('Send');
  await app.type('Message', 'two');
  await app.answer('sendMessage', refusal);
  expect(composer().props.value).toBe('one\ntwo');
});

test('R16: a refusal that comes after leaving the chat goes into the draft', async () => {
  await app.type('Message', 'one');
  await app.press('Send');
  await app.type('Message', 'two');
  await app.press('Back');
  await app.answer('sendMessage', refusal);
  expect(savedDrafts().at(-1)).toBe('one\ntwo');
});

test('R17: the echo of a saved draft does not overwrite typing', async () => {
  await app.type('Message', 'see you');
  await app.wait(999);
  expect(savedDrafts()).toEqual([]);
  await app.wait(1);
  expect(savedDrafts()).toEqual(['see you']);
  await app.type('Message', 'see you at six');
  await app.feed(draftUpdate(FRIEND, 'see you'));
  expect(composer()).toHaveDisplayValue('see you at six');
});

test('R18: a late confirmation does not wipe the next message', async () => {
  await app.type('Message', 'one');
  await app.press('Send');
  await app.type('Message', 'two');
  await app.feed(
    draftUpdate(FRIEND, ''),
    app.replyTo('sendMessage', message(101)),
  );
  await app.wait(1000);
  expect(composer()).toHaveDisplayValue('two');
  expect(savedDrafts()).toEqual(['two']);
});

test.each([
  ['the chat', () => app.press('Back')],
  ['the app', () => act(() => app.device.setForeground(false))],
])('leaving %s saves the draft at once', async (_, leave) => {
  await app.type('Message', 'half a thought');
  await leave();
  await app.wait(0);
  expect(savedDrafts()).toEqual(['half a thought']);
});

test('blank text cannot be sent, and text over the limit is kept', async () => {
  await app.type('Message', ' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await app.type('Message', '🎉'.repeat(100_002));
  await app.press('Send');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too long by 2 characters.',
  );
  expect(composer().props.value).toHaveLength(200_004);
  expect(app.requests('sendMessage')).toEqual([]);
});

test('when a part of a long text is refused, it comes back with all that follows', async () => {
  const [first, ...rest] = ['a', 'b', 'c'].map(
    letter => `${letter.repeat(3000)} `,
  );
  await app.type('Message', first + rest.join(''));
  await app.press('Send');
  await app.answer('sendMessage', message(101));
  await app.answer('sendMessage', refusal);
  expect(composer().props.value).toBe(rest.join(''));
  expect(app.requests('sendMessage')).toHaveLength(2);
});

test('another device’s draft fills an empty composer, also after a send, but never a used one', async () => {
  await app.feed(draftUpdate(FRIEND, 'from the laptop'));
  expect(composer()).toHaveDisplayValue('from the laptop');
  await app.type('Message', 'mine');
  await app.wait(1000);
  await app.feed(
    draftUpdate(FRIEND, 'mine'),
    app.replyTo('setChatDraftMessage', td('ok')),
  );
  await app.feed(draftUpdate(FRIEND, 'theirs'));
  expect(composer()).toHaveDisplayValue('mine');

  await app.press('Send');
  expect(composer()).toHaveDisplayValue('');
  await app.feed(
    draftUpdate(FRIEND, ''),
    app.replyTo('sendMessage', message(101)),
  );
  await app.feed(draftUpdate(FRIEND, 'the laptop again'));
  expect(composer()).toHaveDisplayValue('the laptop again');
});

test('typing is reported once in four seconds, and not after it stops', async () => {
  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    await app.type('Message', text);
    await app.wait(1500);
  }
  await app.wait(10_000);
  expect(app.requests('sendChatAction')).toHaveLength(2);
});

test('a refused edit keeps the new text', async () => {
  await app.press('message 100');
  await app.answer(
    'getMessageProperties',
    td('messageProperties', { can_be_edited: true }),
  );
  expect(screen.queryByRole('button', { name: /Copy|Delete/ })).toBeNull();
  await app.press('Edit');
  await app.wait(500);
  await app.type('Message', 'better');
  await app.press('Send');
  await app.answer('getMessage', message(100));
  await app.answer(
    'editMessageText',
    td('error', { code: 400, message: 'MESSAGE_EDIT_TIME_EXPIRED' }),
  );
  expect(screen.getByRole('alert')).toHaveTextContent(
    'This message can no longer be edited.',
  );
  expect(composer()).toHaveDisplayValue('better');
});
