import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Country } from '../../types/auth';
import { flagOf } from '../../utils/countries';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { CountryList } from './CountryList';

interface Props {
  country?: Country;
  onChoose(country: Country): void;
  isLocked: boolean;
}

export function CountryField({ country, onChoose, isLocked }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'signIn.country' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('label')}
        value={country?.name ?? t('none')}
        prefix={country && flagOf(country)}
        suffix={country && `+${country.callingCode}`}
        isLocked={isLocked}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        size="tall"
        isOpen={isOpen}
        label={t('none')}
        onClose={() => setIsOpen(false)}
      >
        <CountryList
          onChoose={chosen => {
            setIsOpen(false);
            onChoose(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
