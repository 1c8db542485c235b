import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, TextInput, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { MIN_TOUCH_SIZE, gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Country } from '../../types/auth';
import { flagOf, searchCountries } from '../../utils/countries';
import { Search } from '../icons';
import { Touchable } from '../Touchable';

export function CountryList({
  onChoose,
}: {
  onChoose(country: Country): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const countries = useStoreSelector(state => state.auth.countries);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCountries(countries, query),
    [countries, query],
  );
  return (
    <>
      <View style={styles.search}>
        <Search size={18} color={colors.muted} />
        <TextInput
          aria-label={t('signIn.country.search')}
          placeholder={t('signIn.country.placeholder')}
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          style={styles.query}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={country => country.code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <Text style={styles.noMatch}>{t('signIn.country.noMatch')}</Text>
        }
        renderItem={({ item }) => (
          <Touchable
            aria-label={`${item.name} +${item.callingCode}`}
            onPress={() => onChoose(item)}
            style={styles.row}
          >
            <Text style={styles.flag}>{flagOf(item)}</Text>
            <Text style={styles.name}>{item.name}</Text>
            <Text style={styles.callingCode}>+{item.callingCode}</Text>
          </Touchable>
        )}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  search: {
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: gutter.list,
    paddingVertical: 12,
  },
  flag: { fontSize: 22, lineHeight: 28, color: colors.text },
  name: { ...type.label, flex: 1, color: colors.text },
  callingCode: { ...type.message, color: colors.muted },
  noMatch: {
    ...type.body,
    padding: 40,
    color: colors.muted,
    textAlign: 'center',
  },
}));
