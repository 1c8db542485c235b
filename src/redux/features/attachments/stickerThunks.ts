import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { Animation, Sticker, StickerSet } from '../../../types/media';
import { withPatience } from '../../../utils/failure';
import type { AppThunk } from '../../types';
import { sendAside } from '../history/messageThunks';

export const fetchStickerShelf =
  (): AppThunk<Promise<{ recent: Sticker[]; sets: StickerSet[] }>> =>
  async (_dispatch, _, { network }) => {
    const [recent, sets] = await withPatience(
      Promise.all([network.getStickers(), network.getStickerSets()]),
      ANSWER_PATIENCE_MS,
    );
    return { recent, sets };
  };

export const fetchStickers =
  (setId: string): AppThunk<Promise<Sticker[]>> =>
  (_dispatch, _, { network }) =>
    withPatience(network.getStickers(setId), ANSWER_PATIENCE_MS);

export const fetchAnimation =
  (file: { id: number; path: string }): AppThunk<Promise<Animation>> =>
  (_dispatch, _, { network }) =>
    network.getAnimation(file);

export const sendSticker = (
  chatId: number,
  sticker: Sticker,
  replyToId?: number,
) =>
  sendAside(chatId, replyToId, network =>
    network.sendSticker(chatId, sticker, replyToId),
  );
