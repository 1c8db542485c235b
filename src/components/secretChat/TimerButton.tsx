import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import {
  selectTimer,
  selectWriteBarrier,
} from '../../redux/features/chats/chatsSelectors';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Timer, TimerOff } from '../icons';
import { TimerSheet } from './TimerSheet';

/** In a secret chat's header, while it can be written in. */
export function TimerButton({ chatId }: { chatId: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = useStoreSelector(state => selectTimer(state, chatId) > 0);
  if (useStoreSelector(state => selectWriteBarrier(state, chatId))) return null;
  return (
    <>
      <IconButton
        icon={isSet ? Timer : TimerOff}
        label={t('timer.title')}
        color={colors.onPrimary}
        size={20}
        onPress={() => setIsOpen(true)}
      />
      <TimerSheet
        chatId={chatId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
