import { FILE_NAME_MAX_LENGTH } from '../../config/limits';
import { cutText } from '../text';

/** Control codes, and the marks that can make "gpj.apk" read as "kpa.jpg". */
const INVISIBLE = /[\p{Cc}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** With its dot, or empty. */
export const extensionOf = (name: string) => /\.\w{1,8}$/.exec(name)?.[0] ?? '';

/** A name that reads as what it is, and names no folder. */
export function plainFileName(name: string) {
  const plain = name
    .replace(INVISIBLE, '')
    .replace(/[/\\]/g, '_')
    .trim()
    .replace(/^\.*$/, 'file');
  // TDLib would cut a long one at its end, where the extension is.
  const extension = extensionOf(plain);
  const stem = plain.slice(0, plain.length - extension.length);
  return cutText(stem, FILE_NAME_MAX_LENGTH - extension.length) + extension;
}

/** `origin` is what comes before a path, such as file://. */
export const addressOf = (origin: string, path: string) =>
  origin + path.split('/').map(encodeURIComponent).join('/');
