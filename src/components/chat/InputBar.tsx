import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { MESSAGE_MAX_LENGTH } from '../../config/limits';
import { describeFailure } from '../../i18n/describe';
import { MIN_TOUCH_SIZE, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Failure } from '../../types/failure';
import { countCharacters } from '../../utils/text';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { SendHorizontal } from '../icons';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): Promise<Failure | undefined>;
  /** Shown when blank text is submitted. Without it, Send is off while the text is blank. */
  blankError?: string;
  isBusy?: boolean;
  takesFocus?: boolean;
  children?: ReactNode;
}

export function InputBar({
  text,
  onChange,
  onSubmit,
  blankError,
  isBusy,
  takesFocus,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [error, setError] = useState<string>();
  // The caret starts after any text that is already there, and is then the user's.
  const [caret, setCaret] = useState<TextInputProps['selection']>({
    start: text.length,
    end: text.length,
  });
  useEffect(() => setCaret(undefined), []);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  // Later than autoFocus, which a closing sheet would undo.
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);
  const isBlank = text.trim() === '';

  async function submit() {
    const excess = countCharacters(text.trim()) - MESSAGE_MAX_LENGTH;
    if (excess > 0) return setError(t('composer.tooLong', { count: excess }));
    if (isBlank) return setError(blankError);
    setError(undefined);
    const failure = await onSubmit();
    if (failure) setError(describeFailure(t, failure));
  }

  return (
    <View style={styles.bar}>
      {children}
      {error !== undefined && (
        <ErrorText style={styles.error}>{error}</ErrorText>
      )}
      <View style={styles.controls}>
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          ref={input}
          readOnly={isBusy}
          value={text}
          selection={caret}
          onChangeText={next => {
            setError(undefined);
            onChange(next);
          }}
          style={styles.input}
        />
        <View style={styles.send}>
          {isBusy ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
          ) : (
            <IconButton
              icon={SendHorizontal}
              label={t('composer.send')}
              color={isBlank ? colors.outline : colors.onPrimary}
              size={20}
              isDisabled={isBlank && !blankError}
              onPress={submit}
              discStyle={!isBlank && styles.ready}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const ONE_LINE_HEIGHT = 48;

const useStyles = themedStyles(colors => ({
  bar: { gap: 8, padding: 10 },
  error: { paddingHorizontal: 14 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  input: {
    ...type.message,
    flex: 1,
    minHeight: ONE_LINE_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
    color: colors.text,
  },
  send: {
    width: MIN_TOUCH_SIZE,
    height: ONE_LINE_HEIGHT,
    justifyContent: 'center',
  },
  ready: { backgroundColor: colors.primary },
}));
