import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { font, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { Message } from '../types/message';

function Undrawable() {
  const { t } = useTranslation();
  return <Text style={useStyles().text}>{t('chat.undrawable')}</Text>;
}

/** Keeps a message that cannot be drawn from taking its screen with it. */
export function MessageGuard({
  message,
  children,
}: {
  message?: Message;
  children: ReactNode;
}) {
  return (
    <ErrorBoundary FallbackComponent={Undrawable} resetKeys={[message]}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles(colors => ({
  text: {
    ...type.preview,
    flexShrink: 1,
    fontFamily: font.italic,
    color: colors.muted,
  },
}));
