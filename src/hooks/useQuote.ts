import { useTranslation } from 'react-i18next';
import { describeContent } from '../i18n/describe';
import { selectSenderName } from '../redux/features/peers/peersSelectors';
import {
  ifLoaded,
  selectReference,
} from '../redux/features/references/referencesSelectors';
import type { Message } from '../types/message';
import { oneLine } from '../utils/text';
import { useStoreSelector } from './store';
import { useMessageLine } from './useMessageLine';

/** Who wrote the message that is being answered, and how it starts. */
export function useQuote({
  chatId,
  replyToId,
  excerpt,
}: Pick<Message, 'chatId' | 'replyToId' | 'excerpt'>) {
  const { t } = useTranslation();
  const original = useStoreSelector(state =>
    replyToId ? selectReference(state, chatId, replyToId) : undefined,
  );
  const outsider = useStoreSelector(state =>
    excerpt?.origin ? selectSenderName(state, excerpt.origin, 'fullName') : '',
  );
  const { sender, line } = useMessageLine(ifLoaded(original), 'fullName');
  const words = excerpt ? describeContent(t, excerpt.content) : line;
  return {
    title: sender || outsider || t('chat.reply'),
    line:
      original === 'deleted'
        ? t('chat.deletedMessage')
        : oneLine(words) || t('chat.earlierMessage'),
    isDeleted: original === 'deleted',
  };
}
