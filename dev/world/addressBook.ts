import type { DeviceContact } from '../../src/types/discovery';

/** The simulated phone's contacts, with numbers in the forms that people save. */
export const addressBook: DeviceContact[] = [
  { firstName: 'Maya', lastName: 'Lindqvist', numbers: ['+1 202 555 0101'] },
  {
    firstName: 'Theo',
    lastName: 'Okafor',
    numbers: ['(202) 555-0102', '+12025550102'],
  },
  { firstName: 'Giulia', lastName: '', numbers: ['001 202 555 0103'] },
  {
    firstName: 'Priya',
    lastName: '(ringing group)',
    numbers: ['202-555-0190', '202.555.0108'],
  },
  { firstName: 'Uncle', lastName: 'Anders', numbers: ['1-202-555-0109'] },
  { firstName: 'Dentist', lastName: '', numbers: ['202-555-0191 ext. 4'] },
  { firstName: 'Voicemail', lastName: '', numbers: ['*86'] },
];
