import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { useFieldStyles } from './Field';
import { ChevronDown } from './icons';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  /** Shown either side of the value, and not read out. */
  prefix?: string;
  suffix?: string;
  isLocked: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a list. */
export function PickerField({
  label,
  value,
  prefix,
  suffix,
  isLocked,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={field.field}>
      <Text aria-hidden style={field.label}>
        {label}
      </Text>
      <Touchable
        aria-label={t('common.labelled', { label, value })}
        disabled={isLocked}
        onPress={onPress}
        style={[field.box, styles.box]}
      >
        <Text numberOfLines={1} style={field.value}>
          {prefix ? `${prefix}\u2002${value}` : value}
        </Text>
        {suffix !== undefined && <Text style={styles.suffix}>{suffix}</Text>}
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: { paddingRight: 14 },
  suffix: { ...type.field, marginRight: 6, color: colors.muted },
}));
