import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { describeMessage } from '../../i18n/describe';
import { copyText } from '../../redux/features/device/deviceThunks';
import { deleteMessage } from '../../redux/features/history/messageThunks';
import { gutter, radius, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { AiAction } from '../../types/ai';
import type { Message, MessageAbilities } from '../../types/message';
import { wordsIn } from '../../utils/runs';
import { oneLine } from '../../utils/text';
import { AssistantTiles } from '../assistant/AssistantTiles';
import { Confirmation } from '../Confirmation';
import { Copy, Pencil, Trash } from '../icons';
import { Tile, TileRow } from './Tile';

interface Props {
  message: Message;
  abilities: MessageAbilities;
  onEdit(id: number): void;
  onAssist(action: AiAction): void;
  onClose(): void;
}

export function MessageMenu({
  message,
  abilities,
  onEdit,
  onAssist,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { content } = message;
  const words = wordsIn(content);
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  const deletions = [
    {
      isAllowed: abilities.canDeleteForEveryone,
      label: t('menu.deleteForEveryone'),
      forEveryone: true,
    },
    {
      isAllowed: abilities.canDeleteForMe,
      label: t('menu.deleteForMe'),
      forEveryone: false,
    },
  ]
    .filter(({ isAllowed }) => isAllowed)
    .map(({ label, forEveryone }) => ({
      label,
      onPress: closing(() => dispatch(deleteMessage(message, forEveryone))),
    }));

  if (isConfirming) {
    return (
      <Confirmation
        title={t('menu.confirmDelete')}
        warning={t('menu.deleteWarning')}
        choices={deletions}
        onCancel={onClose}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.preview}>
        <Text numberOfLines={2} style={styles.previewText}>
          {oneLine(describeMessage(t, message))}
        </Text>
      </View>
      <TileRow>
        {abilities.canCopy && words && (
          <Tile
            icon={Copy}
            label={t('menu.copy')}
            onPress={closing(() => dispatch(copyText(words.text)))}
          />
        )}
        {abilities.canEdit && content.type === 'text' && (
          <Tile
            icon={Pencil}
            label={t('menu.edit')}
            onPress={closing(() => onEdit(message.id))}
          />
        )}
        {deletions.length > 0 && (
          <Tile
            isDanger
            icon={Trash}
            label={t('menu.delete')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </TileRow>
      <AssistantTiles message={message} onChoose={onAssist} />
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  content: {
    gap: 16,
    paddingHorizontal: gutter.list,
    paddingTop: 6,
    paddingBottom: 20,
  },
  preview: {
    padding: 12,
    borderRadius: radius.medium,
    backgroundColor: colors.field,
  },
  previewText: { ...type.preview, color: colors.text },
}));
