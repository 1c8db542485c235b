export interface TextFormat {
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  isStruck?: boolean;
  isQuote?: boolean;
  isSpoiler?: boolean;
  isCode?: boolean;
  isMention?: boolean;
  /** Must stay exactly as written: code, an address, a name or a number. */
  isLiteral?: boolean;
  /** Where a tap leads. */
  href?: string;
  /** The words are a label, which can say anything. */
  hidesHref?: boolean;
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
