export interface TextFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  isQuote?: boolean;
  isSpoiler?: boolean;
  isCode?: boolean;
  isCodeBlock?: boolean;
  /** A user's id, or a username without its @. */
  mentions?: number | string;
  command?: string;
  hashtag?: string;
  /** Must stay exactly as written: code, an address, a name or a number. */
  isLiteral?: boolean;
  /** Where a tap leads. */
  href?: string;
  /** The words are a label, which can say anything. */
  hidesHref?: boolean;
  /** Found by the search in this chat. */
  isMatch?: boolean;
}

/** A stretch of text with one format throughout. */
export interface TextRun {
  text: string;
  format?: TextFormat;
}

export interface FormattedText {
  text: string;
  /** The same text in runs. Absent when all of it is plain. */
  runs?: TextRun[];
}

/** In UTF-16 units. */
export interface TextRange {
  offset: number;
  length: number;
}

/** A mention by name, or formatting from another app that only the adapter can read. */
export type TextMark = TextRange & ({ userId: number } | { foreign: object });

/** Text that is being written. */
export interface MarkedText {
  text: string;
  marks?: TextMark[];
}
