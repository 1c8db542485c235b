import metadata from 'libphonenumber-js/mobile/metadata';
import type { Country } from '../types/auth';
import type { ReadNumber } from './phoneNumber';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Telegram lists a few codes that are not countries; those get a globe. */
export const flagOf = ({ code }: Country) =>
  code in metadata.countries
    ? String.fromCodePoint(
        ...[...code].map(
          letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
        ),
      )
    : '🌐';

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

/** What people type for countries that Telegram names otherwise. */
const OTHER_NAMES: Partial<Record<string, string>> = {
  AE: 'uae',
  GB: 'uk',
  US: 'unitedstatesofamerica',
};

/** By name, ISO code or calling code, with names that start with the query first. */
export function searchCountries(countries: Country[], query: string) {
  const wanted = fold(query).replace(/^00/, '');
  const rank = (country: Country) => {
    const name = fold(country.name);
    return [
      country.callingCode === wanted,
      name.startsWith(wanted) ||
        OTHER_NAMES[country.code]?.startsWith(wanted) ||
        fold(country.code) === wanted,
      name.includes(wanted) || country.callingCode.startsWith(wanted),
    ].indexOf(true);
  };
  const ranks = countries.map(rank);
  return [0, 1, 2].flatMap(place =>
    countries.filter((_, index) => ranks[index] === place),
  );
}

/** The country a number belongs to. Where several share a calling code, `home` wins a tie. */
export function countryOfNumber(
  countries: Country[],
  { digits, countryCode }: ReadNumber,
  home?: Country,
) {
  if (!digits) return home;
  const sharing = countries.filter(country =>
    digits.startsWith(country.callingCode),
  );
  const main = metadata.country_calling_codes[sharing[0]?.callingCode]?.[0];
  const named = (code?: string) =>
    sharing.find(country => country.code === code);
  return (
    named(countryCode) ?? named(home?.code) ?? named(main) ?? sharing.at(0)
  );
}
