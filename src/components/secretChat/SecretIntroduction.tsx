import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { centred, gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Lock } from '../icons';
import { SecretPromises } from './SecretPromises';

/** Fills a secret chat that has no messages. */
export function SecretIntroduction() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.stage}>
      <View style={styles.card}>
        <View style={styles.badge}>
          <Lock size={26} color={colors.icon} />
        </View>
        <Text role="heading" style={styles.title}>
          {t('secret.introduction')}
        </Text>
        <SecretPromises />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  stage: {
    ...centred,
    flexGrow: 1,
    padding: gutter.list,
  },
  card: {
    width: '100%',
    maxWidth: 320,
    gap: 14,
    padding: gutter.list,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  badge: {
    alignSelf: 'center',
    padding: 15,
    borderRadius: radius.full,
    backgroundColor: colors.tint,
  },
  title: { ...type.title, color: colors.text, textAlign: 'center' },
}));
