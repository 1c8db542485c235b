import { useTranslation } from 'react-i18next';
import {
  Text,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, gutter, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Search, X } from './icons';
import { Touchable } from './Touchable';

interface Props {
  placeholder: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ query, onChange, style, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, style]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        {...input}
        aria-label={t('common.search')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.icon}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.query}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color={colors.muted}
          size={16}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Looks like a search box, and leads to one. */
export function SearchPill({
  hint,
  onPress,
}: {
  hint: string;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.box, styles.pill]}
    >
      <Search size={18} color={colors.muted} />
      <Text style={styles.prompt}>{t('common.search')}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: gutter.list,
    marginVertical: 8,
    paddingLeft: 12,
    borderRadius: radius.medium,
    backgroundColor: colors.field,
  },
  query: {
    ...type.message,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
  },
  pill: { marginTop: 0, paddingLeft: 16, borderRadius: radius.full },
  prompt: { ...type.message, color: colors.muted },
}));
