import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInForm } from '../../hooks/useSignInForm';
import { Button } from '../Button';
import { Field } from './Field';
import { StepLayout } from './StepLayout';

export function PasswordStep({ hint }: { hint: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'signIn.password' });
  const [password, setPassword] = useState('');
  const [isShown, setIsShown] = useState(false);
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
      <Field
        form={form}
        label={t('label')}
        hint={hint && t('hint', { hint })}
        value={password}
        onChangeText={setPassword}
        secureTextEntry={!isShown}
        autoComplete="current-password"
        accessory={
          <Button
            kind="link"
            label={t(isShown ? 'hide' : 'show')}
            onPress={() => setIsShown(!isShown)}
          />
        }
      />
    </StepLayout>
  );
}
