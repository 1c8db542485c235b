import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { NAME_MAX_LENGTH } from '../../config/limits';
import { useSignInForm } from '../../hooks/useSignInForm';
import { useFieldStyles } from '../Field';
import { StepField } from './StepField';
import { StepLayout } from './StepLayout';

export function RegistrationStep({ terms }: { terms: string }) {
  const { t } = useTranslation('translation', {
    keyPrefix: 'signIn.registration',
  });
  const styles = useFieldStyles();
  const [first, setFirst] = useState('');
  const [last, setLast] = useState('');
  const firstName = first.trim();
  const form = useSignInForm(
    { to: 'registration', firstName, lastName: last.trim() },
    firstName ? undefined : t('missing'),
  );
  const name = {
    form,
    autoCapitalize: 'words',
    maxLength: NAME_MAX_LENGTH,
  } as const;
  return (
    <StepLayout form={form} title={t('title')} lead={t('lead')}>
      <StepField
        {...name}
        label={t('firstName')}
        value={first}
        onChangeText={setFirst}
        autoComplete="given-name"
      />
      <StepField
        {...name}
        isSecondary
        label={t('lastName')}
        value={last}
        onChangeText={setLast}
        autoComplete="family-name"
      />
      {terms !== '' && (
        <Text style={styles.hint}>{`${t('terms')}\n${terms}`}</Text>
      )}
    </StepLayout>
  );
}
