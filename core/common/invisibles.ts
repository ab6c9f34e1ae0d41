/** Word and PDF readers end lines with these. */
const LINE_BREAKS = /[\v\f\u0085\u2028\u2029]/g;
const SPACES = /[\p{Zs}\u2800]/gu;
/** NUL is left for the schemas to refuse. */
const INVISIBLES =
  /(?![\0\t\n\r])[\p{Cc}\p{Default_Ignorable_Code_Point}\ufff9-\ufffc]/gu;
/** These shape the letters of Persian and Hindi, and join emoji. */
const SHAPERS = '\u200c\u200d\ufe0f';
const FIRST_SHAPED_LETTER = '\u0600';

/**
 * A text as it looks: without the zero-width spaces, direction marks and soft
 * hyphens that come along with a paste, and with plain spaces and line breaks.
 */
export function withoutInvisibles(text: string) {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(SPACES, ' ')
    .replace(INVISIBLES, (mark: string, at: number, whole: string) => {
      const before = whole.charAt(at - 1);
      const isShaping =
        SHAPERS.includes(mark) &&
        before >= FIRST_SHAPED_LETTER &&
        (before === '\ufe0f' || before.search(INVISIBLES) < 0);
      return isShaping ? mark : '';
    });
}

/** On one line, with a comma where each line ended. */
export const oneLine = (typed: string) =>
  withoutInvisibles(typed)
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ');
