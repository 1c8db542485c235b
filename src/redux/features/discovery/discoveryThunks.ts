import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { CreatedGroup, LinkTarget } from '../../../types/discovery';
import { FailureError, withPatience } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { requireConnection } from '../auth/requireConnection';
import { selectMembership } from '../peers/peersSelectors';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';

export const findContacts =
  (query: string): AppThunk<Promise<number[]>> =>
  (_dispatch, _, { network }) =>
    network.searchContacts(query);

/** TDLib answers both from one request. */
export const searchServer =
  (
    query: string,
  ): AppThunk<Promise<{ ownIds: number[]; publicIds: number[] }>> =>
  async (_dispatch, _, { network }) => {
    const [ownIds, publicIds] = await withPatience(
      Promise.all([
        network.searchChats(query, 'server'),
        network.searchPublic(query),
      ]),
      ANSWER_PATIENCE_MS,
    );
    return { ownIds, publicIds };
  };

/** A kind of link that Linnet has no screen for goes to the browser, if that can take it. */
export const followTelegramLink = (
  link: string,
  open: (target: LinkTarget) => void,
) =>
  toastOnFailure(async ({ network, device }, getState) => {
    const target = await withPatience(
      network.resolveLink(link),
      ANSWER_PATIENCE_MS,
    );
    if (!target) {
      if (/^https?:/i.test(link)) return device.openLink(link);
      throw new FailureError({ reason: 'unsupportedLink' });
    }
    const { chatId } = target;
    const { standing = 'notMember' } =
      selectMembership(getState(), chatId) ?? {};
    open('link' in target && standing !== 'notMember' ? { chatId } : target);
  });

/** `chat` is an id or an invite link. `onAnswer` gets no id while admins have yet to agree. */
export const joinChat =
  (
    chat: number | string,
    onAnswer: (chatId?: number) => void,
  ): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(
      toastOnFailure(async ({ network }) => {
        await requireConnection(getState);
        const chatId = await network.joinChat(chat);
        if (!chatId) dispatch(toastShown({ success: 'joinRequested' }));
        onAnswer(chatId);
      }),
    );

/** It waits however long Telegram takes, since a second try would make a second group. */
export const createGroup =
  (title: string, userIds: number[]): AppThunk<Promise<CreatedGroup>> =>
  async (_dispatch, getState, { network }) => {
    await requireConnection(getState);
    return network.createGroup(title, userIds);
  };

export const startBot = (botId: number, parameter = '') =>
  toastOnFailure(({ network }) => network.startBot(botId, parameter));
