import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { describeMessage } from '../i18n/describe';
import { selectSenderName } from '../redux/features/peers/peersSelectors';
import type { Message } from '../types/message';
import { useStoreSelector } from './store';

/** Who sent a message, and what it says in plain words. */
export function useMessageLine(
  message: Message | undefined,
  form: 'firstName' | 'fullName',
) {
  const { t } = useTranslation();
  const names = useStoreSelector(state => {
    const nameOf = (id: number) =>
      selectSenderName(state, id, form) || t('common.deletedAccount');
    const others =
      message?.content.type === 'service' ? message.content.userIds : undefined;
    return {
      sender: message ? nameOf(message.senderId) : '',
      others: others?.map(nameOf).join(', '),
    };
  }, shallowEqual);
  return {
    sender: names.sender,
    line: message ? describeMessage(t, message, names) : '',
  };
}
