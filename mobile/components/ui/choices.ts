import type { ReactNode } from 'react';

export interface Option {
  value: string;
  label: string;
}

export interface ChoicesProps {
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  /** The options that a search finds, best first. Enter takes the first. */
  find?: (options: readonly Option[], query: string) => readonly Option[];
  /** Says why there is nothing, or not everything, to choose from. */
  notice?: ReactNode;
  /** A row that makes a new option, given what was searched for. */
  addAction?: { label: string; onPress: (query: string) => void };
}

export interface OpenChoicesProps extends ChoicesProps {
  title: string;
  onClose: () => void;
}

const MAX_VISIBLE_OPTIONS = 60;

const findByLabel = (options: readonly Option[], query: string) =>
  options.filter(({ label }) =>
    label.toLowerCase().includes(query.trim().toLowerCase())
  );

/** The options to draw for a search, and how many more there are. */
export function searchChoices(
  { options, find = findByLabel }: ChoicesProps,
  query: string
) {
  const isSearching = query.trim() !== '';
  const found = isSearching ? find(options, query) : options;
  const shown = found.slice(0, MAX_VISIBLE_OPTIONS);
  return { isSearching, shown, hiddenCount: found.length - shown.length };
}
