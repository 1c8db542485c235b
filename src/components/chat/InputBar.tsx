import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { describeFailure } from '../../i18n/describe';
import { MIN_TOUCH_SIZE, gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Failure } from '../../types/failure';
import { countCharacters } from '../../utils/text';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { SendHorizontal } from '../icons';
import { Spinner } from '../Spinner';

/** Each new one focuses the input. */
export interface FocusRequest {
  caret?: number;
}

interface Props {
  text: string;
  /** In characters. Longer text is refused, and kept. */
  limit: number;
  onChange(text: string): void;
  /** Infinity at the end of the text. */
  onCaret?(caret: number): void;
  onFocus?(): void;
  onSubmit(): Promise<Failure | undefined>;
  /** Shown when blank text is submitted. Without it, Send is off while the text is blank. */
  blankError?: string;
  allowsBlank?: boolean;
  isBusy?: boolean;
  /** Holds back Send, but not typing. */
  isWaiting?: boolean;
  /** Keeps what is typed from the keyboard's dictionary and from autofill. */
  isSecret?: boolean;
  focus?: FocusRequest;
  placeholder?: string;
  /** Buttons before the input. */
  accessory?: ReactNode;
  /** Buttons that take the place of Send. */
  alternative?: ReactNode;
  children?: ReactNode;
}

const UNLEARNED: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
};

export function InputBar({
  text,
  limit,
  onChange,
  onCaret,
  onFocus,
  onSubmit,
  blankError,
  allowsBlank,
  isBusy,
  isWaiting,
  isSecret,
  focus,
  placeholder,
  accessory,
  alternative,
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
  useEffect(() => setCaret(undefined), [caret]);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  // Later than autoFocus, which a closing sheet would undo.
  useEffect(() => {
    if (focus) input.current?.focus();
    if (focus?.caret) setCaret({ start: focus.caret, end: focus.caret });
  }, [focus]);
  const isBlank = !allowsBlank && text.trim() === '';

  async function submit() {
    const excess = countCharacters(text.trim()) - limit;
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
        {accessory}
        <TextInput
          multiline
          {...(isSecret && UNLEARNED)}
          aria-label={t('composer.label')}
          placeholder={placeholder ?? t('composer.label')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.icon}
          ref={input}
          readOnly={isBusy}
          value={text}
          selection={caret}
          onFocus={onFocus}
          onSelectionChange={({ nativeEvent: { selection } }) =>
            onCaret?.(selection.end < text.length ? selection.end : Infinity)
          }
          onChangeText={next => {
            setError(undefined);
            onChange(next);
          }}
          style={styles.input}
        />
        {alternative || (
          <View style={styles.button}>
            {isBusy || isWaiting ? (
              <Spinner />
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
        )}
      </View>
    </View>
  );
}

const ONE_LINE_HEIGHT = 48;

const useStyles = themedStyles(colors => ({
  bar: { gap: 8, padding: gutter.composer },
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
  button: {
    width: MIN_TOUCH_SIZE,
    height: ONE_LINE_HEIGHT,
    justifyContent: 'center',
  },
  ready: { backgroundColor: colors.primary },
}));
