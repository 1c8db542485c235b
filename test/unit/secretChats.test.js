import fc from 'fast-check';
import { TIMER_CHOICES } from '../../src/config/limits';
import { i18n } from '../../src/i18n';
import { describeTimer } from '../../src/i18n/describe';
import {
  chatOfSecret,
  chatOfSupergroup,
  isSecretChat,
} from '../../src/services/network/tdlib/chatIds';
import { toKeyPicture } from '../../src/utils/keyPicture';

test('timers read in their largest unit, and never promise more than is left', () => {
  const describe = seconds => describeTimer(i18n.t, seconds);
  expect(TIMER_CHOICES.map(describe)).toEqual([
    'Off',
    '5 s',
    '30 s',
    '1 min',
    '1 h',
    '1 day',
    '1 week',
  ]);
  expect([59, 119, 3599, 86_399, 604_799].map(describe)).toEqual([
    '59 s',
    '1 min',
    '59 min',
    '23 h',
    '6 days',
  ]);
});

test('a key’s picture takes each byte’s low bits first, and loses none', () => {
  expect(toKeyPicture(btoa('\xe4')).shades).toEqual([0, 1, 2, 3]);
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 36, maxLength: 36 }), bytes => {
      const hash = Buffer.from(bytes);
      const { shades, lines } = toKeyPicture(hash.toString('base64'));
      const digits = shades.reverse().join('').match(/.{4}/g).reverse();
      expect(digits.map(byte => parseInt(byte, 4))).toEqual([...bytes]);
      expect(lines).toHaveLength(4);
      expect(lines.join('').replaceAll(' ', '')).toBe(
        hash.toString('hex', 0, 32),
      );
    }),
  );
});

test('every secret chat, and no other, is known by its id', () => {
  const LAST_SUPERGROUP = 10 ** 12 - 2 ** 31 - 1;
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({ min: 1, max: LAST_SUPERGROUP }),
      (secret, other) => {
        const ids = [
          chatOfSecret(secret),
          chatOfSupergroup(other),
          other,
          -other,
        ];
        expect(ids.map(isSecretChat)).toEqual([true, false, false, false]);
      },
    ),
  );
});
