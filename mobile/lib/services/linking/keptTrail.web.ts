import type { keptTrail as onPhones } from './keptTrail';

const KEY = 'psf.trail';

// The session's storage is one tab's own, and holds only the last user's trail.
export const keptTrail: typeof onPhones = {
  read(userId) {
    const [owner, ...links] = sessionStorage.getItem(KEY)?.split(' ') ?? [];
    return owner === userId ? links : [];
  },
  write: (userId, links) =>
    sessionStorage.setItem(KEY, [userId, ...links].join(' ')),
};
