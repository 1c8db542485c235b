import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useDraft } from '../../hooks/useDraft';
import { selectWriteBarrier } from '../../redux/features/chats/chatsSelectors';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { InputBar } from './InputBar';

export function Composer({
  chatId,
  onSend,
}: {
  chatId: number;
  onSend(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(chatId);
  const barrier = useStoreSelector(state => selectWriteBarrier(state, chatId));
  return (
    <>
      {barrier && (
        <Text style={styles.barrier}>{t(`chat.barrier.${barrier}`)}</Text>
      )}
      {/* Text typed before the right to write was lost stays within reach. */}
      {(!barrier || draft.text !== '') && (
        <InputBar
          text={draft.text}
          onChange={draft.setText}
          onSubmit={() => {
            onSend();
            return draft.send();
          }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  barrier: {
    ...type.body,
    padding: 16,
    color: colors.muted,
    textAlign: 'center',
  },
}));
