import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { ArrowLeft } from './icons';

export function BackButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      color={colors.text}
      size={24}
      onPress={onPress}
    />
  );
}

export function TitleBar({ title, onBack }: { title: string; onBack(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <BackButton onPress={onBack} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 56,
    paddingHorizontal: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  title: { ...type.title, flex: 1, color: colors.text },
}));
