import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { describeMessage } from '../i18n/describe';
import { selectNamesIn } from '../redux/features/peers/peersSelectors';
import type { Message } from '../types/message';
import { useStoreSelector } from './store';

/** Who sent a message, and what it says in plain words. */
export function useMessageLine(
  message: Message | undefined,
  form: 'firstName' | 'fullName',
) {
  const { t } = useTranslation();
  const names = useStoreSelector(
    state => message && selectNamesIn(state, message, form),
    shallowEqual,
  );
  return {
    sender: names?.sender ?? '',
    line: message && names ? describeMessage(t, message, names) : '',
  };
}
