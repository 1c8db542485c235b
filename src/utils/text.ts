/** Enough of a text for a one-line preview, never cut inside an emoji's pair. */
export const oneLine = (text: string) =>
  (/^.{0,200}/su.exec(text.trimStart())?.[0] ?? '').replace(/\s+/g, ' ');

/** As Telegram counts: an emoji made of two UTF-16 units is one character. */
export const countCharacters = (text: string) => [...text].length;
