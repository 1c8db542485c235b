// The questions asked before a message is deleted, pinned or unpinned, or its poll closed.
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { closePoll } from '../../redux/features/attachments/pollThunks';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  pinMessage,
  unpinMessage,
} from '../../redux/features/history/interactionThunks';
import { deleteMessage } from '../../redux/features/history/messageThunks';
import type { MessageAbilities, MessageRef } from '../../types/message';
import { ActionPrompt } from '../ActionPrompt';

interface Props {
  message: MessageRef;
  onClose(): void;
}

export function DeletePrompt({
  message,
  abilities,
  onClose,
}: Props & { abilities: MessageAbilities }) {
  const { t } = useTranslation('translation', { keyPrefix: 'menu' });
  return (
    <ActionPrompt
      title={t('confirmDelete')}
      warning={t('deleteWarning')}
      onClose={onClose}
      choices={[
        abilities.canDeleteForEveryone && {
          label: t('deleteForEveryone'),
          work: deleteMessage(message, true),
        },
        abilities.canDeleteForMe && {
          label: t('deleteForMe'),
          work: deleteMessage(message, false),
        },
      ]}
    />
  );
}

const PIN_CHOICES = {
  saved: [['forMe', 'me']],
  private: [
    ['forBoth', 'everyone'],
    ['forMe', 'me'],
  ],
  shared: [
    ['quietly', 'everyoneQuietly'],
    ['loudly', 'everyone'],
  ],
} as const;

export function PinPrompt({ message, onClose }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'pins' });
  const audience = useStoreSelector(state => {
    if (message.chatId === state.peers.ownId) return 'saved';
    return selectChat(state, message.chatId)?.userId ? 'private' : 'shared';
  });
  return (
    <ActionPrompt
      title={t('confirm')}
      warning={t('explanation')}
      onClose={onClose}
      choices={PIN_CHOICES[audience].map(([label, reach], index) => ({
        label: t(label),
        kind: index === 0 ? 'primary' : 'quiet',
        work: pinMessage(message, reach),
      }))}
    />
  );
}

export function UnpinPrompt({ message, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <ActionPrompt
      title={t('pins.confirmUnpin')}
      warning={t('pins.unpinWarning')}
      onClose={onClose}
      choices={[{ label: t('menu.unpin'), work: unpinMessage(message) }]}
    />
  );
}

export function ClosePollPrompt({ message, onClose }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'poll' });
  return (
    <ActionPrompt
      title={t('confirmClose')}
      warning={t('closeWarning')}
      onClose={onClose}
      choices={[{ label: t('close'), work: closePoll(message) }]}
    />
  );
}
