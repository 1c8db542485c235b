import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, gutter, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Search } from './icons';

interface Props {
  placeholder: string;
  query: string;
  onChange(query: string): void;
}

export function SearchBox({ placeholder, query, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Search size={18} color={colors.muted} />
      <TextInput
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        style={styles.query}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: gutter.list,
    marginVertical: 8,
    paddingHorizontal: 12,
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
}));
