// pdfmake cannot wrap right-to-left text or mix fonts, so lines are broken here.
import { groupNeighbors } from '../groupNeighbors';
import { type Mark, moved } from '../marks';
import { toPrinted } from './families';
import { type Letter, isOdd, readLetters } from './letters';
import { type TextStyle, measure, setLine } from './line';

/** A line's marks, measured from its top. */
export type Line = Mark[];

export interface Column {
  x: number;
  width: number;
  align?: 'center' | 'right';
}

const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };
const NEVER_STARTS_A_LINE = /[、。，．：；！？）」』】》”]/;
/** Such as "March 1,", "9:30 PM" and "(713) 555-0142". */
const READ_AS_ONE =
  /^([a-z]{3,9} \d\d?[,.:]?|\d\d?:\d\d [AP]M|\(\d{3}\) \d{3}-\d{4}[,.]?) ?$/i;
/** The middle of a lowercase line of text, over its baseline, in ems. */
const MIDDLE = 0.33;

const isSpace = (letter?: Letter) => letter?.text === ' ';

const trimmed = (letters: Letter[]) =>
  isSpace(letters.at(-1)) ? letters.slice(0, -1) : letters;

const textOf = (letters: Letter[]) => letters.map(({ text }) => text).join('');

const wordsOf = (letters: Letter[]) =>
  groupNeighbors(
    groupNeighbors(letters, (last) => !isSpace(last)),
    (last, next) => READ_AS_ONE.test(textOf(last) + textOf(next))
  ).map((words) => words.flat());

function countFitting(letters: Letter[], style: TextStyle, room: number) {
  let count = 0;
  let used = 0;
  for (const letter of letters) {
    used += measure([letter], style);
    if (used > room) break;
    count += 1;
  }
  // Letters can be wider together than apart.
  while (count > 0 && measure(letters.slice(0, count), style) > room)
    count -= 1;
  const strandsPunctuation = NEVER_STARTS_A_LINE.test(
    letters[count]?.text ?? ''
  );
  return strandsPunctuation && count > 1 ? count - 1 : count;
}

/**
 * Only a word longer than a line is split, so a search finds each name and number.
 * That is after a hyphen, if it has one.
 */
function breakLines(letters: Letter[], style: TextStyle, width: number) {
  const lines: Letter[][] = [];
  let line: Letter[] = [];
  let used = 0;
  function endLine() {
    lines.push(trimmed(line));
    line = [];
    used = 0;
  }

  const words = wordsOf(letters).flatMap((word) =>
    measure(trimmed(word), style) > width
      ? groupNeighbors(word, (last) => last.text !== '-')
      : [word]
  );
  for (const word of words) {
    let rest = word;
    const needed = measure(trimmed(word), style);
    if (needed <= width && used + needed > width) endLine();
    while (needed > width) {
      const fitting = countFitting(trimmed(rest), style, width - used);
      const count = Math.max(fitting, line.length === 0 ? 1 : 0);
      if (count >= trimmed(rest).length) break;
      line.push(...rest.slice(0, count));
      rest = rest.slice(count);
      endLine();
    }
    line.push(...rest);
    used += measure(rest, style);
  }
  endLine();
  return lines;
}

/** A text starts inside an English sentence. A typed line has its own direction. */
const linesOf = (text: string, style: TextStyle, width: number) =>
  toPrinted(text)
    .split('\n')
    .flatMap((typed, index) => {
      const { letters, level } = readLetters(typed, index ? 'auto' : 'ltr');
      return breakLines(letters, style, width).map((it) => ({
        letters: it,
        level,
      }));
    });

export const setText = (text: string, style: TextStyle, column: Column) =>
  linesOf(text, style, column.width).map(({ letters, level }): Line => {
    const { marks, width } = setLine(letters, level, style);
    const align = column.align ?? (isOdd(level) ? 'right' : 'left');
    return moved(
      marks,
      column.x + (column.width - width) * SHARE_OF_SLACK[align],
      style.leading / 2 + style.size * MIDDLE
    );
  });

export const widthOfText = (text: string, style: TextStyle) =>
  Math.max(
    ...linesOf(text, style, Infinity).map((it) => measure(it.letters, style))
  );

/** Gives as much of a text as fits on one line. */
export function shortened(text: string, style: TextStyle, width: number) {
  const whole = toPrinted(text).replace(/\n+/g, ' ');
  if (widthOfText(whole, style) <= width) return whole;
  const { letters } = readLetters(whole, 'ltr');
  const count = countFitting(letters, style, width - widthOfText('…', style));
  return `${textOf(trimmed(letters.slice(0, count)))}…`;
}
