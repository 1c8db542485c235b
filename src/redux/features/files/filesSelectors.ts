import type { MediaFile } from '../../../types/media';
import type { Message } from '../../../types/message';
import { lookUp } from '../../../utils/table';
import type { RootState } from '../../types';
import { selectChat } from '../chats/chatsSelectors';

export function selectFile(state: RootState, named: MediaFile): MediaFile {
  const file = lookUp(state.files.byId, named.id) ?? named;
  return !file.path && named.successor
    ? selectFile(state, named.successor)
    : file;
}

export const selectCanExport = (state: RootState, message: Message) =>
  !message.isProtected &&
  !message.timer &&
  !selectChat(state, message.chatId)?.isProtected;
