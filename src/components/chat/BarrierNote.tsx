import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useChatActions } from '../../hooks/useChatActions';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { WriteBarrier } from '../../types/chat';
import { Button } from '../Button';

/** In the composer's place: why the user cannot write. */
export function BarrierNote({
  chatId,
  barrier,
}: {
  chatId: number;
  barrier: WriteBarrier;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unblock = useChatActions(chatId).quick.find(
    ({ name }) => name === 'unblock',
  );
  return (
    <View style={styles.note}>
      <Text style={styles.reason}>{t(`chat.barrier.${barrier}`)}</Text>
      {unblock && (
        <Button
          kind="link"
          label={t('chatAction.unblock')}
          onPress={unblock.run}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  reason: {
    ...type.body,
    flexShrink: 1,
    paddingVertical: 16,
    color: colors.muted,
    textAlign: 'center',
  },
}));
