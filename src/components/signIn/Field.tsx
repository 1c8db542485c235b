import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { Text, TextInput, View, type TextInputProps } from 'react-native';
import type { SignInForm } from '../../hooks/useSignInForm';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { ErrorText } from '../ErrorText';

interface Props extends TextInputProps {
  label: string;
  form: SignInForm;
  hint?: string;
  accessory?: ReactNode;
  /** Leaves the focus and the error to the form's main field. */
  isSecondary?: boolean;
}

export function Field({
  label,
  form,
  hint,
  accessory,
  isSecondary,
  style,
  ...input
}: Props) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const ref = useRef<ComponentRef<typeof TextInput>>(null);
  const error = isSecondary ? undefined : form.error;
  const hasError = error !== undefined;
  // Locking the field drops the keyboard; a refusal brings it back.
  useEffect(() => {
    if (hasError) ref.current?.focus();
  }, [hasError]);
  return (
    <View style={styles.field}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          hasError ? styles.refused : isFocused && styles.focused,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          autoFocus={!isSecondary}
          autoCapitalize="none"
          autoCorrect={false}
          readOnly={form.isBusy}
          enterKeyHint="go"
          submitBehavior="submit"
          onSubmitEditing={form.submit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          cursorColor={colors.primary}
          style={[styles.value, style]}
          {...input}
        />
        {accessory}
      </View>
      {hasError && <ErrorText>{error}</ErrorText>}
      {hint ? <Text style={styles.hint}>{hint}</Text> : null}
    </View>
  );
}

export const useFieldStyles = themedStyles(colors => ({
  field: { gap: 6 },
  label: { ...type.section, color: colors.muted },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  // The halo keeps a pink border from reading as an error.
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.tint}`,
  },
  refused: { borderColor: colors.danger },
  value: {
    ...type.field,
    flex: 1,
    minWidth: 0,
    padding: 16,
    paddingRight: 8,
    color: colors.text,
  },
  hint: { ...type.preview, color: colors.muted },
}));
