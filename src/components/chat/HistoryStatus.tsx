import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPINNER_DELAY_MS } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useLasting } from '../../hooks/useLasting';
import { describeFailure } from '../../i18n/describe';
import {
  selectIsSecret,
  selectWriteBarrier,
} from '../../redux/features/chats/chatsSelectors';
import { selectWindow } from '../../redux/features/history/historySelectors';
import { historyRetried } from '../../redux/features/history/historySlice';
import { Avatar } from '../Avatar';
import { ErrorState } from '../ErrorState';
import { Explanation } from '../Explanation';
import { SecretIntroduction } from '../secretChat/SecretIntroduction';
import { Spinner } from '../Spinner';

/** Before the oldest loaded message, that more are to come. With none, why not. */
export const HistoryStatus = memo(({ chatId }: { chatId: number }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const identity = useChatIdentity(chatId);
  const failure = useStoreSelector(
    state => selectWindow(state, chatId)?.failure,
  );
  const hasOlder = useStoreSelector(
    state => selectWindow(state, chatId)?.hasOlder ?? true,
  );
  const isEmpty = useStoreSelector(
    state => selectWindow(state, chatId)?.ids.length === 0,
  );
  const barrier = useStoreSelector(state => selectWriteBarrier(state, chatId));
  const isSecret = useStoreSelector(state => selectIsSecret(state, chatId));
  const isSlow = useLasting(hasOlder, SPINNER_DELAY_MS);

  if (failure) {
    return (
      isEmpty && (
        <ErrorState
          title={t('chat.failed')}
          reason={describeFailure(t, failure)}
          onRetry={() => dispatch(historyRetried({ chatId }))}
        />
      )
    );
  }
  if (hasOlder) return isSlow && <Spinner style={styles.spinner} />;
  if (isEmpty && isSecret) return <SecretIntroduction />;
  return (
    isEmpty && (
      <Explanation
        picture={<Avatar {...identity} size={88} />}
        title={t('chat.empty')}
        text={barrier ? undefined : t('chat.emptyHint')}
      />
    )
  );
});

const styles = StyleSheet.create({ spinner: { padding: 16 } });
