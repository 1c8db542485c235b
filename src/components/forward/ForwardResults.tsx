import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { describeFailure } from '../../i18n/describe';
import { toastShown } from '../../redux/features/toasts/toastsSlice';
import { useTheme } from '../../theme/useTheme';
import { CircleAlert, CircleCheck } from '../icons';
import { TargetRow } from './TargetRow';

export function ForwardResults({ onAllSent }: { onAllSent(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const forwards = useStoreSelector(state => state.forwarding);
  const areAllSent = forwards.every(({ sendState }) => sendState === 'sent');
  const finish = useEffectEvent(() => {
    dispatch(toastShown({ success: 'forwarded' }));
    onAllSent();
  });
  useEffect(() => {
    if (areAllSent) finish();
  }, [areAllSent]);

  const marks = {
    pending: <ActivityIndicator aria-hidden color={colors.icon} />,
    sent: <CircleCheck size={24} color={colors.success} />,
    failed: <CircleAlert size={24} color={colors.danger} />,
  };
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {forwards.map(({ chatId, sendState, failure }) => (
        <TargetRow
          key={chatId}
          chatId={chatId}
          detail={
            failure
              ? t('chat.notSent', { reason: describeFailure(t, failure) })
              : t(sendState === 'sent' ? 'delivery.sent' : 'forward.pending')
          }
        >
          {marks[sendState]}
        </TargetRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 8 } });
