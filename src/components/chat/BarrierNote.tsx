import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatActions } from '../../hooks/useChatActions';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useStartChat } from '../../hooks/useStartChat';
import { selectSecretPartner } from '../../redux/features/chats/chatsSelectors';
import { selectMembership } from '../../redux/features/peers/peersSelectors';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { WriteBarrier } from '../../types/chat';
import { Button } from '../Button';
import { JoinButton } from '../JoinButton';

/** In the composer's place: why the user cannot write, or the way to. */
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
  const identity = useChatIdentity(chatId);
  const partnerId = useStoreSelector(state =>
    selectSecretPartner(state, chatId),
  );
  const { start, busyUserId } = useStartChat('secret');
  const entry = useStoreSelector(
    state => selectMembership(state, chatId)?.entry,
  );
  if (barrier === 'notMember' && entry)
    return (
      <View style={styles.join}>
        <JoinButton chat={chatId} needsApproval={entry === 'byRequest'} />
      </View>
    );
  return (
    <View style={styles.note}>
      <Text style={[styles.reason, !unblock && !partnerId && styles.alone]}>
        {t(`chat.barrier.${barrier}`, identity)}
      </Text>
      {unblock && (
        <Button
          kind="link"
          label={t('chatAction.unblock')}
          onPress={unblock.run}
        />
      )}
      {partnerId !== undefined && (
        <Button
          kind="link"
          label={t('secret.again')}
          isBusy={busyUserId !== undefined}
          onPress={() => start(partnerId)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
  },
  reason: {
    ...type.body,
    flex: 1,
    paddingVertical: 16,
    color: colors.muted,
  },
  join: { padding: gutter.composer },
  alone: { textAlign: 'center' },
}));
