import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { selectAlertStatus } from '../../redux/features/alerts/alertsSelectors';
import { turnAlertsOn } from '../../redux/features/alerts/alertsThunks';
import { chooseAlertSetting } from '../../redux/features/settings/settingsThunks';
import { gutter, radius, roomy, type, wrappingRow } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { X } from '../icons';

/** The system asks only once, so it is asked only after the user has said yes here. */
export function AlertsInvitation() {
  const { t } = useTranslation('translation', { keyPrefix: 'alerts' });
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  if (useStoreSelector(selectAlertStatus) !== 'unasked') return null;
  return (
    <View style={styles.card}>
      <View style={styles.offer}>
        <Text style={styles.text}>{t('invitation')}</Text>
        <Button
          kind="link"
          label={t('accept')}
          onPress={() => dispatch(turnAlertsOn())}
        />
      </View>
      <IconButton
        icon={X}
        label={t('decline')}
        color={colors.muted}
        size={18}
        onPress={() => dispatch(chooseAlertSetting('isOn', false))}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: gutter.list,
    marginVertical: 4,
    paddingLeft: 14,
    paddingVertical: 4,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  offer: { ...wrappingRow, flex: 1, justifyContent: 'flex-end' },
  text: { ...type.preview, ...roomy, flexBasis: 120, color: colors.text },
}));
