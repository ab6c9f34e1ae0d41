/** Lower case, one space between words, and `N.W.` as `nw`. */
export const normalize = (text: string) =>
  text
    .toLowerCase()
    .replaceAll('½', ' 1/2')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/['’`]/g, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .replace(/\.(?!0+\b)/g, ' ')
    .replaceAll('#', ' #')
    .replace(/\s+/g, ' ')
    .trim();
