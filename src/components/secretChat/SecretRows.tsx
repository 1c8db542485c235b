import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useStartChat } from '../../hooks/useStartChat';
import { describeTimer } from '../../i18n/describe';
import {
  selectIsSecret,
  selectSecretPartner,
  selectTimer,
  selectWriteBarrier,
} from '../../redux/features/chats/chatsSelectors';
import { KeyRound, Lock, Timer } from '../icons';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsRow } from '../settings/SettingsRow';
import { TimerSheet } from './TimerSheet';

/** In a chat's info: a working secret chat's timer and key, or the way to start one. */
export function SecretRows({
  chatId,
  onKey,
}: {
  chatId: number;
  onKey(): void;
}) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { start } = useStartChat('secret');
  const seconds = useStoreSelector(state => selectTimer(state, chatId));
  const partnerId = useStoreSelector(state =>
    selectSecretPartner(state, chatId),
  );
  const isWorking = useStoreSelector(
    state =>
      selectIsSecret(state, chatId) && !selectWriteBarrier(state, chatId),
  );
  if (partnerId)
    return (
      <SettingsGroup holds="rows">
        <SettingsRow
          icon={Lock}
          label={t('secret.new')}
          onPress={() => start(partnerId)}
        />
      </SettingsGroup>
    );
  if (!isWorking) return null;
  return (
    <SettingsGroup holds="rows">
      <SettingsRow
        icon={Timer}
        label={t('timer.title')}
        summary={describeTimer(t, seconds)}
        onPress={() => setIsChoosing(true)}
      />
      <SettingsRow
        hasDivider
        icon={KeyRound}
        label={t('secretKey.title')}
        summary={t('secretKey.summary')}
        onPress={onKey}
      />
      <TimerSheet
        chatId={chatId}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </SettingsGroup>
  );
}
