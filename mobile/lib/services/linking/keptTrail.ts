/** The URLs that Back leads through, kept over a reload. A phone never reloads. */
export const keptTrail: {
  read: (userId: string) => string[];
  write: (userId: string, links: string[]) => void;
} = { read: () => [], write: () => {} };
