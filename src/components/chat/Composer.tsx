import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useDraft } from '../../hooks/useDraft';
import { useQuote } from '../../hooks/useQuote';
import { selectWriteBarrier } from '../../redux/features/chats/chatsSelectors';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { MessageRef } from '../../types/message';
import { InputBar } from './InputBar';
import { QuoteBar } from './QuoteBar';

export interface ComposerHandle {
  /** Adds `text` after what is typed, as a reply. Nothing is sent. */
  addReply(replyToId: number, text: string): void;
}

interface Props {
  ref: Ref<ComposerHandle>;
  chatId: number;
  onSend(): void;
}

function ReplyBar({
  onCancel,
  ...original
}: MessageRef & { onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <QuoteBar
      {...useQuote(original)}
      cancelLabel={t('composer.cancelReply')}
      onCancel={onCancel}
    />
  );
}

export function Composer({ ref, chatId, onSend }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(chatId);
  const barrier = useStoreSelector(state => selectWriteBarrier(state, chatId));
  useImperativeHandle(ref, () => ({ addReply: draft.addReply }));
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
        >
          {draft.replyToId !== undefined && (
            <ReplyBar
              chatId={chatId}
              id={draft.replyToId}
              onCancel={draft.cancelReply}
            />
          )}
        </InputBar>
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
