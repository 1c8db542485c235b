import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Explanation } from '../components/Explanation';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { UnopenedDatabase } from '../components/signIn/UnopenedDatabase';
import { SIGN_OUT_PATIENCE_MS } from '../config/limits';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useLasting } from '../hooks/useLasting';
import { describeFailure } from '../i18n/describe';
import { eraseLocally, startNetwork } from '../redux/features/auth/authThunks';
import { useTheme } from '../theme/useTheme';

function SigningOut() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const isSlow = useLasting(true, SIGN_OUT_PATIENCE_MS);
  return (
    <Explanation
      picture={
        <ActivityIndicator size="large" color={colors.icon} aria-hidden />
      }
      title={t('startUp.signingOut')}
      text={isSlow ? t('startUp.signOutWaits') : undefined}
      action={
        isSlow && (
          <Button
            label={t('startUp.eraseNow')}
            onPress={() => dispatch(eraseLocally())}
          />
        )
      }
    />
  );
}

/** Shown while there is neither an account nor a sign-in to show. */
export function StartUpScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const step = useStoreSelector(state => state.auth.step);
  return (
    <Screen>
      {step.name === 'starting' && (
        <Explanation picture={<Logo size={88} />} title={t('appName')} />
      )}
      {step.name === 'signingOut' && <SigningOut />}
      {step.name === 'stopped' &&
        (step.failure.reason === 'databaseKeyLost' ||
        step.failure.reason === 'databaseUnreadable' ? (
          <UnopenedDatabase reason={describeFailure(t, step.failure)} />
        ) : (
          <ErrorState
            title={t('startUp.stopped')}
            reason={describeFailure(t, step.failure)}
            onRetry={() => dispatch(startNetwork())}
          />
        ))}
    </Screen>
  );
}
