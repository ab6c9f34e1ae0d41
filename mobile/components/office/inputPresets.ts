// Autocomplete is off, or a browser would offer the coordinator's own name, email and address.
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const PROPER_NAME = { ...VERBATIM, autoCapitalize: 'words' } as const;
