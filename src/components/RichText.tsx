import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { font } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TextFormat, TextRun } from '../types/text';
import { masked } from '../utils/runs';

interface Props {
  runs: TextRun[];
  style: StyleProp<TextStyle>;
  /** The colour of links and mentions. */
  accent: string;
  onLink(link: TextFormat): void;
  onLongPress?(): void;
}

function styleOf(format: TextFormat, accent: string): StyleProp<TextStyle> {
  const { isBold, isStruck, isCode, isMention } = format;
  const isLink = format.href !== undefined;
  const isSlanted = format.isItalic || format.isQuote;
  const isUnderlined = format.isUnderlined || isLink;
  return [
    isMention && styles.mention,
    isBold && styles.bold,
    isSlanted && (isBold ? styles.boldItalic : styles.italic),
    isCode && styles.code,
    isUnderlined && styles.underlined,
    isStruck && (isUnderlined ? styles.underlinedStruck : styles.struck),
    (isLink || isMention) && { color: accent },
  ];
}

/** Only a run's own `href` is tappable: nothing is found in the words themselves. */
export function RichText({ runs, style, accent, onLink, onLongPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Text style={style}>
      {runs.map(({ text, format }, index) => {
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
            style={styleOf(format, accent)}
            {...(format.href && {
              role: 'link',
              onPress: () => onLink(format),
              onLongPress,
            })}
          >
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  mention: { fontFamily: font.semibold },
  bold: { fontFamily: font.bold },
  italic: { fontFamily: font.italic },
  boldItalic: { fontFamily: font.boldItalic },
  code: { fontFamily: font.code, fontSize: 14 },
  underlined: { textDecorationLine: 'underline' },
  struck: { textDecorationLine: 'line-through' },
  underlinedStruck: { textDecorationLine: 'underline line-through' },
});
