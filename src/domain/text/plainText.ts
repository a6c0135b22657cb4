import { AppError } from '../AppError';

const TRAILING_CHARACTERS = '\0\x1a\r\n';
/** NUL directly after a value is no padding: an interrupted copy leaves it in place of the rest of the file. */
const PADDING = /^(?:[\r\n]*\x1a|[\r\n]+\0)[\0\x1a]*[\r\n]*$/;
/** UTF-16 without a byte order mark decodes to NULs, and `decodeText` takes no file with an ESC for UTF-8. */
const REFUSED_CHARACTER = /[\0\x1b]/;
const COMBINING_MARK = /[\u0300-\u036f\u3099\u309a]/;
/** A letter or kana and its separate marks, as macOS stores them. NFC of all text would replace kanji such as 塚. */
const DECOMPOSED_CHARACTER = new RegExp(`.${COMBINING_MARK.source}+`, 'g');
const LINE_END = /\r\n?|\n/;

/** Removes the DOS end-of-file mark and the NULs with which instruments fill the last block of a file. */
export function trimPadding(text: string): string {
  let contentEnd = text.length;
  while (contentEnd > 0 && TRAILING_CHARACTERS.includes(text[contentEnd - 1])) contentEnd -= 1;
  return PADDING.test(text.slice(contentEnd)) ? text.slice(0, contentEnd) : text;
}

/** The error for the first NUL or ESC in `text`, if it has one. */
export function findControlCharacterError(text: string): AppError | undefined {
  const offset = text.search(REFUSED_CHARACTER);
  if (offset < 0) return undefined;
  const line = text.slice(0, offset).split(LINE_END).length;
  return new AppError(text[offset] === '\0' ? 'tables:nulCharacter' : 'tables:escapeCharacter', { line });
}

/** Returns `source` without its padding and with its marks composed. Throws AppError when the rest has a NUL or an ESC. */
export function requirePlainText(source: string): string {
  const text = trimPadding(source);
  const error = findControlCharacterError(text);
  if (error) throw error;
  if (!COMBINING_MARK.test(text)) return text;
  return text.replace(DECOMPOSED_CHARACTER, (character) => character.normalize('NFC'));
}
