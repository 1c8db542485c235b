import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Country } from '../../types/auth';
import { flagOf } from '../../utils/countries';
import { ChevronDown } from '../icons';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { CountryList } from './CountryList';
import { useFieldStyles } from './Field';

interface Props {
  country?: Country;
  onChoose(country: Country): void;
  isLocked: boolean;
}

export function CountryField({ country, onChoose, isLocked }: Props) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={field.field}>
      <Text aria-hidden style={field.label}>
        {t('signIn.country.label')}
      </Text>
      <Touchable
        aria-label={
          country
            ? t('signIn.country.chosen', { name: country.name })
            : t('signIn.country.none')
        }
        disabled={isLocked}
        onPress={() => setIsOpen(true)}
        style={[field.box, styles.box]}
      >
        <Text numberOfLines={1} style={field.value}>
          {country
            ? `${flagOf(country)}\u2002${country.name}`
            : t('signIn.country.none')}
        </Text>
        {country && (
          <Text style={styles.callingCode}>+{country.callingCode}</Text>
        )}
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
      <Sheet
        isTall
        isOpen={isOpen}
        label={t('signIn.country.none')}
        onClose={() => setIsOpen(false)}
      >
        <CountryList
          onChoose={chosen => {
            setIsOpen(false);
            onChoose(chosen);
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: { paddingRight: 14 },
  callingCode: { ...type.field, marginRight: 6, color: colors.muted },
}));
