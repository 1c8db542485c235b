import { screen, userEvent } from '@testing-library/react-native';
import { formatted } from '../support/factories';
import { renderChat, saying } from '../support/renderApp';
import { td } from '../support/schema';

const tap = name => userEvent.press(screen.getByRole('link', { name }));

test('a spoiler is nowhere on screen, menu included, until it is tapped', async () => {
  const app = await renderChat(saying(['It was ', ['the butler', 'Spoiler']]));
  await app.holdText(/It was/);
  await app.answer('getMessageProperties', td('messageProperties'));
  expect(screen.getAllByText('It was ••• ••••••')).toHaveLength(2);
  expect(screen.queryByText(/butler/)).toBeNull();
  await tap('Show spoiler');
  expect(screen.getByText('the butler')).toBeOnTheScreen();
});

test('a link opens at once if it shows its target, and asks if it hides it', async () => {
  const app = await renderChat(
    saying([
      ['a.example/map', 'Url'],
      ['bank.example', 'TextUrl', { url: 'https://b.example/' }],
    ]),
  );
  await tap('a.example/map');
  await tap('bank.example');
  expect(app.device.opened).toEqual(['https://a.example/map']);
  expect(screen.getByText('https://b.example/')).toBeOnTheScreen();
  await app.press('Open');
  expect(app.device.opened.at(-1)).toBe('https://b.example/');
});

test('only web, mail and phone links can be tapped', async () => {
  await renderChat(
    saying([
      ['one', 'TextUrl', { url: 'intent://scan' }],
      ['ftp://a.example', 'Url'],
    ]),
  );
  expect(screen.queryByRole('link')).toBeNull();
});

test('quotations and code stand apart, and each block runs in its own direction', async () => {
  await renderChat(
    saying([
      'She wrote:\n',
      ['“שלום!”', 'BlockQuote'],
      '\n',
      ['a\n  b', 'Pre'],
      '\nThat is all',
    ]),
  );
  const block = text => screen.getByText(text, { normalizer: String });
  expect(block('“שלום!”').parent).toHaveStyle({ textAlign: 'right' });
  expect(block('She wrote:')).not.toHaveStyle({ textAlign: 'right' });
  expect(block('a\n  b')).toHaveStyle({ fontFamily: 'Menlo' });
  expect(block('That is all')).toBeOnTheScreen();
});

test('a quote from another chat shows its own words and author, with spoilers hidden', async () => {
  const reply_to = td('messageReplyToMessage', {
    origin: td('messageOriginHiddenUser', { sender_name: 'Kit' }),
    quote: td('textQuote', { text: formatted('it was ', ['him', 'Spoiler']) }),
  });
  await renderChat(saying(['no!'], { reply_to }));
  expect(
    screen.getByRole('button', { name: 'Kit it was ••• no!' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a bot’s button cannot open another kind of link either', async () => {
  const button = td('inlineKeyboardButton', {
    text: 'Go',
    type: td('inlineKeyboardButtonTypeUrl', { url: 'intent://scan' }),
  });
  const app = await renderChat(
    saying(['hi'], {
      reply_markup: td('replyMarkupInlineKeyboard', { rows: [[button]] }),
    }),
  );
  await app.press('Go');
  expect(
    screen.getByText('This button needs another Telegram app.'),
  ).toBeOnTheScreen();
  expect(app.device.opened).toEqual([]);
});
