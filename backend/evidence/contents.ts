// The files of an evidence zip, and their names.
import { formatWallClock } from '@psf/core';

import type { MediaFile } from '../media';
import { fileNameOf } from '../proofs/replies';
import type { Records } from './records';

/** A photo or a PDF in the media store, and its place in the zip. */
export interface Original extends MediaFile {
  path: string;
}

/** The number keeps the names apart and in order, whatever users typed. */
function numberedPath(folder: string, index: number, name: string) {
  return `${folder}/${String(index + 1).padStart(3, '0')}-${name}`;
}

export function placeProofs({ proofs }: Records) {
  return proofs.map((proof, index) => {
    const { state, title, userName, onPaper } = proof;
    const words = [state, title, userName, onPaper ? 'unsigned copy' : ''];
    const file = numberedPath('proofs', index, fileNameOf(words, 'pdf'));
    return { file, ...proof };
  });
}

/** A photo that never reached the office has no file. */
export function placePhotos({ photos }: Records) {
  return photos.map(({ received, ...photo }, index) => {
    if (!received) return { file: null, ...photo };
    const words = [
      formatWallClock(received.takenAtTheDoor.stamp, 'yyyy-MM-dd HHmm'),
      photo.isVoid ? 'void' : '',
      photo.isMovedAway ? 'moved' : '',
    ];
    const file = numberedPath('photos', index, fileNameOf(words, 'jpg'));
    return { file, ...photo, ...received };
  });
}

export const listOriginals = (records: Records): Original[] => [
  ...placeProofs(records).map(({ file, id, sha256 }): Original => ({
    ...{ id, sha256 },
    kind: 'proof',
    path: file,
  })),
  ...placePhotos(records).flatMap((photo): Original[] =>
    photo.file === null
      ? []
      : [
          {
            kind: 'photo',
            id: photo.id,
            sha256: photo.sha256,
            path: photo.file,
          },
        ]
  ),
];

export const listRecordTexts = (records: Records) =>
  Object.entries({
    job: records.job,
    'attempts-as-received': records.arrived,
    'attempts-as-amended': records.attempts,
    photos: placePhotos(records),
    proofs: placeProofs(records),
    mailings: records.mailings,
    events: records.events,
  }).map(([name, value]) => ({
    path: `records/${name}.json`,
    text: `${JSON.stringify(value, null, 2)}\n`,
  }));
