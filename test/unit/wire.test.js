import fc from 'fast-check';
import { toFailure } from '../../src/services/network/tdlib/errors';
import {
  decodeBatch,
  encodeRequest,
} from '../../src/services/network/tdlib/wire';
import { check, td } from '../support/schema';

const awkwardText = fc.string({
  unit: fc.constantFrom(
    '"',
    '\\',
    '_',
    '@type',
    ':',
    '"_":',
    '"@type":',
    '{',
    ',',
    '🎉',
    '\n',
    'a',
  ),
});

test('only keys are renamed, whatever the text holds', () => {
  fc.assert(
    fc.property(awkwardText, text => {
      const request = {
        _: 'parseMarkdown',
        text: { _: 'formattedText', text },
      };
      const json = encodeRequest(request, 7);
      expect(JSON.parse(json)).toEqual({
        '@type': 'parseMarkdown',
        '@extra': 7,
        text: { '@type': 'formattedText', text },
      });
      expect(decodeBatch(`[${json}]`)).toEqual([{ ...request, '@extra': 7 }]);
    }),
  );
});

test('half an emoji never reaches TDLib', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom('\ud83c', '\udf89', 'a', '\\', 'ud83c'),
      }),
      x => {
        expect(JSON.parse(encodeRequest({ _: 'testCallString', x }, 1)).x).toBe(
          x.toWellFormed(),
        );
      },
    ),
  );
});

test.each([
  [400, 'PHONE_NUMBER_BANNED', { reason: 'bannedNumber' }],
  [
    400,
    'Valid api_id must be provided. Can be obtained at…',
    { reason: 'invalidApiId' },
  ],
  [400, 'SOMETHING_NEW', { reason: 'unknown', detail: 'SOMETHING_NEW' }],
  [406, 'NOT_FOR_USERS', { reason: 'unknown' }],
])('error %i %s', (code, message, failure) => {
  expect(toFailure(td('error', { code, message }))).toEqual(failure);
});

test.each([
  [{ _: 'sendMesage' }, /not a \$Function/],
  [{ _: 'openChat', chatId: 1 }, /no field chatId/],
  [{ _: 'openChat', chat_id: '1' }, /chat_id is not a number/],
  [{ _: 'loadChats', chat_list: { _: 'ok' } }, /chat_list is not a ChatList/],
])('the schema check refuses %j', (request, complaint) => {
  expect(() => check(request, '$Function')).toThrow(complaint);
});
