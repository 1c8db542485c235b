import { parseDigits } from 'libphonenumber-js/mobile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useSignInForm } from '../../hooks/useSignInForm';
import { font } from '../../theme/tokens';
import type { CodeStep as Step } from '../../types/auth';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { formatWait } from '../../utils/time';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { StepField } from './StepField';
import { StepLayout } from './StepLayout';

function Resend({ step }: { step: Step }) {
  const { t } = useTranslation();
  const form = useSignInForm({ to: 'resend' });
  const seconds = useCountdown(step.resendAt);
  return (
    <>
      <Button
        kind="link"
        label={
          seconds > 0
            ? t('signIn.code.resendIn', { wait: formatWait(seconds) })
            : t('signIn.code.resend')
        }
        onPress={form.submit}
        isBusy={form.isBusy}
        isDisabled={seconds > 0 || form.mustWait}
      />
      {form.error !== undefined && (
        <ErrorText style={styles.centred}>{form.error}</ErrorText>
      )}
    </>
  );
}

export function CodeStep({ step }: { step: Step }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { length, route, sentTo } = step;
  const code = length ? parseDigits(text) : text.trim();

  function objection() {
    if (length && code.length !== length)
      return t('signIn.code.wrongLength', { count: length });
    return code ? undefined : t('signIn.code.missing');
  }

  const form = useSignInForm({ to: 'code', code }, objection());
  const to =
    route === 'email'
      ? sentTo
      : formatPhoneNumber(sentTo).replaceAll(' ', '\u00a0');
  return (
    <StepLayout
      form={form}
      title={t('signIn.code.title')}
      lead={t(`signIn.code.sent.${route}`, { to })}
      links={<Resend step={step} />}
    >
      <StepField
        form={form}
        label={t('signIn.code.label')}
        value={text}
        onChangeText={setText}
        inputMode={length ? 'numeric' : 'text'}
        autoComplete="one-time-code"
        style={length !== undefined && styles.digits}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  digits: {
    fontFamily: font.semibold,
    letterSpacing: 6,
    fontVariant: ['tabular-nums'],
  },
});
