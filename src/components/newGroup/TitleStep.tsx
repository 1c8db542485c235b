import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_TITLE_MAX_LENGTH } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useBackButton } from '../../hooks/useBackButton';
import { describeFailure } from '../../i18n/describe';
import { createGroup } from '../../redux/features/discovery/discoveryThunks';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import type { CreatedGroup } from '../../types/discovery';
import { failureOf } from '../../utils/failure';
import { countCharacters } from '../../utils/text';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ConnectionBanner } from '../ConnectionBanner';
import { Field } from '../Field';
import { Users } from '../icons';
import { Masthead } from '../Masthead';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsPage } from '../settings/SettingsPage';

const NAMES_SHOWN = 5;

interface Props {
  userIds: number[];
  typed: string;
  onType(text: string): void;
  onBack(): void;
  onCreated(group: CreatedGroup): void;
}

export function TitleStep({
  userIds,
  typed,
  onType,
  onBack,
  onCreated,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const names = useStoreSelector(state =>
    userIds
      .slice(0, NAMES_SHOWN)
      .map(id => selectSenderName(state, id, 'firstName'))
      .join(', '),
  );
  const title = typed.trim();
  // Coming back to a fresh button would allow a second group.
  const goBack = () => isBusy || onBack();
  useBackButton(goBack);

  async function submit() {
    const excess = countCharacters(title) - GROUP_TITLE_MAX_LENGTH;
    if (!title) return setError(t('failure.untitledGroup'));
    if (excess > 0) return setError(t('composer.tooLong', { count: excess }));
    setError(undefined);
    setIsBusy(true);
    try {
      onCreated(await dispatch(createGroup(title, userIds)));
    } catch (refusal) {
      setError(describeFailure(t, failureOf(refusal)));
      setIsBusy(false);
    }
  }

  return (
    <SettingsPage
      title={t('newGroup.title')}
      onBack={isBusy ? undefined : onBack}
      header={<ConnectionBanner />}
    >
      <SettingsGroup holds="content">
        <Masthead
          picture={
            <Avatar name={title} icon={title ? undefined : Users} size={96} />
          }
        />
        <Field
          autoFocus
          autoCapitalize="sentences"
          editable={!isBusy}
          label={t('newGroup.name')}
          hint={t('newGroup.members', {
            names,
            count: Math.max(userIds.length - NAMES_SHOWN, 0),
          })}
          value={typed}
          error={error}
          onChangeText={text => {
            setError(undefined);
            onType(text);
          }}
          onSubmitEditing={isBusy ? undefined : submit}
        />
        <Button label={t('newGroup.create')} isBusy={isBusy} onPress={submit} />
      </SettingsGroup>
    </SettingsPage>
  );
}
