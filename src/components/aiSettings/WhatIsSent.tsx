import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAKERS } from '../../config/aiServices';
import type { AiDestination } from '../../types/ai';
import { hostOf, isLoopback } from '../../utils/ai/address';
import { Clock, EyeOff, Lock, MessageCircle, TriangleAlert } from '../icons';
import { Note } from '../Note';

/** Goes by the host, since a maker can also be reached as a compatible address. */
function Terms({ host }: { host: string }) {
  const { t } = useTranslation('translation', {
    keyPrefix: 'aiSettings.terms',
  });
  const maker = Object.values(MAKERS).find(
    ({ baseUrl }) => hostOf(baseUrl) === host,
  );
  if (isLoopback(host)) return null;
  if (maker && maker.provider !== 'gemini')
    return <Note icon={Clock}>{t('retention')}</Note>;
  return (
    <Note icon={TriangleAlert} tone="danger">
      {t(maker ? 'gemini' : 'unknown')}
    </Note>
  );
}

export function WhatIsSent({ destination }: { destination?: AiDestination }) {
  const { t } = useTranslation('translation', { keyPrefix: 'aiSettings.sent' });
  const host = destination && hostOf(destination.baseUrl);
  return (
    <View style={styles.notes}>
      <Note icon={MessageCircle}>{t('text')}</Note>
      <Note icon={EyeOff}>{t('never')}</Note>
      <Note icon={Lock}>{t('route', { host: host ?? t('anyHost') })}</Note>
      {host !== undefined && <Terms host={host} />}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 10 } });
