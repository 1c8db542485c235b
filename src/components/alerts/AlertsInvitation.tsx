import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { selectAlertStatus } from '../../redux/features/alerts/alertsSelectors';
import { turnAlertsOn } from '../../redux/features/alerts/alertsThunks';
import { chooseAlertSetting } from '../../redux/features/settings/settingsThunks';
import { gutter, radius, type } from '../../theme/tokens';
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
      <Text style={styles.text}>{t('invitation')}</Text>
      <Button
        kind="link"
        label={t('accept')}
        onPress={() => dispatch(turnAlertsOn())}
      />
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
  text: { ...type.preview, flex: 1, color: colors.text },
}));
