import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch } from '../hooks/store';
import { useBusy } from '../hooks/useBusy';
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
  const [isBusy, during] = useBusy();
  const [isRequested, setIsRequested] = useState(false);
  const join = () =>
    during(
      dispatch(
        joinChat(chat, chatId =>
          chatId ? onJoined?.(chatId) : setIsRequested(true),
        ),
      ),
    );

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
