import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { gutter, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Settings } from '../icons';
import { Logo } from '../Logo';

export function ChatListHeader({ onSettings }: { onSettings(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Logo size={34} />
      <Text role="heading" style={styles.brand}>
        {t('appName')}
      </Text>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        color={colors.text}
        size={20}
        onPress={onSettings}
        discStyle={styles.disc}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 70,
    paddingLeft: gutter.list,
    paddingRight: gutter.list - 2,
  },
  brand: { ...type.largeTitle, flex: 1, color: colors.text },
  disc: { backgroundColor: colors.field },
}));
