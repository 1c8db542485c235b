import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { gutter, roomy, type, wrappingRow } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Country } from '../../types/auth';
import { flagOf, searchCountries } from '../../utils/countries';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';
import { Touchable } from '../Touchable';

export function CountryList({
  onChoose,
}: {
  onChoose(country: Country): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countries = useStoreSelector(state => state.auth.countries);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchCountries(countries, query),
    [countries, query],
  );
  return (
    <>
      <SearchBox
        placeholder={t('signIn.country.placeholder')}
        query={query}
        onChange={setQuery}
      />
      <FlatList
        data={matches}
        keyExtractor={country => country.code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <NothingFound>{t('signIn.country.noMatch')}</NothingFound>
        }
        renderItem={({ item }) => (
          <Touchable
            aria-label={`${item.name} +${item.callingCode}`}
            onPress={() => onChoose(item)}
            style={styles.row}
          >
            <Text style={styles.flag}>{flagOf(item)}</Text>
            <View style={styles.words}>
              <Text style={styles.name}>{item.name}</Text>
              <Text style={styles.callingCode}>+{item.callingCode}</Text>
            </View>
          </Touchable>
        )}
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: gutter.list,
    paddingVertical: 12,
  },
  flag: { fontSize: 22, lineHeight: 28, color: colors.text },
  words: { ...wrappingRow, flex: 1, columnGap: 14 },
  name: { ...type.label, ...roomy, color: colors.text },
  callingCode: { ...type.message, color: colors.muted },
}));
