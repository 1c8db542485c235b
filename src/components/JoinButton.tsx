import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch } from '../hooks/store';
import { joinChat } from '../redux/features/discovery/discoveryThunks';
import { Button } from './Button';

interface Props {
  /** A public chat's id, or an invite link. */
  chat: number | string;
  needsApproval: boolean;
  onJoined?(chatId: number): void;
}

export function JoinButton({ chat, needsApproval, onJoined }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'join' });
  const dispatch = useStoreDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [isRequested, setIsRequested] = useState(false);
  async function join() {
    setIsBusy(true);
    await dispatch(
      joinChat(chat, chatId =>
        chatId ? onJoined?.(chatId) : setIsRequested(true),
      ),
    );
    setIsBusy(false);
  }
  const offer = needsApproval ? 'request' : 'join';
  return (
    <Button
      label={t(isRequested ? 'requested' : offer)}
      isBusy={isBusy}
      isDisabled={isRequested}
      onPress={join}
    />
  );
}
