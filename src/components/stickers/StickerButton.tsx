import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch } from '../../hooks/store';
import { sendSticker } from '../../redux/features/attachments/stickerThunks';
import type { Sticker } from '../../types/media';
import { ComposerButton } from '../chat/ComposerButton';
import * as icons from '../icons';
import { Sheet } from '../Sheet';
import { StickerPicker } from './StickerPicker';

interface Props {
  chatId: number;
  replyToId?: number;
}

export function StickerButton({ chatId, replyToId }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('stickers.title');
  const close = () => setIsOpen(false);

  function send(sticker: Sticker) {
    close();
    dispatch(sendSticker(chatId, sticker, replyToId));
  }

  return (
    <>
      <ComposerButton
        icon={icons.Sticker}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} label={label} size="medium" onClose={close}>
        <StickerPicker onChoose={send} />
      </Sheet>
    </>
  );
}
