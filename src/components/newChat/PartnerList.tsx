import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartChat } from '../../hooks/useStartChat';
import { gutter } from '../../theme/tokens';
import { Spinner } from '../Spinner';
import { UserRow } from '../UserRow';
import { PeopleList } from './PeopleList';

interface Props {
  /** The chat that a tap starts. */
  kind: 'private' | 'secret';
  above: ReactElement;
}

export function PartnerList({ kind, above }: Props) {
  const { t } = useTranslation();
  const { start, busyUserId } = useStartChat(kind);
  return (
    <PeopleList
      above={above}
      renderPerson={userId => (
        <UserRow
          userId={userId}
          inset={gutter.list}
          accessibilityHint={t(`newChat.hint.${kind}`)}
          onPress={() => start(userId)}
        >
          {userId === busyUserId && <Spinner />}
        </UserRow>
      )}
    />
  );
}
