import { createAction } from '@reduxjs/toolkit';
import type { MediaFile } from '../../../types/media';
import { emptyTable, withRecord, type Table } from '../../../utils/table';
import { mirrorReducer } from '../../networkEvents';

type Halt = 'cancelled' | 'failed';

interface FilesState {
  /** Files that have changed since the message or chat that names them arrived. */
  byId: Table<MediaFile>;
  /** Why a download stopped. It does not start again by itself. */
  halts: Partial<Record<number, Halt>>;
}

export const haltChanged = createAction<{ id: number; halt?: Halt }>(
  'files/haltChanged',
);

export const filesReducer = mirrorReducer<FilesState>(
  { byId: emptyTable, halts: {} },
  (state, event) => {
    if (event.type === 'file')
      return {
        ...state,
        byId: withRecord(state.byId, event.file.id, event.file),
      };
    if (event.type !== 'connection' || event.state !== 'ready') return state;
    // An avatar has no Retry, so a new connection is its second chance.
    const halts = Object.entries(state.halts).filter(
      ([, halt]) => halt === 'cancelled',
    );
    return { ...state, halts: Object.fromEntries(halts) };
  },
  (state, action) =>
    haltChanged.match(action)
      ? {
          ...state,
          halts: { ...state.halts, [action.payload.id]: action.payload.halt },
        }
      : state,
);
