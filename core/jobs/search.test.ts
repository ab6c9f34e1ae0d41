import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseQuery, searchJobs } from './search';

const aJob = (fields) => ({
  recipientName: '',
  caseNumber: '',
  addressLine: '',
  city: '',
  state: '',
  postcode: '',
  clientName: '',
  ...fields,
});

function expectSearches(fields, found, notFound) {
  const finds = (query) => searchJobs([aJob(fields)], query).length === 1;
  expect([...found, ...notFound].filter(finds)).toEqual(found);
}

it.each([
  [
    'Luis De La Rosa',
    ['delarosa', 'de la rosa', 'larosa', 'ROSA,luis', 'osa'],
    ['elarosa', 'sde', 'rosa lopez'],
  ],
  ['Luis Delarosa', ['de la rosa', 'de-la-rosa', 'rosa'], ['rosaluis']],
  ['Pat O’Neil', ["o'neil", 'oneil', 'o neil', 'Oʼneil', 'neil'], ['toneil']],
  ['Pat ONeil', ["o'neil", 'O´Neil'], ["o'neill"]],
  ['Đỗ Thị Hương', ['do', 'huong', 'Đỗ', 'dothi'], ['othi']],
  ['Łukasz Weiß-Bjørn', ['lukasz', 'weiss', 'bjorn', 'WEISSBJØRN'], ['weib']],
  ['Saʿid Raʾuf Məmmədov', ['said', 'rauf', 'mammadov'], ['saud']],
  ['Kjaer Strauss', ['Kjær', 'strauß'], ['kjar']],
  ['Οδυσσέας Işık', ['ΟΔΥΣ', 'οδυσσεας', 'isik'], ['odys']],
  ['张伟强', ['伟强', '张', '张 伟强'], ['张强']],
  ['김민준', ['민준', '김'], ['박']],
])('searches the name %s', (recipientName, found, notFound) => {
  expectSearches({ recipientName }, found, notFound);
});

it.each([
  [
    '2025-CV-00917',
    ['917', '0917', '000917', '17', '2025cv917', 'cv 917', '2025-CV-917'],
    ['2025-CV-20', '2025-CV-17', '2025-CR', '9170', '25-CV-917'],
  ],
  [
    '2025-CV-917',
    ['2025-CV-00917', '2025cv00917', '00917'],
    ['017', '00020', '02025'],
  ],
  ['2025-CV-9017', ['9017', '017'], ['917', 'CV-17']],
  ['25SMCV00362', ['SMCV00362', 'smcv362', '25-SMCV-362'], ['SMCV62']],
  ['202531190', ['31190', '2025-31190'], ['2025-1190']],
  [
    '2:25-cv-00917',
    [
      '2:25-cv-917',
      '225cv917',
      '2:25-cv-00917-JRG-RSP',
      '25-cv-917JRG',
      '2:25-cv-00917 (JRG) (RSP)',
      '00917-JRG',
    ],
    ['2:25-cv-91-JRG', '2:25-cr-917', '3:25-cv-917', 'jrg'],
  ],
  [
    '2:25-cv-00917-JRG',
    ['2:25-cv-917', '2:25-cv-917-RWS', '917-jrg', 'jrg'],
    ['2:25-cv-918-JRG'],
  ],
  ['3:24-cv-00225', ['225'], ['2:25-cv']],
  ['2025-004410-CA-01', ['2025-4410-CA', '2025-4410-ca-1'], ['2025-4410-CC']],
])('searches the case number %s', (caseNumber, found, notFound) => {
  expectSearches({ caseNumber }, found, notFound);
});

it.each([
  ['2025-CV-00917', '2025-CV-917'],
  ['2025-CV-917', '2025-CV-00917'],
  ['2:25-cv-00917', '2:25-cv-917-JRG-RSP'],
  ['2:25-cv-00917', '2:25-cv-00917 (JRG)'],
  ['2:25-cv-00917', '25-cv-917 (JRG/RSP)'],
  ['2:25-cv-00917', '25-cv-917 (JRG-RSP)'],
])('finds %s at each keystroke of %s', (caseNumber, typed) => {
  const starts = [...typed].map((_, last) => typed.slice(0, last + 1));
  expectSearches({ caseNumber }, starts, []);
});

describe('the address and the client', () => {
  const job = {
    recipientName: 'Ann Lee',
    caseNumber: 'A-7',
    addressLine: '37-12 N. Harvard St, Apt 4B',
    city: 'Allston',
    state: 'MA',
    postcode: '02134-1001',
    clientName: 'Baker & Lowe',
  };

  it('are searched, each word within one field', () => {
    expectSearches(
      job,
      ['37-12 harvard', '#4b', 'Allston,MA', '02134', '02134-1001', 'lee lowe'],
      ['allstonma', 'leea7', 'harvard 38']
    );
  });

  it('keep their leading zeros', () => {
    const other = { addressLine: '2134 Elm St', caseNumber: 'CV-52134' };
    expectSearches(other, ['2134'], ['02134']);
  });
});

it('treats wildcards and control characters as punctuation', () => {
  expectSearches(
    { recipientName: 'Jose' },
    ['', ' ', 'jo%se', 'jose\\', 'jo\0se', '\ud83djose'],
    ['j%e', 'j_se', 'j.*e', 'j\\w']
  );
});

it.each([
  ['24-CV-12', [1, 3, 0, 2]],
  ['24 cv 12', [1, 3, 0, 2]],
  ['lee 24-cv-0012', [1, 3, 0, 2]],
  ['24 cv 0012', [1, 3]],
  ['24cv12-ABC', [1, 3]],
])('puts the exact case number first for %j', (query, order) => {
  const jobs = ['24-CV-120', '24-CV-012', '24-CV-121', '24-CV-12-XY'].map(
    (caseNumber) => aJob({ caseNumber, recipientName: 'Lee' })
  );
  expect(searchJobs(jobs, query)).toEqual(order.map((index) => jobs[index]));
});

it('reads only the start of a very long query', () => {
  const words = Array.from({ length: 50_000 }, (_, n) => `w${n}`);
  expect(parseQuery(words.join(' ')).conditions).toHaveLength(16);
  expect(parseQuery(words.join('')).conditions[0][0].substring).toHaveLength(
    500
  );
});

it('finds any name by itself, and asks for nothing that LIKE would interpret', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (recipientName) => {
      expectSearches({ recipientName }, [recipientName], []);
      for (const { substring } of parseQuery(recipientName).conditions.flat()) {
        expect(substring).toMatch(/^[\p{L}\p{N} ]+$/u);
        expect(substring).not.toMatch(/[A-Z]/);
      }
    }),
    { seed: 1 }
  );
});
