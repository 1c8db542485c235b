import { screen, userEvent } from '@testing-library/react-native';
import { renderChat, saying } from '../support/renderApp';
import { td } from '../support/schema';

const tap = name => userEvent.press(screen.getByRole('link', { name }));

test('a spoiler is nowhere on screen, menu included, until it is tapped', async () => {
  const app = await renderChat(saying(['It was ', ['the butler', 'Spoiler']]));
  await app.press(/It was/);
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
