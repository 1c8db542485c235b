import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch } from '../../hooks/store';
import type { SignInForm } from '../../hooks/useSignInForm';
import { eraseLocally } from '../../redux/features/auth/authThunks';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Logo } from '../Logo';

interface Props {
  title: string;
  lead: string;
  form?: SignInForm;
  children?: ReactNode;
  links?: ReactNode;
  footnote?: string;
  isFirst?: boolean;
}

/** Room under the focused field for its error and the Continue button. */
const ABOVE_KEYBOARD = 120;

export function StepLayout({
  title,
  lead,
  form,
  children,
  links,
  footnote,
  isFirst,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <Logo size={isFirst ? 88 : 56} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={styles.lead}>{lead}</Text>
      <View style={styles.form}>
        {children}
        {form && (
          <Button
            label={t('common.continue')}
            onPress={form.submit}
            isBusy={form.isBusy}
            isDisabled={form.mustWait}
          />
        )}
      </View>
      {links}
      {!isFirst && (
        <Button
          kind={form ? 'link' : 'primary'}
          label={t('signIn.changeNumber')}
          onPress={() => dispatch(eraseLocally())}
        />
      )}
      <Text style={styles.footnote}>{footnote}</Text>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1, paddingHorizontal: gutter.signIn, paddingTop: 48 },
  title: { ...type.hero, marginTop: 24, color: colors.text },
  lead: { ...type.body, marginTop: 8, color: colors.muted },
  form: { gap: 16, marginTop: 32, marginBottom: 12 },
  footnote: {
    ...type.caption,
    marginTop: 'auto',
    paddingVertical: 20,
    color: colors.muted,
    textAlign: 'center',
  },
}));
