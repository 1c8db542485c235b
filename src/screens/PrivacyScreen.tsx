import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import * as icons from '../components/icons';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';

const TOPICS = [
  ['linnet', icons.ShieldCheck],
  ['telegram', icons.Cloud],
  ['secretChats', icons.Lock],
  ['assistant', icons.Sparkles],
  ['alerts', icons.Bell],
  ['device', icons.Smartphone],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'privacy' });
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SettingsPage title={t('title')}>
      {TOPICS.map(([topic, Glyph]) => (
        <SettingsGroup key={topic} holds="content">
          <View style={styles.topic}>
            <Glyph size={20} color={colors.icon} />
            <View style={styles.words}>
              <Text role="heading" style={styles.heading}>
                {t(`${topic}.heading`)}
              </Text>
              <Text style={styles.text}>{t(`${topic}.text`)}</Text>
            </View>
          </View>
        </SettingsGroup>
      ))}
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  topic: { flexDirection: 'row', gap: 18, paddingLeft: 4 },
  words: { flex: 1, gap: 4 },
  heading: { ...type.name, color: colors.text },
  text: { ...type.body, color: colors.muted },
}));
