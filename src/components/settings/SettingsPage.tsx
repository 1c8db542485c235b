import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/useTheme';
import { FooterBar } from '../FooterBar';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';

/** Room under the focused field for its hint or error. */
const ABOVE_KEYBOARD = 72;

interface Props {
  title: string;
  onBack?(): void;
  /** These two stay in place while the groups scroll between them. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function SettingsPage({
  title,
  onBack,
  header,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title={title} onBack={onBack ?? navigation.goBack} />
      {header}
      <KeyboardAwareScrollView
        // So that a keyboard can scroll a page that has no controls.
        tabIndex={0}
        bottomOffset={ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        style={styles.ground}
        contentContainerStyle={[
          styles.groups,
          !footer && { paddingBottom: bottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.background },
  groups: { gap: 8 },
}));
