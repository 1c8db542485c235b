import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import licences from '../config/licences.json';
import { type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

export function LicenceScreen({ route }: ScreenProps<'Licence'>) {
  const { id, text, works } = licences[route.params.index];
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SettingsPage title={id}>
      <SettingsGroup holds="content">
        <Text selectable style={styles.text}>
          {text}
        </Text>
      </SettingsGroup>
      <SettingsGroup holds="content" title={t('about.covers')}>
        {Object.entries(works).map(([name, notice]) => (
          <View key={name}>
            <Text style={styles.name}>{name}</Text>
            {notice !== '' && <Text style={styles.text}>{notice}</Text>}
          </View>
        ))}
      </SettingsGroup>
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  name: { ...type.label, color: colors.text },
  text: { ...type.preview, color: colors.muted },
}));
