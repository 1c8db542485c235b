import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/useTheme';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';

/** Room under the focused field for its hint or error. */
const ABOVE_KEYBOARD = 72;

export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title={title} onBack={navigation.goBack} />
      <KeyboardAwareScrollView
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        style={styles.ground}
        contentContainerStyle={[styles.groups, { paddingBottom: bottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.background },
  groups: { gap: 8 },
}));
