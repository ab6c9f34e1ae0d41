/** The path and query in the browser's address bar. Null at `/`, and on a phone. */
export const currentLink = (): string | null => null;
