/** Stands for what a draft lacks, or what is filled in by hand. */
export const BLANK = '______________';

/** Ends a sentence whose last words may bring their own stop, as "Inc." does. */
export const sentence = (text: string) =>
  /[.!?。！？؟۔][”」』]*$/.test(text) ? text : `${text}.`;

/** A user's own words. */
export const quoted = (text: string) => `“${text.trim()}”`;

export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const positionText = (lat: number, lon: number) =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
