// The links that open inside the app.

export const OWN_SCHEME = 'linnet://';
export const THEME_LINK_START = `${OWN_SCHEME}theme/`;

const THEME_LINKS = /\blinnet:\/\/theme\/[\w-]+/gi;
const THEME_PATH = /^(?:linnet:\/\/|\/)?theme(?:\/([\w-]*)|$)/i;
const TELEGRAM_LINK =
  /^(tg:|(https?:\/\/)?(\w+\.)?(t\.me|telegram\.(me|dog))([/?#]|$))/i;
const UNPUNCTUATED = /[^\s"'(<[“‘](.*[^\s.,;:!?"')>\]”’])?/s;
const USERNAME = /^@[a-z]\w{2,31}$/i;

export const findThemeLinks = (text: string) => [...text.matchAll(THEME_LINKS)];

/** Of a theme link or its path, without whatever a sentence put after it. */
export function themePayloadOf(link: string) {
  const match = THEME_PATH.exec(link);
  return match ? (match[1] ?? '') : undefined;
}

export const isOwnLink = (link: string) =>
  link.toLowerCase().startsWith(OWN_SCHEME);

/** TDLib tells what it leads to. */
export const isTelegramLink = (link: string) => TELEGRAM_LINK.test(link);

/** The link that a typed link or @name stands for, without the punctuation round it. */
export function readTypedLink(typed: string) {
  const text = UNPUNCTUATED.exec(typed)?.[0] ?? '';
  if (USERNAME.test(text))
    return { href: `t.me/${text.slice(1)}`, username: text.slice(1) };
  return isTelegramLink(text) || isOwnLink(text) ? { href: text } : undefined;
}
