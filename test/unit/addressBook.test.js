import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { listNumbers } from '../../src/utils/addressBook';
import { readSavedNumber } from '../../src/utils/phoneNumber';

test.each([
  ['07400 123456', '447400123456'],
  ['+44 (0)7400-123456', '447400123456'],
  ['0039 312 345 6789', '393123456789'],
  ['312 345 6789', '393123456789'],
  ['\u202a+1 (202) 555‑0101\u202c', '12025550101'],
  ['+1 202 555 0101 ext. 12', '12025550101'],
  ['Fax: 07400 123456,,99#', '447400123456'],
  ['+888 0123 4567', '88801234567'],
  ...['', '112', '*100#', '+44', 'n/a'].map(saved => [saved, undefined]),
])('with a British number on an Italian phone, %j is %s', (saved, digits) =>
  expect(readSavedNumber(saved, ['GB', 'IT'])).toBe(digits),
);

test('any country’s mobile number is one entry, in whatever forms it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...getCountries()), async country => {
      const number = getExampleNumber(country, examples);
      const digits = number.number.slice(1);
      const book = [
        number.formatNational(),
        number.formatInternational(),
        `00${digits}`,
      ].map((saved, index) => ({
        firstName: ['', ' Ann ', 'Other'][index],
        lastName: '',
        numbers: [saved],
      }));
      for (const entry of book)
        expect(await listNumbers([entry], [country])).toMatchObject([
          { digits },
        ]);
      expect(await listNumbers(book, [country])).toEqual([
        { digits, firstName: 'Ann', lastName: '' },
      ]);
    }),
  );
});
