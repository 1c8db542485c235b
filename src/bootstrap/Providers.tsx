import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { useMidnightRefresh } from '../hooks/useMidnightRefresh';
import { i18n } from '../i18n';
import type { AppStore } from '../redux/store';
import { ChosenTheme } from './ChosenTheme';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('crash.title')}
        reason={t('crash.reason')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

function Calendar() {
  useMidnightRefresh();
  return null;
}

export function Providers({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Provider store={store}>
        <Calendar />
        <I18nextProvider i18n={i18n}>
          <ChosenTheme>
            <ErrorBoundary FallbackComponent={Crashed}>
              <GestureHandlerRootView>
                <KeyboardProvider>{children}</KeyboardProvider>
              </GestureHandlerRootView>
            </ErrorBoundary>
          </ChosenTheme>
        </I18nextProvider>
      </Provider>
    </SafeAreaProvider>
  );
}
