// What an evidence zip says of itself, to a reader who does not know this system.
import type { FileDamage } from '../photos/files';
import { type Original, placeProofs } from './contents';
import { type Records, WITHHELD } from './records';

export type DamagedOriginal = Original & { damage: FileDamage };

/** So that no text that a user typed can pass for a line of ours. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ');

const paragraphs = (...texts: (string | false)[]) =>
  `${texts.filter(Boolean).join('\n\n')}\n`;

const DAMAGE = {
  missing: 'missing from the office’s storage',
  altered: 'the stored file has changed since it was recorded',
};

export const writeDamageNotice = (damaged: DamagedOriginal[]) =>
  paragraphs(
    'THIS FILE IS INCOMPLETE',
    `These belong in it, and are left out. SHA256SUMS still lists them, so its
check fails. The office can restore them from a backup, and download this again.`,
    damaged
      .map(({ path, damage }) => `  ${path}: ${DAMAGE[damage.state]}`)
      .join('\n')
  );

function proofLines(records: Records) {
  const proofs = placeProofs(records).map((proof) =>
    [
      `  ${proof.file}`,
      `    ${proof.title}, by ${oneLine(proof.userName)}`,
      proof.onPaper &&
        '    Recorded as signed in ink. This is the copy that was printed for that.',
      proof.state === 'current' && '    Current.',
      ...proof.outdatedBecause.map((reason) => `    Outdated. ${reason}`),
    ]
      .filter(Boolean)
      .join('\n')
  );
  return proofs.join('\n') || '  No proof has been signed for this job.';
}

export function writeReadme(records: Records, damaged: DamagedOriginal[]) {
  const { heading, readAt, photos, attempts } = records;
  const lostCount = photos.filter(({ received }) => !received).length;
  return paragraphs(
    damaged.length > 0 && writeDamageNotice(damaged).trim(),
    `RECORDS OF SERVICE OF PROCESS

Case number: ${oneLine(heading.caseNumber) || 'none recorded'}
To be served on: ${oneLine(heading.recipientName)}
As recorded at: ${readAt.toISOString()}`,

    `PROOFS

Every signed version, oldest first, as it was stored. A proof is outdated once
the record has changed in something that it states, or a later version amends it.`,
    proofLines(records),

    `PHOTOS

The folder "photos" has each photo exactly as the server's phone sent it, with no
stamp added. Its name gives the date and local time at which it was taken. "void"
marks a photo of an attempt that was withdrawn, and "moved" one of an attempt
that was moved to another job.`,
    lostCount > 0 &&
      `Photos that an attempt names, but that the office did not receive: ${lostCount}.
In records/photos.json they have no file.`,

    `RECORDS

These open in any text editor. A time that ends in Z is in UTC, and any other
ends in its offset from UTC. Positions are latitude and longitude, and distances
are in meters.

  records/job.json
    The case, the recipient, the documents and the addresses, as they now stand.
  records/attempts-as-received.json
    Each attempt as it reached the office. Under "amendments" is each later
    correction, voiding or move, with who made it, when and why.
  records/attempts-as-amended.json
    The same attempts with those amendments applied. A proof leaves out those
    that are void or moved away.
  records/photos.json
    Each photo's file, attempt, time, GPS position and checksum.
  records/proofs.json
    Each proof's file, signer, time and place of signing, and checksum.
  records/mailings.json
    The copies that were recorded as mailed, including entries that were voided.
  records/events.json
    The job's history, oldest first.`,

    `WHAT IS LEFT OUT

The office's instructions to its servers, and warnings for their safety, read
"${WITHHELD}" wherever there was one. The office still holds them. Servers'
profiles are left out too, but a proof can itself state its signer's date of
birth and address.`,
    attempts.some(({ lastMove }) => lastMove) &&
      `An attempt that was moved between jobs names the other job's case, recipient
and address. Read it before passing this on.`,

    `HOW TO CHECK IT

SHA256SUMS lists a checksum for every other file. Unzip this into an empty
folder, and run there:

  Linux    sha256sum -c SHA256SUMS
  macOS    shasum -a 256 -c SHA256SUMS

Every line should end in OK. On Windows, run "certutil -hashfile FILE SHA256"
for a file, and compare the result with its line in SHA256SUMS.

A photo's checksum was recorded when it reached the office, and a proof's when it
was stored. The check shows that the files match the list. The list is not
digitally signed, so it does not show who made them.`
  );
}
