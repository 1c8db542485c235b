import { nanoid } from '@reduxjs/toolkit';
import { CONTACTS_PER_IMPORT } from '../../../config/limits';
import type { Services } from '../../../services/Services';
import type { ImportRecord, NumberedContact } from '../../../types/discovery';
import { listNumbers } from '../../../utils/addressBook';
import { attempt } from '../../../utils/failure';
import { regionOfNumber } from '../../../utils/phoneNumber';
import { sortByName } from '../../../utils/text';
import type { AppThunk, RootState } from '../../types';
import {
  selectIsOtherPerson,
  selectOwnUser,
  selectUser,
} from '../peers/peersSelectors';
import { friendsChanged, type FriendsState } from './friendsSlice';

interface Run {
  state(): RootState;
  report(change: Partial<FriendsState>): void;
  /** False after a sign-out, when the network already speaks for the next account. */
  isLive(): boolean;
}

function toMatches(
  state: RootState,
  numbers: NumberedContact[],
  userIds: Map<string, number>,
) {
  const names = new Map<number, string>();
  for (const { digits, firstName, lastName } of numbers) {
    const userId = userIds.get(digits);
    if (userId && selectIsOtherPerson(state, userId) && !names.get(userId))
      names.set(userId, `${firstName} ${lastName}`.trim());
  }
  return sortByName(
    [...names].map(([userId, deviceName]) => ({ userId, deviceName })),
    ({ deviceName }) => deviceName,
  );
}

/** The account's Telegram contacts, by number. */
function knownNumbers(
  state: RootState,
  contactIds: number[],
  record: ImportRecord,
) {
  const current = new Set(contactIds);
  return new Map([
    // Telegram can match a number in another form than the one it shows.
    ...Object.entries(record).filter(([, userId]) => current.has(userId)),
    ...contactIds.map(id => [selectUser(state, id)?.phone ?? '', id] as const),
  ]);
}

async function match(
  { network, device }: Services,
  run: Run,
  consents: boolean,
) {
  const stored = await network.getImportRecord();
  const needsConsent = !stored && !consents;
  run.report({ needsConsent });
  if (needsConsent || !run.isLive()) return;
  const record = stored ?? {};
  if (!stored) await network.setImportRecord(record);

  const countries = [
    regionOfNumber(selectOwnUser(run.state())?.phone ?? ''),
    device.locale.country,
  ];
  const [numbers, contactIds] = await Promise.all([
    device.readAddressBook().then(book => listNumbers(book, countries)),
    network.searchContacts(''),
  ]);
  const userIds = knownNumbers(run.state(), contactIds, record);
  const showMatches = () =>
    run.report({ matches: toMatches(run.state(), numbers, userIds) });
  showMatches();

  // Importing someone who is a contact already would overwrite the name the user gave them.
  const fresh = numbers.filter(
    ({ digits }) => !userIds.has(digits) && !(digits in record),
  );
  if (fresh.length === 0) return;
  try {
    for (
      let done = 0;
      done < fresh.length && run.isLive();
      done += CONTACTS_PER_IMPORT
    ) {
      run.report({ progress: { done, total: fresh.length } });
      const batch = fresh.slice(done, done + CONTACTS_PER_IMPORT);
      const found = await network.importContacts(batch);
      for (const [index, { digits }] of batch.entries()) {
        record[digits] = found[index];
        userIds.set(digits, found[index]);
      }
    }
  } finally {
    showMatches();
    if (run.isLive()) await network.setImportRecord(record);
  }
}

/** Sends Telegram the numbers that it has not had yet, once the user has agreed to that. */
export const matchContacts =
  ({ consents = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    if (getState().friends.runId) return;
    const runId = nanoid();
    dispatch(friendsChanged({ runId, failure: undefined }));
    const run: Run = {
      state: getState,
      isLive: () => getState().friends.runId === runId,
      report: change => run.isLive() && dispatch(friendsChanged(change)),
    };
    const failure = await attempt(match(services, run, consents));
    run.report({ runId: undefined, progress: undefined, failure });
  };
