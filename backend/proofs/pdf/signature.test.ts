import { describe, expect, test } from 'vitest';

import {
  NOTARY,
  documentOf,
  rowOf,
  upTo,
  wordsUpTo,
} from '../../testing/proofDocuments';
import { drawSignature, placeStrokes } from './draw/signature';
import { layOut } from './layout';

describe('the signature never stands alone', () => {
  function pagesOf(changes) {
    const pages = layOut(documentOf(changes));
    const signed = pages.findIndex((page) =>
      page.some(({ kind }) => kind === 'signature')
    );
    const texts = pages.map((page) =>
      page.map((it) => it.text ?? '').join(' ')
    );
    return { texts, signedPage: texts[signed] };
  }

  const ENDINGS = {
    'a paragraph': (n) => ({ text: `${wordsUpTo(n * 11)} LAST` }),
    'a list': (n) => ({
      text: 'Papers:',
      items: [...upTo(n).map(String), 'LAST'],
    }),
    'a table': (n) => ({
      text: 'Attempts:',
      attempts: [
        rowOf(1, upTo(n % 3).map(String)),
        ...upTo(n / 3).map((it) => rowOf(it + 1)),
        rowOf(99, ['LAST']),
      ],
    }),
    'a long row': (n) => ({
      text: 'Attempts:',
      attempts: [rowOf(1, [`${wordsUpTo(n * 6)} LAST`])],
    }),
  };

  test.each(Object.entries(ENDINGS))(
    'after %s of any length',
    (_name, last) => {
      for (const length of upTo(60)) {
        const paragraphs = [last(length)];
        const short = pagesOf({ paragraphs, closing: 'I swear.' });
        expect(short.signedPage).toMatch(/LAST.*I swear.*PSC-14402/);

        const closing = wordsUpTo(220, 'sworn');
        const long = pagesOf({ paragraphs, closing, notary: NOTARY });
        expect(long.signedPage).toMatch(/LAST.*sworn1 .*sworn220.*PSC-14402/);
        expect(long.texts.at(-1)).toMatch(/State of.*Notary public/);
      }
    }
  );

  test('a closing that is longer than a page ends above the signature', () => {
    for (const length of upTo(60)) {
      const closing = wordsUpTo(length + 1).replaceAll(' ', '\n');
      const { texts, signedPage } = pagesOf({ closing });
      expect(signedPage).toMatch(
        new RegExp(`word${length} word${length + 1} .*PSC-14402`)
      );
      expect(texts.join(' ').match(/word\d+/g)).toHaveLength(length + 1);
    }
  });
});

test('a signature keeps its shape', () => {
  const place = { kind: 'signature', x: 100, y: 200, width: 150 } as const;
  const stroke = [
    [0, 0],
    [1, 1],
  ];
  expect(placeStrokes(place, [stroke, [[0.5, 0.5]]])).toEqual([
    [
      { x: 100, y: 143 },
      { x: 250, y: 203 },
    ],
    [{ x: 175, y: 173 }],
  ]);
});

test('a touch is a dot, and an empty stroke is nothing', () => {
  const calls = [];
  const pdf = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) => (calls.push([name, ...args]), pdf),
    }
  );
  const place = { kind: 'signature', x: 100, y: 200, width: 150 } as const;
  drawSignature(pdf, place, [[], [[0.5, 0.5]]]);
  expect(calls.filter(([name]) => /circle|To$/.test(name))).toEqual([
    ['circle', 175, 203, expect.any(Number)],
  ]);
});
