import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type {
  Chat,
  ChatListName,
  MuteScope,
  Report,
  ReportStep,
} from '../../../types/chat';
import { withPatience } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { toastOnFailure } from '../toasts/toastsThunks';

export const toggleChatPin = ({ id, list, isPinned }: Chat) =>
  toastOnFailure(({ network }) => network.setChatPinned(id, list, !isPinned));

export const setMuted = (chatId: number, isMuted: boolean) =>
  toastOnFailure(({ network }) => network.setMuted(chatId, isMuted));

export const setMutedByDefault = (scope: MuteScope, isMuted: boolean) =>
  toastOnFailure(({ network }) => network.setMutedByDefault(scope, isMuted));

export const moveChat = (chatId: number, list: ChatListName) =>
  toastOnFailure(({ network }) => network.moveChat(chatId, list));

export const markChatUnread = (chatId: number) =>
  toastOnFailure(({ network }) => network.setMarkedUnread(chatId, true));

export const markChatRead = ({ id, lastMessage }: Chat) =>
  toastOnFailure(({ network }) =>
    Promise.all([
      network.setMarkedUnread(id, false),
      lastMessage && network.readUpTo(lastMessage),
    ]),
  );

export const leaveChat = (chatId: number) =>
  toastOnFailure(({ network }) => network.leaveChat(chatId));

export const deleteChat = (chatId: number, forEveryone: boolean) =>
  toastOnFailure(({ network }) => network.deleteChat(chatId, forEveryone));

export const setBlocked = (userId: number, isBlocked: boolean) =>
  toastOnFailure(({ network }) => network.setBlocked(userId, isBlocked));

export const sendReport =
  (report: Report): AppThunk<Promise<ReportStep>> =>
  (_dispatch, _, { network }) =>
    withPatience(network.report(report), ANSWER_PATIENCE_MS);

export const findChats =
  ({
    query,
    where,
  }: {
    query: string;
    where: 'device' | 'server';
  }): AppThunk<Promise<number[]>> =>
  (_dispatch, _, { network }) =>
    network.searchChats(query, where);
