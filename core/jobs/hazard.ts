import { sameWords } from './sameAddress';

/** Adds a reported hazard on a line of its own, unless the job already has it. */
export function withHazard(known: string, reported: string | null | undefined) {
  const line = reported?.trim().replace(/\s+/g, ' ');
  if (!line) return known;
  if (!known) return line;
  const isKnown = known.split('\n').some((old) => sameWords(old, line));
  return isKnown ? known : `${known}\n${line}`;
}
