import {
  AsYouType,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import type { Country } from '../types/auth';

export interface ReadNumber {
  /** With the calling code and nothing else. Empty when the text has no digits. */
  digits: string;
  /** Whether the length fits the country's numbers. */
  isComplete: boolean;
  countryCode?: string;
}

const PLUS = /[+＋]/;
/** An extension, or keys to press once the call is through. */
const DIALLING_EXTRAS = /[,;#~xX]/;
const UNLISTED_NUMBER = /^\d{8,15}$/;

/** Tries the text as a number in each of the countries, then as an international one. */
function bestReading(text: string, countries: string[]) {
  const typed = parseDigits(text);
  const regions = PLUS.test(text)
    ? []
    : countries.filter(code => isSupportedCountry(code));
  let possible;
  for (const region of new Set([...regions, undefined])) {
    const reading = parsePhoneNumberFromString(
      region ? typed : `+${typed.replace(/^00/, '')}`,
      region,
    );
    // Valid means a mobile number here, which settles most texts that read both ways.
    if (reading?.isValid()) return reading;
    if (reading?.isPossible()) possible ??= reading;
  }
  return possible;
}

/**
 * Reads a number as people type or paste it. It rejects nothing, because
 * Telegram accepts numbers that no numbering plan lists.
 */
export function readPhoneNumber(
  text: string,
  home?: Pick<Country, 'code' | 'callingCode'>,
): ReadNumber {
  const typed = parseDigits(text);
  if (!typed) return { digits: '', isComplete: false };
  const hasPlus = PLUS.test(text);
  const bare = typed.replace(/^00/, '');
  const best = bestReading(text, home ? [home.code] : []);
  if (best)
    return {
      digits: best.number.slice(1),
      isComplete: true,
      countryCode: best.country,
    };
  const needsCode =
    home && !hasPlus && bare === typed && !typed.startsWith(home.callingCode);
  return {
    digits: needsCode ? home.callingCode + typed : bare,
    isComplete: false,
  };
}

/** The digits of a number in an address book. Nothing for a short code or the like. */
export function readSavedNumber(saved: string, countries: string[]) {
  const [text = ''] = saved.split(DIALLING_EXTRAS).filter(parseDigits);
  const best = bestReading(text, countries);
  if (best) return best.number.slice(1);
  return PLUS.test(text)
    ? UNLISTED_NUMBER.exec(parseDigits(text))?.[0]
    : undefined;
}

/** A country's two letters, or none. */
export const regionOfNumber = (digits: string) =>
  parsePhoneNumberFromString(`+${digits}`)?.country ?? '';

export const formatPhoneNumber = (number: string) =>
  new AsYouType().input(`+${parseDigits(number)}`);
