import type Contacts from 'react-native-contacts';
import type { DeviceContact } from '../../types/discovery';

/** Only with the permission: without it, the library crashes the app on Android. */
export async function readAddressBook(): Promise<DeviceContact[]> {
  // Loaded only now, because on iOS the library builds a contact editor as it starts.
  const library: typeof Contacts = require('react-native-contacts').default;
  const contacts = await library.getAllWithoutPhotos();
  // Whatever the types say, Android gives null for a missing part.
  return contacts.map(
    ({ givenName, familyName, displayName, company, phoneNumbers }) => ({
      firstName: givenName || familyName || company || '',
      // Android puts the whole name in place of a missing given name.
      lastName: (givenName && givenName !== displayName && familyName) || '',
      numbers: phoneNumbers.map(({ number }) => number),
    }),
  );
}
