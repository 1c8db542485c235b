import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';
import { PasswordStep } from '../components/signIn/PasswordStep';
import { PhoneStep } from '../components/signIn/PhoneStep';
import { RegistrationStep } from '../components/signIn/RegistrationStep';
import { StepLayout } from '../components/signIn/StepLayout';
import { useStoreSelector } from '../hooks/store';

function CurrentStep() {
  const { t } = useTranslation();
  const step = useStoreSelector(state => state.auth.step);
  switch (step.name) {
    case 'code':
      // Each new code starts with an empty field.
      return <CodeStep key={step.resendAt} step={step} />;
    case 'password':
      return <PasswordStep hint={step.hint} />;
    case 'email':
      return <EmailStep />;
    case 'registration':
      return <RegistrationStep terms={step.terms} />;
    case 'otherDevice':
    case 'payment':
      return (
        <StepLayout
          title={t(`signIn.${step.name}.title`)}
          lead={t(`signIn.${step.name}.lead`)}
        />
      );
    default:
      return <PhoneStep />;
  }
}

export function SignInScreen() {
  return (
    <Screen>
      <ConnectionBanner />
      <CurrentStep />
    </Screen>
  );
}
