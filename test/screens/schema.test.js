import { screen } from '@testing-library/react-native';
import { toContent } from '../../src/services/network/tdlib/toContent';
import { toEvent } from '../../src/services/network/tdlib/toEvent';
import { createSchemaSampler } from '../support/anyOfSchema';
import { FRIEND, message, position, textContent } from '../support/factories';
import { renderChat, saying } from '../support/renderApp';
import { check, membersOf, td } from '../support/schema';

const UNDRAWABLE = 'This message can’t be shown';
const CRASHED = /can’t be shown|Something went wrong/;
const sample = createSchemaSampler();
const rounds = [1, 2, 3, 4, 5, 6];

/** What a row says, in text or to a screen reader. */
const wordsOf = node =>
  typeof node === 'string'
    ? node
    : (node.props['aria-label'] ?? node.props.accessibilityLabel ?? '') +
      node.children.map(wordsOf).join('');

test.each([
  ['empty', td],
  ...rounds.map(round => [`random (${round})`, sample]),
])(
  'every kind of content draws a row that says something, when its fields are %s',
  async (_, make) => {
    const contents = membersOf('MessageContent').map(kind => make(kind));
    for (const content of contents) toContent(content, FRIEND);
    // The first carries the date line.
    const messages = [textContent('first'), ...contents].map((content, index) =>
      message(index + 1, { content }),
    );
    const app = await renderChat(td('messages', { messages }));
    await app.wait(1000);

    const [list] = screen.getByTestId('history').children;
    const rows = list.children.slice(0, contents.length).reverse();
    expect(list.children[contents.length]).toHaveTextContent(/first/);
    const faulty = contents.filter((_content, index) =>
      /^\s*$|undefined|NaN|Infinity/.test(
        wordsOf(rows[index]).replace(/\d\d:\d\d$/, ''),
      ),
    );
    expect(faulty.map(content => JSON.stringify(content))).toEqual([]);
    expect(screen.queryAllByText(CRASHED)).toHaveLength(0);
  },
);

test.each(rounds)(
  'every kind of update, aimed at the open chat, leaves it standing (%i)',
  async () => {
    const app = await renderChat(saying(['hello']));
    const target = { chat_id: FRIEND, user_id: FRIEND, message_id: 1 };
    const kinds = membersOf('Update').filter(
      kind => kind !== 'updateAuthorizationState',
    );
    for (const kind of kinds) {
      const update = sample(kind, target);
      check(update, 'Update');
      // The connection would pass over a fault in this.
      toEvent(update);
      await app.feed(update);
      expect([kind, screen.queryAllByText(CRASHED).length]).toEqual([kind, 0]);
    }
    expect(
      screen.getByRole('button', { name: 'Search this chat' }),
    ).toBeOnTheScreen();
  },
);

test('every sign-in state has a screen', async () => {
  const app = await renderChat(saying(['hello']));
  for (const kind of membersOf('AuthorizationState')) {
    const update = td('updateAuthorizationState', {
      authorization_state: sample(kind),
    });
    toEvent(update);
    await app.feed(update);
    expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent(CRASHED);
  }
});

const arrival = sent => [
  td('updateNewMessage', { message: sent }),
  td('updateChatLastMessage', {
    chat_id: FRIEND,
    last_message: sent,
    positions: [position('5')],
  }),
];

test('what the adapter cannot read costs neither its page nor its batch', async () => {
  const broken = id => ({ ...message(id), content: { _: 'messageText' } });
  const app = await renderChat({
    _: 'messages',
    messages: [message(3), broken(2), message(1)],
  });
  await app.feed({ _: 'updateChatPermissions' }, ...arrival(message(4)));
  expect(screen.getByTestId('history')).toHaveTextContent(
    /message 4.*message 3.*Unsupported content.*message 1/,
  );
});

test('a message that cannot be drawn costs its own row, until it is edited', async () => {
  const text = require('../../src/utils/text');
  const richText = require('../../src/components/RichText');
  const spies = [
    [text, 'oneLine'],
    [richText, 'directionOf'],
  ].map(([module, name]) => {
    const real = module[name];
    return jest.spyOn(module, name).mockImplementation(words => {
      if (words === 'poison') throw new Error('Undrawable');
      return real(words);
    });
  });
  spies.push(jest.spyOn(console, 'error').mockImplementation());
  const app = await renderChat(saying(['hello']));
  await app.feed(...arrival(message(2, { content: textContent('poison') })));
  expect(screen.getByText('hello')).toBeOnTheScreen();
  // In the chat, and in the list beneath it.
  expect(
    screen.getAllByText(UNDRAWABLE, { includeHiddenElements: true }),
  ).toHaveLength(2);

  await app.feed(
    td('updateMessageContent', {
      chat_id: FRIEND,
      message_id: 2,
      new_content: textContent('cured'),
    }),
  );
  expect(screen.getByText('cured')).toBeOnTheScreen();
  for (const spy of spies) spy.mockRestore();
});
