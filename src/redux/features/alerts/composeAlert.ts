import { i18n } from '../../../i18n';
import { describeMessage } from '../../../i18n/describe';
import type { Alert, AlertItem } from '../../../types/alert';
import { oneLine } from '../../../utils/text';
import type { RootState } from '../../types';
import { isGroup, selectChat } from '../chats/chatsSelectors';
import { selectNamesIn } from '../peers/peersSelectors';

/** The words of a chat's alert. */
export function composeAlert(
  state: RootState,
  chatId: number,
  items: AlertItem[],
): Omit<Alert, 'tone'> {
  const { t } = i18n;
  const chat = selectChat(state, chatId);
  const bare = { chatId, body: t('alerts.bare'), lines: [], isGroup: false };
  // A chat that is not known yet could be a secret one.
  if (!chat || chat.type === 'secret') return bare;

  const title = chat.title || t('common.deletedAccount');
  const latest = items.at(-1)?.message;
  if (!latest || !state.settings.alerts.showsText) return { ...bare, title };

  const lines = items.flatMap(({ message, date }) => {
    if (!message) return [];
    const names = selectNamesIn(state, message, 'fullName');
    const text = oneLine(describeMessage(t, message, names));
    return { sender: names.sender, text, date };
  });
  const { sender, text } = lines[lines.length - 1];
  const namesSender = isGroup(chat) && latest.content.type !== 'service';
  return {
    chatId,
    title,
    body: namesSender ? `${sender}: ${text}` : text,
    lines,
    isGroup: isGroup(chat),
  };
}
