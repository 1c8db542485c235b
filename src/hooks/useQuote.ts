import { useTranslation } from 'react-i18next';
import { describeMessage } from '../i18n/describe';
import { selectMessage } from '../redux/features/history/historySelectors';
import { selectSenderName } from '../redux/features/peers/peersSelectors';
import type { MessageRef } from '../types/message';
import { oneLine } from '../utils/text';
import { useStoreSelector } from './store';

/** Who wrote a replied-to message and how it starts, if it is loaded. */
export function useQuote({ chatId, id }: MessageRef) {
  const { t } = useTranslation();
  const message = useStoreSelector(state => selectMessage(state, chatId, id));
  const name = useStoreSelector(
    state => message && selectSenderName(state, message.senderId, 'fullName'),
  );
  return message
    ? {
        title: name || t('common.deletedAccount'),
        line: oneLine(describeMessage(t, message, name)),
      }
    : { title: t('chat.reply'), line: t('chat.earlierMessage') };
}
