import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Info } from '../icons';
import { Note } from '../Note';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsPage } from '../settings/SettingsPage';
import { UserRow } from '../UserRow';

interface Props {
  userIds: number[];
  onDone(): void;
}

/** Shown before a new group opens, if anyone could not be added to it. */
export function MissingPeople({ userIds, onDone }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'newGroup' });
  return (
    <SettingsPage
      title={t('created')}
      footer={<Button label={t('open')} onPress={onDone} />}
    >
      <SettingsGroup holds="rows" title={t('missing')}>
        {userIds.map(userId => (
          <UserRow key={userId} userId={userId} />
        ))}
        <SettingsGroup holds="content">
          <Note icon={Info}>{t('whyMissing')}</Note>
        </SettingsGroup>
      </SettingsGroup>
    </SettingsPage>
  );
}
