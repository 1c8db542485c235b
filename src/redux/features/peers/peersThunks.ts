import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { BotCommand } from '../../../types/bot';
import type { Member, MemberSearch } from '../../../types/chat';
import { withPatience } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { toastOnFailure } from '../toasts/toastsThunks';

/** `peer` is a user id or a username. */
export const findChatWith = (
  peer: number | string,
  onFound?: (chatId: number) => void,
) =>
  toastOnFailure(({ network }) =>
    withPatience(network.findChatWith(peer), ANSWER_PATIENCE_MS).then(onFound),
  );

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
