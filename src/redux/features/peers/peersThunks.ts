import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { BotCommand } from '../../../types/bot';
import type { Member, MemberSearch } from '../../../types/chat';
import { withPatience } from '../../../utils/failure';
import { sortByName } from '../../../utils/text';
import type { AppThunk } from '../../types';
import { selectIsOffline } from '../auth/authSelectors';
import { toastOnFailure } from '../toasts/toastsThunks';
import { selectIsOtherPerson, selectSenderName } from './peersSelectors';

/** `peer` is a user id or a username. */
export const findChatWith = (
  peer: number | string,
  onFound?: (chatId: number) => void,
) =>
  toastOnFailure(({ network }, getState) =>
    withPatience(
      network.findChatWith(peer, { isLocal: selectIsOffline(getState()) }),
      ANSWER_PATIENCE_MS,
    ).then(onFound),
  );

/** Among contacts and the user's chats, in the order of their names. */
export const findPeople =
  (query: string): AppThunk<Promise<number[]>> =>
  async (_dispatch, getState, { network }) => {
    const { main, archive } = getState().chats;
    const found = await withPatience(
      Promise.all([
        network.searchContacts(query),
        // A private chat's id is its user's.
        query
          ? network.searchChats(query, 'device')
          : [...main.ids, ...archive.ids],
      ]),
      ANSWER_PATIENCE_MS,
    );
    const state = getState();
    return sortByName(
      [...new Set(found.flat())].filter(id => selectIsOtherPerson(state, id)),
      id => selectSenderName(state, id, 'fullName'),
    );
  };

export const fetchAbout =
  (chatId: number): AppThunk<Promise<string>> =>
  (_dispatch, _, { network }) =>
    network.getAbout(chatId);

export const fetchCommands =
  (chatId: number): AppThunk<Promise<BotCommand[]>> =>
  (_dispatch, _, { network }) =>
    network.getCommands(chatId);

export const findMembers =
  (search: MemberSearch): AppThunk<Promise<Member[]>> =>
  (_dispatch, _, { network }) =>
    network.searchMembers(search);
