import { expect, it } from 'vitest';

import { keyMatcher, searchKey, searchWords } from './text';

it.each([
  ['José O’Neil-Núñez', ['jose', 'o', 'neil', 'nunez']],
  ['Jose\u0301  NUN\u0303EZ', ['jose', 'nunez']],
  ['4:26-CV-00917', ['4', '26', 'cv', '00917']],
  ['ＣＶ－１２ ﬁrm', ['cv', '12', 'firm']],
  ['İpek Nguyễn 李雷', ['ipek', 'nguyen', '李雷']],
  [' %_.*\t', []],
])('reads the words of %j', (text, words) => {
  expect(searchWords(text)).toEqual(words);
  expect(searchKey(text)).toBe(words.join(''));
});

const KEY = searchKey('2026-CV-00917 José O’Neil');

it.each(['', ' - ', 'JOSE', "o'neil, josé", '2026cv009', 'cv 917', 'eil'])(
  'matches %j',
  (query) => expect(keyMatcher(query)(KEY)).toBe(true)
);

it.each(['smith', 'jose smith', '00918', 'josef'])(
  'does not match %j',
  (query) => expect(keyMatcher(query)(KEY)).toBe(false)
);
