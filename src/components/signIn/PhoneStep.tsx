import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useSignInForm } from '../../hooks/useSignInForm';
import { loadCountries } from '../../redux/features/auth/authThunks';
import type { Country } from '../../types/auth';
import { countryOfNumber } from '../../utils/countries';
import { formatPhoneNumber, readPhoneNumber } from '../../utils/phoneNumber';
import { CountryField } from './CountryField';
import { StepField } from './StepField';
import { StepLayout } from './StepLayout';

export function PhoneStep() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  useEffect(() => dispatch(loadCountries()), [dispatch]);
  const countries = useStoreSelector(state => state.auth.countries);
  const hasLostAccount = useStoreSelector(state => state.auth.hasLostAccount);
  const lastPhone = useStoreSelector(state => state.auth.phone);
  const [homeCode, setHomeCode] = useState(
    useStoreSelector(state => state.device.country),
  );
  const [text, setText] = useState(lastPhone && formatPhoneNumber(lastPhone));

  const home = countries.find(({ code }) => code === homeCode);
  const number = readPhoneNumber(text, home);
  const country = countryOfNumber(countries, number, home);
  const form = useSignInForm(
    { to: 'phone', phone: number.digits },
    number.digits ? undefined : t('signIn.phone.missing'),
  );

  function chooseCountry(chosen: Country) {
    setHomeCode(chosen.code);
    const national = number.digits.slice(country?.callingCode.length);
    if (text)
      setText(national && formatPhoneNumber(chosen.callingCode + national));
  }

  return (
    <StepLayout
      isFirst
      form={form}
      title={t('signIn.phone.title')}
      lead={t(hasLostAccount ? 'signIn.phone.lost' : 'signIn.phone.lead')}
      footnote={t('signIn.phone.notice')}
    >
      <CountryField
        country={country}
        onChoose={chooseCountry}
        isLocked={form.isBusy}
      />
      <StepField
        form={form}
        label={t('signIn.phone.label')}
        hint={
          number.isComplete
            ? t('signIn.phone.readAs', {
                number: formatPhoneNumber(number.digits),
              })
            : t('signIn.phone.hint')
        }
        value={text}
        onChangeText={setText}
        autoFocus={false}
        inputMode="tel"
        autoComplete="tel"
      />
    </StepLayout>
  );
}
