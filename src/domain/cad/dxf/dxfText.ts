import Encoding from 'encoding-japanese';

const ESCAPE_START = /[\\%^]/;
const CHARACTER_ESCAPE = /\\U\+([\dA-F]{4})|\\M\+1([\dA-F]{2})([\dA-F]{2})/gi;
const CONTROL_SEQUENCE = /%%(?:\d{3}|[cdpouk%])|\^[ IJM]/gi;
const CONTROL_CHARACTERS: Record<string, string> = {
  '%%c': 'φ',
  '%%d': '°',
  '%%p': '±',
  '%%%': '%',
  '%%o': '',
  '%%u': '',
  '%%k': '',
  '^ ': '^',
  '^I': ' ',
  '^J': '\n',
  '^M': '',
};
/** In order: a literal, a stacked fraction, a line break, a hard space, a colour, a setting, a toggle, a group brace. */
const MTEXT_COMMAND =
  /\\([\\{}])|\\S([^;\\]*);|\\([PNX])|\\(~)|\\[Cc]\d+;?|\\[ACcFfHQTWp][^;\\]*;|\\[LlOoKk]|[{}]/g;

/** Decodes `\U+XXXX` (UTF-16) and `\M+1XXXX` (CP932), which names and text use before AutoCAD 2007. */
export function decodeCharacterEscapes(value: string): string {
  if (!value.includes('\\')) return value;
  return value.replace(CHARACTER_ESCAPE, (_, codeUnit?: string, leadByte = '', trailByte = '') => {
    if (codeUnit) return String.fromCharCode(parseInt(codeUnit, 16));
    const bytes = [parseInt(leadByte, 16), parseInt(trailByte, 16)];
    return Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });
  });
}

/** The visible characters of a TEXT or ATTRIB value. */
export function decodeTextValue(value: string): string {
  if (!ESCAPE_START.test(value)) return value;
  const text = value.replace(CONTROL_SEQUENCE, (sequence) => {
    if (sequence.startsWith('^')) return CONTROL_CHARACTERS[sequence] ?? sequence;
    return CONTROL_CHARACTERS[sequence.toLowerCase()] ?? String.fromCharCode(Number(sequence.slice(2)));
  });
  return decodeCharacterEscapes(text).trim();
}

/** The visible characters of an MTEXT value, with `\n` between its paragraphs. */
export function decodeMtextValue(value: string): string {
  const text = value.replace(
    MTEXT_COMMAND,
    (_, literal?: string, fraction?: string, lineBreak?: string, hardSpace?: string) => {
      // A fraction with an empty half is a superscript or a subscript.
      if (fraction)
        return fraction
          .split(/\^ ?|[#/]/)
          .filter(Boolean)
          .join('/');
      if (lineBreak) return '\n';
      return hardSpace ? ' ' : (literal ?? '');
    },
  );
  return decodeTextValue(text).trim();
}

/** The inverse of `decodeTextValue` for one line; control characters become spaces. */
export function encodeTextValue(text: string): string {
  return text
    .replace(/[\0-\x1f]/g, ' ')
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replaceAll('^', '^ ');
}
