import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Sticker } from '../../types/media';
import { Touchable } from '../Touchable';
import { StickerArt } from './StickerArt';

interface Props {
  stickers: Sticker[];
  onChoose(sticker: Sticker): void;
}

export function StickerGrid({ stickers, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={stickers}
      numColumns={4}
      initialNumToRender={6}
      windowSize={2}
      keyExtractor={({ file }) => String(file.id)}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <Touchable
          aria-label={t('stickers.label', { emoji: item.emoji })}
          onPress={() => onChoose(item)}
          style={styles.cell}
        >
          <StickerArt isThumbnail isOnScreen sticker={item} size={68} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: 12 },
  cell: { width: '25%', alignItems: 'center', paddingVertical: 8 },
});
