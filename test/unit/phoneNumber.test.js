import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { countryOfNumber, searchCountries } from '../../src/utils/countries';
import { readPhoneNumber } from '../../src/utils/phoneNumber';

const countries = [
  ['CA', 'Canada', '1'],
  ['CI', 'Côte d’Ivoire', '225'],
  ['DE', 'Germany', '49'],
  ['IT', 'Italy', '39'],
  ['RU', 'Russia', '7'],
  ['GB', 'United Kingdom', '44'],
  ['US', 'USA', '1'],
].map(([code, name, callingCode]) => ({ code, name, callingCode }));
const home = code => countries.find(country => country.code === code);

test.each([
  ['+1 202 555 0101', 'GB', '12025550101'],
  ['12025550101', 'US', '12025550101'],
  ['12025550101', 'GB', '12025550101'],
  ['1 (202) 555-0101', 'DE', '12025550101'],
  [' (202) 555–0101\n', 'US', '12025550101'],
  ['tel:+1.202.555.0101', 'IT', '12025550101'],
  ['\u202a＋１ ２０２ ５５５ ０１０１\u202c', 'IT', '12025550101'],
  ['+١٢٠٢٥٥٥٠١٠١', 'IT', '12025550101'],
  ['07700 900123', 'GB', '447700900123'],
  ['+44 (0)7700 900123', 'US', '447700900123'],
  ['0044 7700 900123', 'US', '447700900123'],
  ['011 44 7400 123456', 'US', '447400123456'],
  ['8 (912) 345-67-89', 'RU', '79123456789'],
  ['393 123 4567', 'IT', '393931234567'],
  ['+888 8 123', 'US', '8888123'],
  ['+999 66 1 2345', 'US', '9996612345'],
  ['447400123456', undefined, '447400123456'],
  ['call me', 'US', ''],
])('R1: %j typed in %s is %s', (text, code, digits) => {
  expect(readPhoneNumber(text, home(code)).digits).toBe(digits);
});

test('R1: every country’s number reads the same in any form and with any punctuation', () => {
  const forms = [
    number => number.number,
    number => number.number.slice(1),
    number => number.formatNational(),
  ];
  const punctuation = fc.array(
    fc.constantFrom('', '', ' ', '-', '(', ')', '.', '\u00a0'),
    { minLength: 24 },
  );
  fc.assert(
    fc.property(punctuation, marks => {
      for (const code of getCountries()) {
        const number = getExampleNumber(code, examples);
        for (const form of forms) {
          const text = [...form(number)]
            .map((character, index) => marks[index] + character)
            .join('');
          expect(
            `+${readPhoneNumber(text, { code, callingCode: number.countryCallingCode }).digits}`,
          ).toBe(number.number);
        }
      }
    }),
    { numRuns: 3 },
  );
});

test.each([
  ['+44', 'US', 'GB'],
  ['+1', 'CA', 'CA'],
  ['+1', 'DE', 'US'],
  ['+1 202 555 0101', 'CA', 'US'],
  ['', 'DE', 'DE'],
])('the picker follows %j from %s to %s', (text, from, to) => {
  expect(
    countryOfNumber(countries, readPhoneNumber(text, home(from)), home(from))
      .code,
  ).toBe(to);
});

test.each([
  ["  COTE D'IV", ['CI']],
  ['+44', ['GB']],
  ['0049', ['DE']],
  ['it', ['IT', 'GB']],
  ['united', ['GB', 'US']],
  ['uk', ['GB']],
  ['atlantis', []],
])('searching countries for %j', (query, codes) => {
  expect(
    searchCountries(countries, query).map(country => country.code),
  ).toEqual(codes);
});
