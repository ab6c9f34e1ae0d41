import type { User } from '@psf/core';

import { inChunks } from '../db/chunks';
import type { MediaStore } from '../media';
import { findFileDamage } from '../photos/files';
import { fileNameOf } from '../proofs/replies';
import { sha256Of } from '../sha256';
import type { Stores } from '../stores';
import { type Original, listOriginals, listRecordTexts } from './contents';
import { type DamagedOriginal, writeDamageNotice, writeReadme } from './readme';
import { readRecords } from './records';
import { type ZipContents, streamZip } from './zip';

const CHECKS_AT_ONCE = 4;

async function checkOriginal(media: MediaStore, original: Original) {
  let size = 0;
  const damage = await findFileDamage(media, original, {
    append: async (chunk) => void (size += chunk.length),
  });
  return { ...original, size, damage };
}

/**
 * Every original is checked before the first byte. A damaged one does not refuse
 * the rest, which the office may need for a hearing and may have no backup of.
 * Instead the zip's name, its first file and its checksums all show the lack.
 * Null if the reader left meanwhile.
 */
export async function openEvidence(
  { db, media }: Stores,
  caller: User,
  jobId: string,
  hasLeft: () => boolean
) {
  const records = await readRecords(db, caller, jobId);
  const originals = listOriginals(records);
  const intact: ZipContents['originals'] = [];
  const damaged: DamagedOriginal[] = [];
  for (const chunk of inChunks(originals, CHECKS_AT_ONCE)) {
    const checked = await Promise.all(
      chunk.map((original) => checkOriginal(media, original))
    );
    if (hasLeft()) return null;
    for (const { damage, ...original } of checked) {
      if (damage) damaged.push({ ...original, damage });
      else intact.push(original);
    }
  }

  const isWhole = damaged.length === 0;
  const texts = [
    ...(isWhole
      ? []
      : [{ path: 'INCOMPLETE.txt', text: writeDamageNotice(damaged) }]),
    { path: 'README.txt', text: writeReadme(records, damaged) },
    ...listRecordTexts(records),
  ];
  const sums = [
    ...texts.map(({ path, text }) => ({ path, sha256: sha256Of(text) })),
    ...originals,
  ].map(({ path, sha256 }) => `${sha256}  ${path}\n`);
  const { caseNumber, recipientName } = records.heading;
  return {
    fileName: fileNameOf(
      [caseNumber, recipientName, 'evidence', isWhole ? '' : 'incomplete'],
      'zip'
    ),
    damages: damaged.map(({ damage }) => damage),
    ...streamZip(media, {
      madeAt: records.readAt,
      texts: [...texts, { path: 'SHA256SUMS', text: sums.join('') }],
      originals: intact,
    }),
  };
}
