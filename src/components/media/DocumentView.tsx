import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useInk } from '../../hooks/useInk';
import { useTransfer } from '../../hooks/useTransfer';
import { openDocument } from '../../redux/features/files/filesThunks';
import { MIN_TOUCH_SIZE, type } from '../../theme/tokens';
import type { Document } from '../../types/media';
import { extensionOf } from '../../utils/media/fileName';
import { FileText } from '../icons';
import { Touchable } from '../Touchable';
import { Disc } from './Disc';
import type { MediaProps } from './mediaProps';
import { TransferButton } from './TransferButton';

export function DocumentView({ message, media, onMenu }: MediaProps<Document>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const ink = useInk(message.isOutgoing);
  const transfer = useTransfer(message, media.file, false);
  const disc = { size: MIN_TOUCH_SIZE, fill: ink.fill, ink: ink.onFill };
  // A long name is cut short, and its kind must not go with its end.
  const extension = extensionOf(media.name).slice(1).toUpperCase();
  const color = { color: ink.text };
  return (
    <View style={styles.row}>
      <TransferButton transfer={transfer} {...disc} />
      <Touchable
        accessibilityHint={t('media.openHint')}
        onPress={() => dispatch(openDocument(message.chatId, media))}
        onLongPress={() => onMenu(message.id)}
        style={[styles.row, styles.rest]}
      >
        {transfer.status === 'ready' && <Disc icon={FileText} {...disc} />}
        <View style={styles.rest}>
          <Text numberOfLines={2} style={[styles.name, color]}>
            {media.name}
          </Text>
          <Text numberOfLines={1} style={[styles.size, color]}>
            {[transfer.describe(), extension].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  rest: { flex: 1 },
  name: { ...type.name, textAlign: 'left' },
  size: { ...type.caption, fontVariant: ['tabular-nums'] },
});
