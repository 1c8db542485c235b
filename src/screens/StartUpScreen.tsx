import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { Explanation } from '../components/Explanation';
import { KeyRound } from '../components/icons';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { SIGN_OUT_PATIENCE_MS } from '../config/limits';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useLasting } from '../hooks/useLasting';
import { describeFailure } from '../i18n/describe';
import { eraseLocally, startNetwork } from '../redux/features/auth/authThunks';
import { useTheme } from '../theme/useTheme';
import type { Failure } from '../types/failure';

function SigningOut() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const isSlow = useLasting(true, SIGN_OUT_PATIENCE_MS);
  return (
    <Explanation
      picture={
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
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

function Stopped({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const reason = describeFailure(t, failure);
  const retry = () => dispatch(startNetwork());
  if (failure.reason !== 'databaseKeyLost')
    return (
      <ErrorState
        title={t('startUp.stopped')}
        reason={reason}
        onRetry={retry}
      />
    );
  return (
    <Explanation
      picture={<KeyRound size={44} strokeWidth={1.5} color={colors.primary} />}
      title={t('startUp.signInAgain')}
      text={`${reason}\n\n${t('startUp.whatIsErased')}`}
      action={
        <View style={styles.choices}>
          <Button
            label={t('startUp.eraseAndSignIn')}
            onPress={() => dispatch(startNetwork({ isAfresh: true }))}
          />
          <Button kind="link" label={t('common.tryAgain')} onPress={retry} />
        </View>
      }
    />
  );
}

/** Shown while there is neither an account nor a sign-in to show. */
export function StartUpScreen() {
  const { t } = useTranslation();
  const step = useStoreSelector(state => state.auth.step);
  return (
    <Screen>
      {step.name === 'starting' && (
        <Explanation picture={<Logo size={88} />} title={t('appName')} />
      )}
      {step.name === 'signingOut' && <SigningOut />}
      {step.name === 'stopped' && <Stopped failure={step.failure} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: 8 } });
