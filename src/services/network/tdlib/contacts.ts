import { SEARCH_PAGE_SIZE } from '../../../config/limits';
import type { ContactsClient } from '../NetworkClient';
import type { Request } from './connection';

/** An app's own option lives in the encrypted database, and is erased with it. */
const RECORD_OPTION = 'x_v1_imported_numbers';

export const createContactsClient = (request: Request): ContactsClient => ({
  async searchContacts(query) {
    const { user_ids } = await (query
      ? request({ _: 'searchContacts', query, limit: SEARCH_PAGE_SIZE })
      : request({ _: 'getContacts' }));
    return user_ids;
  },
  // Not changeImportedContacts, which deletes whoever a partly shared address book lacks.
  async importContacts(contacts) {
    const { user_ids } = await request({
      _: 'importContacts',
      contacts: contacts.map(({ digits, firstName, lastName }) => ({
        _: 'importedContact',
        phone_number: `+${digits}`,
        first_name: firstName || `+${digits}`,
        last_name: lastName,
      })),
    });
    return user_ids;
  },
  async getImportRecord() {
    const option = await request({ _: 'getOption', name: RECORD_OPTION });
    return option._ === 'optionValueString'
      ? JSON.parse(option.value)
      : undefined;
  },
  async setImportRecord(record) {
    await request({
      _: 'setOption',
      name: RECORD_OPTION,
      value: { _: 'optionValueString', value: JSON.stringify(record) },
    });
  },
});
