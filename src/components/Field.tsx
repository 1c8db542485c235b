import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TextInput, View, type TextInputProps } from 'react-native';
import { radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Masks the text, with a way to show it. */
  isSecret?: boolean;
}

export function Field({
  label,
  hint,
  error,
  isSecret,
  style,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !input.value) setIsShown(false);
  const ref = useRef<ComponentRef<typeof TextInput>>(null);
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
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isSecret && !isShown}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          cursorColor={colors.icon}
          style={[styles.value, style]}
          {...input}
        />
        {isSecret && Boolean(input.value) && (
          <Button
            kind="link"
            label={t(isShown ? 'common.hide' : 'common.show')}
            onPress={() => setIsShown(!isShown)}
          />
        )}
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
    borderColor: colors.icon,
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
