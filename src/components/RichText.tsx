import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { font } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TextFormat, TextRun } from '../types/text';
import { masked, plainTextOf, toBlocks } from '../utils/runs';
import { isRightToLeft } from '../utils/text';

interface Props {
  runs: TextRun[];
  style: StyleProp<TextStyle>;
  /** The colour of links, mentions and a quotation's stripe. */
  accent: string;
  /** The colour behind quotations and blocks of code. */
  inset: string;
  /** Whether mentions, commands and hashtags can be tapped too. */
  isInChat?: boolean;
  isCurrentMatch?: boolean;
  onLink(link: TextFormat): void;
  onLongPress?(): void;
}

/** iOS would align every script as the app's own language. */
export const directionOf = (text: string) =>
  isRightToLeft(text) && styles.rightToLeft;

const isName = ({ mentions, command, hashtag }: TextFormat) =>
  (mentions ?? command ?? hashtag) !== undefined;

export const isTappable = ({ format = {} }: TextRun) =>
  Boolean(format.href || format.isSpoiler) || isName(format);

function styleOf(format: TextFormat, accent: string): StyleProp<TextStyle> {
  const { isBold, isStruck, isCode } = format;
  const isLink = format.href !== undefined;
  const isUnderlined = format.isUnderlined || isLink;
  return [
    isName(format) && styles.name,
    isBold && styles.bold,
    format.isItalic && (isBold ? styles.boldItalic : styles.italic),
    isCode && styles.monospaced,
    isUnderlined && styles.underlined,
    isStruck && (isUnderlined ? styles.underlinedStruck : styles.struck),
    (isLink || isName(format)) && { color: accent },
  ];
}

/** Only a run's own format makes it tappable: nothing is found in the words themselves. */
export function RichText({
  runs,
  style,
  accent,
  inset,
  isInChat,
  isCurrentMatch,
  onLink,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const matched = {
    color: colors.onMatch,
    backgroundColor: isCurrentMatch ? colors.currentMatch : colors.match,
  };

  function draw({ text, format }: TextRun, index: number) {
    if (!format) return text;
    if (format.isSpoiler && !isRevealed) {
      return (
        <Text
          key={index}
          role="link"
          aria-label={t('text.showSpoiler')}
          onPress={() => setIsRevealed(true)}
          onLongPress={onLongPress}
          style={{ backgroundColor: colors.veil }}
        >
          {masked(text)}
        </Text>
      );
    }
    return (
      <Text
        key={index}
        style={[styleOf(format, accent), format.isMatch && matched]}
        {...((format.href || (isInChat && isName(format))) && {
          role: 'link',
          onPress: () => onLink(format),
          onLongPress,
        })}
      >
        {text}
      </Text>
    );
  }

  return toBlocks(runs).map((block, index) => {
    const words = (
      <Text key={index} style={[style, directionOf(plainTextOf(block.runs))]}>
        {block.runs.map(draw)}
      </Text>
    );
    if (block.kind === 'prose') return words;
    return (
      <View
        key={index}
        style={[
          styles[block.kind],
          { backgroundColor: inset, borderColor: accent },
        ]}
      >
        {words}
      </View>
    );
  });
}

const block = {
  marginVertical: 4,
  paddingHorizontal: 8,
  paddingVertical: 6,
  borderRadius: 8,
};

const styles = StyleSheet.create({
  name: { fontFamily: font.semibold },
  bold: { fontFamily: font.bold },
  italic: { fontFamily: font.italic },
  boldItalic: { fontFamily: font.boldItalic },
  monospaced: { fontFamily: font.code, fontSize: 14 },
  underlined: { textDecorationLine: 'underline' },
  struck: { textDecorationLine: 'line-through' },
  underlinedStruck: { textDecorationLine: 'underline line-through' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  code: block,
  quote: { ...block, borderLeftWidth: 3 },
});
