import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks/useQuote';
import type { Message } from '../../types/message';
import { InsetCard } from './InsetCard';

interface Props {
  message: Message;
  onPress?(): void;
  onLongPress(): void;
}

/** One line of the original, so that the row keeps its height while that loads. */
export function ReplyQuote({ message, onPress, onLongPress }: Props) {
  const { t } = useTranslation();
  const { title, line, isDeleted } = useQuote(message);
  return (
    <InsetCard
      title={title}
      body={line}
      bodyLines={1}
      isOutgoing={message.isOutgoing}
      hint={t('chat.showOriginal')}
      onPress={isDeleted ? undefined : onPress}
      onLongPress={onLongPress}
    />
  );
}
