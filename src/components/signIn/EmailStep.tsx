import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../hooks/useSignInForm';
import { StepField } from './StepField';
import { StepLayout } from './StepLayout';

export function EmailStep() {
  const { t } = useTranslation('translation', { keyPrefix: 'signIn.email' });
  const [text, setText] = useState('');
  const email = text.trim();
  const form = useSignInForm(
    { to: 'email', email },
    email ? undefined : t('missing'),
  );
  return (
    <StepLayout form={form} title={t('title')} lead={t('lead')}>
      <StepField
        form={form}
        label={t('label')}
        value={text}
        onChangeText={setText}
        inputMode="email"
        autoComplete="email"
      />
    </StepLayout>
  );
}
