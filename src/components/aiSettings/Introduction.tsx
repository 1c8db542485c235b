import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Sparkles } from '../icons';

export function Introduction({ isOn }: { isOn: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'aiSettings' });
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.badge, isOn && styles.lit]}>
        <Sparkles size={24} color={isOn ? colors.onPrimary : colors.icon} />
      </View>
      <View style={styles.words}>
        <Text style={styles.title}>{t(isOn ? 'active' : 'pitch')}</Text>
        <Text style={styles.detail}>
          {t(isOn ? 'activeDetail' : 'pitchDetail')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  badge: {
    padding: 14,
    borderRadius: radius.large,
    backgroundColor: colors.tint,
  },
  lit: { backgroundColor: colors.primary },
  words: { flex: 1, gap: 2 },
  title: { ...type.name, color: colors.text },
  detail: { ...type.preview, color: colors.muted },
}));
