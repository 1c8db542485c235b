import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SPINNER_DELAY_MS } from '../config/limits';
import { useStoreSelector } from '../hooks/store';
import { useLasting } from '../hooks/useLasting';
import { type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const connection = useStoreSelector(state => state.auth.connection);
  const isShown = useLasting(connection !== 'ready', SPINNER_DELAY_MS);
  if (!isShown || connection === 'ready') return null;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <ActivityIndicator
        color={colors.primary}
        style={styles.spinner}
        aria-hidden
      />
      <Text style={styles.text}>{t(`connection.${connection}`)}</Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 5,
    backgroundColor: colors.tint,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  // A numeric size works on Android only.
  spinner: { transform: [{ scale: 0.7 }] },
  text: { ...type.caption, color: colors.text },
}));
