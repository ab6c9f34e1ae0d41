const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS = (
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen ' +
  'nineteen'
).split(' ');
export const TENS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** One to ninety nine, in order. */
export const NUMBER_WORDS = [
  ...UNITS,
  ...TEENS,
  ...TENS.flatMap((ten) => [ten, ...UNITS.map((unit) => `${ten} ${unit}`)]),
];

export const NUMBER_IN_WORDS = `(?:${TENS.join('|')})(?:[ -](?:${UNITS.join('|')}))?|${[...TEENS, ...UNITS].join('|')}`;

/** Zero for anything that is not a number in words. */
export const readNumberWords = (text: string) =>
  NUMBER_WORDS.indexOf(text.replace('-', ' ')) + 1;
