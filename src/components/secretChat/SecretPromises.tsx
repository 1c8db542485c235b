import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EyeOff, Lock, Smartphone, Timer } from '../icons';
import { Note } from '../Note';

/** How a secret chat differs from an ordinary one. */
export function SecretPromises() {
  const { t } = useTranslation('translation', { keyPrefix: 'secret.promise' });
  return (
    <View style={styles.list}>
      <Note icon={Lock}>{t('encrypted')}</Note>
      <Note icon={Smartphone}>{t('local')}</Note>
      <Note icon={Timer}>{t('timer')}</Note>
      <Note icon={EyeOff}>{t('discreet')}</Note>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
