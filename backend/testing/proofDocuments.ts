// Documents and photos for the tests of the PDF, which need no backend.
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';

import type { AttemptRow, ProofDocument } from '@psf/core';

import { type MediaStore, photoKey } from '../media';
import { makePdf } from '../proofs/pdf';
import { sha256Of } from '../sha256';
import { STROKES } from './proofInputs';

export const SIGNED = {
  isDraft: false,
  strokes: STROKES,
  createdAt: new Date('2025-03-02T03:40:00Z'),
};
export const DRAFT = { ...SIGNED, isDraft: true, strokes: null };

export const CAPTION = {
  court: 'District Court of Harris County, Texas, 55th Judicial District',
  plaintiff: 'Bayou Credit Union',
  defendant: 'Dana Whitfield',
  caseNumber: 'Cause No. 2025-01234',
};

export const NOTARY = [
  'State of ______________, County of ______________',
  'Signed and sworn to before me on ______________ by Sam Ortega.',
  'My commission expires on ______________.',
  'Notary public',
];

export const rowOf = (
  number: number,
  result = ['There was no answer.']
): AttemptRow => ({
  number,
  when: 'Saturday, March 1, 2025 at 9:30 PM CST',
  address: '901 Bagby St, Houston, TX 77002',
  result,
});

export const documentOf = (
  changes: Partial<ProofDocument> = {}
): ProofDocument => ({
  title: 'Return of Service',
  caption: CAPTION,
  opening: 'I, Sam Ortega, declare as follows:',
  paragraphs: [
    { text: 'I am at least 18 years old, and I am not a party to this case.' },
    { text: 'The office received:', items: ['Citation', 'Original Petition'] },
    { text: 'I made the following attempts:', attempts: [rowOf(1), rowOf(2)] },
  ],
  closing:
    'I declare under penalty of perjury that the foregoing is true and correct.',
  signer: ['Sam Ortega', 'Texas certification number PSC-14402'],
  notary: null,
  exhibits: [],
  ...changes,
});

export const upTo = (length: number) => Array.from({ length }, (_, n) => n + 1);

/** Numbered words, so that a lost one shows. */
export const wordsUpTo = (count: number, stem = 'word') =>
  upTo(count)
    .map((number) => `${stem}${number}`)
    .join(' ');

/** A store that holds these photos, and their exhibits. */
export function exhibitsOf(jpegs: Buffer[]) {
  const files = new Map<string, Buffer>();
  const reads: string[] = [];
  const exhibits = jpegs.map((bytes, index) => {
    const photo = { id: randomUUID(), sha256: sha256Of(bytes) };
    files.set(photoKey(photo), bytes);
    return {
      title: `Exhibit ${index + 1}`,
      description:
        'From my record of attempt 1, on March 1, 2025, at 901 Bagby St, Houston',
      stamp: [rowOf(1).when, 'GPS 29.76043, -95.36980'],
      photo,
    };
  });
  const media = {
    temporaryFolder: tmpdir(),
    async read(key: string) {
      reads.push(key);
      return files.has(key) ? Readable.from([files.get(key)]) : null;
    },
  } as MediaStore;
  return { media, exhibits, files, reads };
}

export const NO_PHOTOS = exhibitsOf([]).media;

export const pdfOf = async (changes = {}, options = SIGNED) =>
  (await makePdf(NO_PHOTOS, documentOf(changes), options)).bytes;
