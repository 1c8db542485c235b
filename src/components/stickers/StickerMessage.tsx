import { useTranslation } from 'react-i18next';
import { useOnScreen } from '../../hooks/useOnScreen';
import type { Sticker } from '../../types/media';
import type { MediaProps } from '../media/mediaProps';
import { Touchable } from '../Touchable';
import { StickerArt } from './StickerArt';

export function StickerMessage({
  message,
  media,
  onMenu,
}: MediaProps<Sticker>) {
  const { t } = useTranslation();
  const isOnScreen = useOnScreen(message);
  const isEmoji = message.content.type === 'text';
  const { emoji } = media;
  const openMenu = () => onMenu(message.id);
  return (
    <Touchable
      aria-label={isEmoji ? emoji : t('stickers.label', { emoji })}
      accessibilityHint={t('menu.hint')}
      onPress={openMenu}
      onLongPress={openMenu}
    >
      <StickerArt
        sticker={media}
        size={isEmoji ? 96 : 144}
        isOnScreen={isOnScreen}
      />
    </Touchable>
  );
}
