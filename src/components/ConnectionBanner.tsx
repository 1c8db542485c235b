import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPINNER_DELAY_MS } from '../config/limits';
import { useStoreSelector } from '../hooks/store';
import { useLasting } from '../hooks/useLasting';
import { useTheme } from '../theme/useTheme';
import { Strip } from './Strip';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const connection = useStoreSelector(state => state.auth.connection);
  const isShown = useLasting(connection !== 'ready', SPINNER_DELAY_MS);
  if (!isShown || connection === 'ready') return null;
  return (
    <Strip text={t(`connection.${connection}`)}>
      <ActivityIndicator
        color={colors.icon}
        style={styles.spinner}
        aria-hidden
      />
    </Strip>
  );
}

// A numeric size works on Android only.
const styles = StyleSheet.create({ spinner: { transform: [{ scale: 0.7 }] } });
