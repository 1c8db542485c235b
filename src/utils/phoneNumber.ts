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
  const hasPlus = /[+＋]/.test(text);
  const bare = typed.replace(/^00/, '');
  const region = home && isSupportedCountry(home.code) ? home.code : undefined;
  const readings = [
    hasPlus ? undefined : parsePhoneNumberFromString(typed, region),
    parsePhoneNumberFromString(`+${bare}`),
  ];
  // Valid means a mobile number here, which settles most texts that read both ways.
  const best =
    readings.find(each => each?.isValid()) ??
    readings.find(each => each?.isPossible());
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

export const formatPhoneNumber = (number: string) =>
  new AsYouType().input(`+${parseDigits(number)}`);
