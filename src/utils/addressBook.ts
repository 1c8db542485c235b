import { CONTACTS_PER_TURN, NAME_MAX_LENGTH } from '../config/limits';
import type { DeviceContact, NumberedContact } from '../types/discovery';
import { readSavedNumber } from './phoneNumber';
import { cutText } from './text';
import { pause } from './time';

const fitName = (name: string) => cutText(name.trim(), NAME_MAX_LENGTH);

/** Each distinct number once, under the first name that it was saved with. */
export async function listNumbers(book: DeviceContact[], countries: string[]) {
  const byDigits = new Map<string, NumberedContact>();
  for (const [index, { firstName, lastName, numbers }] of book.entries()) {
    if ((index + 1) % CONTACTS_PER_TURN === 0) await pause(0);
    for (const saved of numbers) {
      const digits = readSavedNumber(saved, countries);
      if (digits && !byDigits.get(digits)?.firstName)
        byDigits.set(digits, {
          digits,
          firstName: fitName(firstName),
          lastName: fitName(lastName),
        });
    }
  }
  return [...byDigits.values()];
}
