import { describe, expect, it } from 'vitest';

import {
  fold,
  foldedKey,
  keyMatcher,
  normalizedKey,
  normalizedWords,
} from './text';

it.each([
  ['José O’Neil-Núñez', ['jose', 'o', 'neil', 'nunez']],
  ['Jose\u0301  NUN\u0303EZ', ['jose', 'nunez']],
  ['4:26-CV-00917', ['4', '26', 'cv', '00917']],
  ['ＣＶ－１２ ﬁrm', ['cv', '12', 'firm']],
  ['İpek Nguyễn 李雷', ['ipek', 'nguyen', '李雷']],
  [' %_.*\t', []],
])('reads the words of %j', (text, words) => {
  expect(normalizedWords(text)).toEqual(words);
  expect(normalizedKey(text)).toBe(words.join(''));
  expect(fold(text)).toBe(words.join(' '));
  expect(foldedKey(text)).toBe(words.join(''));
});

it.each([
  ['Łódź', 'łodz', 'lodz'],
  ['Đường', 'đuong', 'duong'],
  ['Ærø', 'ærø', 'aero'],
  ['STRAẞE', 'straße', 'strasse'],
  ['Kaʻū', 'kaʻu', 'kau'],
])(
  'keeps %s as the stored key %s, and folds it to %s',
  (text, stored, folded) => {
    expect([normalizedKey(text), foldedKey(text)]).toEqual([stored, folded]);
  }
);

describe('a key', () => {
  const key = foldedKey('2026-CV-00917 José O’Neil');

  it.each(['', ' - ', 'JOSE', "o'neil, josé", '2026cv009', 'cv 917', 'eil'])(
    'matches %j',
    (query) => expect(keyMatcher(query)(key)).toBe(true)
  );

  it.each(['smith', 'jose smith', '00918', 'josef'])(
    'does not match %j',
    (query) => expect(keyMatcher(query)(key)).toBe(false)
  );
});
