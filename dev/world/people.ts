// Invented people, on numbers that are reserved for fiction.
import { randomBytes } from 'node:crypto';
import type { Profile } from '../../test/loopback/model';

export const people = {
  maya: {
    firstName: 'Maya',
    lastName: 'Lindqvist',
    username: 'mayalind',
    phone: '+12025550101',
  },
  theo: {
    firstName: 'Theo',
    lastName: 'Okafor',
    username: 'theo_okafor',
    phone: '+12025550102',
  },
  giulia: {
    firstName: 'Giulia',
    lastName: 'Ferraro',
    username: 'giuliaf',
    phone: '+12025550103',
    password: `finch-${randomBytes(3).toString('hex')}`,
    passwordHint: 'a small bird',
  },
  noor: { firstName: 'Noor', lastName: 'Haddad', phone: '+12025550104' },
  mateo: {
    firstName: 'Mateo',
    lastName: 'Ibáñez',
    username: 'mateo_ib',
    phone: '+12025550105',
  },
  camille: { firstName: 'Camille', lastName: 'Roux', phone: '+12025550106' },
  jonas: { firstName: 'Jonas', lastName: 'Weber', phone: '+12025550107' },
  tides: {
    firstName: 'Tide Times',
    username: 'tide_times_bot',
    botCommands: [
      { command: 'today', description: 'Today’s tides' },
      { command: 'weekend', description: 'Saturday and Sunday' },
    ],
  },
} satisfies Record<string, Profile>;

export type Person = keyof typeof people;
