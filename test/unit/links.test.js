import fc from 'fast-check';
import { toFormattedText } from '../../src/services/network/tdlib/toFormattedText';
import {
  isTelegramLink,
  readTypedLink,
  themePayloadOf,
} from '../../src/utils/links';
import { formatted } from '../support/factories';

test.each([
  ['@estuary_notes', 't.me/estuary_notes'],
  [' @Estuary_Notes, ', 't.me/Estuary_Notes'],
  ['T.ME/estuary_notes.', 'T.ME/estuary_notes'],
  ['(https://t.me/+Ab-c_)', 'https://t.me/+Ab-c_'],
  ['“www.telegram.me/joinchat/Abc”\n', 'www.telegram.me/joinchat/Abc'],
  ['estuary_notes.t.me', 'estuary_notes.t.me'],
  ['tg://resolve?domain=estuary_notes', 'tg://resolve?domain=estuary_notes'],
  ['Linnet://theme/abc!', 'Linnet://theme/abc'],
  ...[
    '',
    'estuary',
    'Привет @estuary_notes',
    'ann@example.org',
    'about.me/ann',
  ].map(typed => [typed, undefined]),
])('%j typed in Search stands for %s', (typed, href) =>
  expect(readTypedLink(typed)?.href).toBe(href),
);

test('no address on another host passes for one of Telegram’s', () => {
  const part = fc.constantFrom(
    't.me',
    'telegram.me',
    'evil.example',
    'a',
    '.',
    '@',
    ':',
    '/',
    '\\',
    '?',
    '#',
    '-',
  );
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 6 }), parts => {
      const link = `https://${parts.join('')}`;
      fc.pre(isTelegramLink(link));
      expect(new URL(link).host).toMatch(/(^|\.)(t|telegram)\.me$/);
    }),
  );
});

test.each([
  ['linnet://theme/Ab-_9', 'Ab-_9'],
  ['/theme/Ab-_9/?from=mail', 'Ab-_9'],
  ['theme/Abc==', 'Abc'],
  ['theme', ''],
  ['theme/%E0%A4%A', ''],
  ['themes/Abc', undefined],
  ['Main/Settings', undefined],
])('the payload of %s is %j', (link, payload) =>
  expect(themePayloadOf(link)).toBe(payload),
);

test('a theme link in a message can be tapped, and stays hidden in a spoiler', () => {
  const href = 'linnet://theme/Ab-_9';
  expect(
    toFormattedText(formatted('🎨 ', [href, 'Spoiler'], '.')).runs,
  ).toEqual([
    { text: '🎨 ' },
    { text: href, format: { href, isLiteral: true, isSpoiler: true } },
    { text: '.' },
  ]);
});
