import type * as Td from 'tdlib-types';
import type { FormattedText, TextFormat, TextRun } from '../../../types/text';
import { findThemeLinks } from '../../../utils/links';

const OPENABLE = /^(https?:\/\/|mailto:|tel:)/i;
const HAS_SCHEME = /^[a-z]+:\/\//i;

const LITERAL = { isLiteral: true };
const CODE = { ...LITERAL, isCode: true };
const CODE_BLOCK = { ...CODE, isCodeBlock: true };

const FORMATS: Partial<Record<Td.TextEntityType['_'], TextFormat>> = {
  textEntityTypeBold: { isBold: true },
  textEntityTypeItalic: { isItalic: true },
  textEntityTypeUnderline: { isUnderlined: true },
  textEntityTypeStrikethrough: { isStruck: true },
  textEntityTypeSpoiler: { isSpoiler: true },
  textEntityTypeBlockQuote: { isQuote: true },
  textEntityTypeExpandableBlockQuote: { isQuote: true },
  textEntityTypeCode: CODE,
  textEntityTypePre: CODE_BLOCK,
  textEntityTypePreCode: CODE_BLOCK,
  textEntityTypeBankCardNumber: LITERAL,
};

/** Every address from the network passes through here, so only these schemes can leave the app. */
export const linkTo = (href: string, format?: TextFormat) =>
  OPENABLE.test(href) ? { ...format, href } : undefined;

export const hiddenLinkTo = (href: string) => linkTo(href, { hidesHref: true });

function toFormat(
  type: Td.TextEntityType,
  words: string,
): TextFormat | undefined {
  switch (type._) {
    case 'textEntityTypeTextUrl':
      return hiddenLinkTo(type.url);
    case 'textEntityTypeUrl':
      return {
        ...LITERAL,
        ...linkTo(HAS_SCHEME.test(words) ? words : `https://${words}`),
      };
    case 'textEntityTypeEmailAddress':
      return { ...LITERAL, href: `mailto:${words}` };
    case 'textEntityTypePhoneNumber':
      return { ...LITERAL, href: `tel:${words.replace(/[^+\d]/g, '')}` };
    case 'textEntityTypeMention':
      return { ...LITERAL, mentions: words.slice(1) };
    case 'textEntityTypeMentionName':
      return { ...LITERAL, mentions: type.user_id };
    case 'textEntityTypeHashtag':
    case 'textEntityTypeCashtag':
      return { ...LITERAL, hashtag: words };
    case 'textEntityTypeBotCommand':
      return { ...LITERAL, command: words };
    default:
      return FORMATS[type._];
  }
}

/** Telegram marks no link whose scheme it does not know. */
const themeLinksIn = (text: string) =>
  findThemeLinks(text).map(({ 0: href, index: start }) => ({
    start,
    end: start + href.length,
    format: { ...LITERAL, href },
  }));

/** Entities nest and overlap; runs do not. */
export function toFormattedText({
  text,
  entities,
}: Td.formattedText): FormattedText {
  const spans = entities
    .flatMap(({ offset: start, length, type }) => {
      const end = start + length;
      const format = toFormat(type, text.slice(start, end));
      return format ? { start, end, format } : [];
    })
    .concat(themeLinksIn(text))
    .sort((a, b) => a.start - b.start);
  if (spans.length === 0) return { text };

  const runs: TextRun[] = [];
  let open: typeof spans = [];
  for (let from = 0, next = 0; from < text.length;) {
    while (spans[next]?.start <= from) open.push(spans[next++]);
    open = open.filter(span => span.end > from);
    const to = Math.min(
      spans.at(next)?.start ?? text.length,
      ...open.map(span => span.end),
    );
    const format = open.reduce<TextFormat | undefined>(
      (merged, span) => ({ ...merged, ...span.format }),
      undefined,
    );
    runs.push({ text: text.slice(from, to), format });
    from = to;
  }
  return { text, runs };
}
