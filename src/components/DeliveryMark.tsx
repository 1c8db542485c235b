import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Delivery } from '../redux/features/chats/chatsSelectors';
import { useTheme } from '../theme/useTheme';
import { Check, CheckCheck, CircleAlert, Clock } from './icons';

const MARKS = {
  pending: [Clock, 'muted'],
  sent: [Check, 'muted'],
  read: [CheckCheck, 'icon'],
  failed: [CircleAlert, 'danger'],
} as const;

export const DeliveryMark = memo(({ delivery }: { delivery: Delivery }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [Glyph, ink] = MARKS[delivery];
  return (
    <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
      <Glyph size={13} color={colors[ink]} />
    </View>
  );
});
