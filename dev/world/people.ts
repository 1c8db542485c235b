// Invented people, on numbers that are reserved for fiction.
import { randomBytes } from 'node:crypto';
import type { Profile } from '../../test/loopback/model';

const HARBOURS = ['North Quay', 'Lighthouse Point'];
const fullTable = { text: 'Full table', url: 'https://example.org/tides' };

export const weekendTides = {
  text: 'Saturday: high 09:24 (5.8 m), low 15:51\nSunday: high 10:06 (5.6 m), low 16:33',
  buttons: [[{ text: 'In feet' }, fullTable]],
};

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
    about: 'Waders, mostly. Will walk a long way for a bun.',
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
  priya: {
    firstName: 'Priya',
    lastName: 'Raman',
    username: 'priya_rings',
    phone: '+12025550108',
  },
  anders: {
    firstName: 'Anders',
    lastName: 'Holm',
    phone: '+12025550109',
    refusesGroups: true,
  },
  tides: {
    firstName: 'Tide Times',
    username: 'tide_times_bot',
    botCommands: [
      { command: 'today', description: 'Today’s tides' },
      { command: 'weekend', description: 'Saturday and Sunday' },
      { command: 'harbour', description: 'Choose your harbour' },
    ],
    about: 'High and low water along the coast.',
    botScript: [
      { when: '/start', says: { text: 'Hello! Try /today or /weekend.' } },
      {
        when: '/today',
        says: { text: 'Today: high 07:58 (5.9 m), low 14:20' },
      },
      { when: '/weekend', says: weekendTides },
      { when: 'In metres', says: weekendTides },
      {
        when: 'In feet',
        notice: 'Heights are now in feet',
        says: {
          text: 'Saturday: high 09:24 (19 ft), low 15:51\nSunday: high 10:06 (18 ft), low 16:33',
          buttons: [[{ text: 'In metres' }, fullTable]],
        },
      },
      {
        when: '/harbour',
        says: {
          text: 'Which harbour?',
          keyboard: { rows: [HARBOURS], isOneTime: true },
        },
      },
      ...HARBOURS.map(when => ({
        when,
        says: { text: `Tides are now for ${when}.` },
      })),
    ],
  },
} satisfies Record<string, Profile>;

export type Person = keyof typeof people;

/** In the phone's address book, but not yet anyone's Telegram contacts. */
export const STRANGERS = ['priya', 'anders'];
