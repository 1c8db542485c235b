import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../hooks/useSignInForm';
import { StepField } from './StepField';
import { StepLayout } from './StepLayout';

export function PasswordStep({ hint }: { hint: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'signIn.password' });
  const [password, setPassword] = useState('');
  const form = useSignInForm(
    { to: 'password', password },
    password ? undefined : t('missing'),
  );
  return (
    <StepLayout
      form={form}
      title={t('title')}
      lead={t('lead')}
      footnote={t('forgotten')}
    >
      <StepField
        form={form}
        label={t('label')}
        hint={hint && t('hint', { hint })}
        value={password}
        onChangeText={setPassword}
        isSecret
        autoComplete="current-password"
      />
    </StepLayout>
  );
}
