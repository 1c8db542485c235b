import { createAction } from '@reduxjs/toolkit';
import type { Upload } from '../../../types/media';
import type { MessageRef } from '../../../types/message';
import type { NetworkEvent } from '../../../types/networkEvent';
import { mediaIn } from '../../../utils/media/content';
import { mirrorReducer } from '../../networkEvents';

/** The files above a chat's composer. It outlasts a visit to another chat. */
export interface Tray {
  uploads: Upload[];
  /** How many more are being made ready. */
  stagingCount: number;
}

interface AttachmentsState {
  /** By chat id. */
  trays: Partial<Record<number, Tray>>;
  /** Messages whose files have not reached the server. */
  unsent: MessageRef[];
  /** The message that a sticker or the like last answered. */
  answered?: MessageRef;
}

export const EMPTY_TRAY: Tray = { uploads: [], stagingCount: 0 };

export const trayChanged = createAction<{ chatId: number; tray: Tray }>(
  'attachments/trayChanged',
);

export const replySent = createAction<MessageRef>('attachments/replySent');

function unsentAfter(unsent: MessageRef[], event: NetworkEvent) {
  if (event.type === 'messageAdded' || event.type === 'messageSettled') {
    const { chatId, id, sendState, content } = event.message;
    if (!mediaIn(content)) return unsent;
    const rest =
      'oldId' in event ? without(unsent, chatId, [event.oldId]) : unsent;
    return sendState === 'sent' ? rest : [...rest, { chatId, id }];
  }
  return event.type === 'messagesDeleted'
    ? without(unsent, event.chatId, event.ids)
    : unsent;
}

const without = (messages: MessageRef[], chatId: number, ids: number[]) =>
  messages.filter(each => each.chatId !== chatId || !ids.includes(each.id));

export const attachmentsReducer = mirrorReducer<AttachmentsState>(
  { trays: {}, unsent: [] },
  (state, event) => {
    const unsent = unsentAfter(state.unsent, event);
    return unsent === state.unsent ? state : { ...state, unsent };
  },
  (state, action) => {
    if (replySent.match(action)) return { ...state, answered: action.payload };
    if (!trayChanged.match(action)) return state;
    const { chatId, tray } = action.payload;
    return { ...state, trays: { ...state.trays, [chatId]: tray } };
  },
);
