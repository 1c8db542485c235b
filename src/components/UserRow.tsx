import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../hooks/store';
import { selectUser } from '../redux/features/peers/peersSelectors';
import { PeerRow } from './PeerRow';

type Props = Omit<ComponentProps<typeof PeerRow>, 'name' | 'detail'> & {
  userId: number;
  /** In place of the name on Telegram. */
  name?: string;
};

export function UserRow({ userId, name, ...row }: Props) {
  const { t } = useTranslation();
  const user = useStoreSelector(state => selectUser(state, userId));
  return (
    <PeerRow
      {...row}
      peerId={userId}
      name={name || user?.fullName || t('common.deletedAccount')}
      detail={user?.username && `@${user.username}`}
    />
  );
}
