import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { Info } from '../components/icons';
import { Logo } from '../components/Logo';
import { Masthead } from '../components/Masthead';
import { Note } from '../components/Note';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import licences from '../config/licences.json';
import type { ScreenProps } from '../types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('about.title')}>
      <SettingsGroup holds="content">
        <Masthead
          picture={<Logo size={72} />}
          title={t('appName')}
          detail={t('about.version', { version })}
        />
        <Note icon={Info} tone="text">
          {t('about.unofficial')}
        </Note>
      </SettingsGroup>
      <SettingsGroup holds="rows" title={t('about.licences')}>
        {licences.map(({ id, title, works }, index) => (
          <SettingsRow
            key={id}
            label={title}
            summary={Object.keys(works).join(', ')}
            hasDivider={index > 0}
            onPress={() => navigation.navigate('Licence', { index })}
          />
        ))}
      </SettingsGroup>
    </SettingsPage>
  );
}
