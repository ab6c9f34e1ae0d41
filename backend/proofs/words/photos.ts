// What a proof says of its photos.
import type { ProofExhibit, ProofParagraph } from '@psf/core';

import type { PhotoFacts, ProofContent } from '../content';
import type { AttemptFacts, ProofFacts } from '../facts';
import { listedAttempts } from './attempts';
import { positionText } from './phrases';
import { dayText, timeText, weekdayTimeText } from './times';

const attemptOf = ({ attemptId }: PhotoFacts, facts: ProofFacts) =>
  facts.attempts.find(({ id }) => id === attemptId);

const visitName = (attempt: AttemptFacts, facts: ProofFacts) =>
  attempt.isProved
    ? 'the service'
    : `attempt ${listedAttempts(facts).indexOf(attempt) + 1}`;

export function exhibitParagraphs({
  photos: { length },
}: ProofContent): ProofParagraph[] {
  if (length === 0) return [];
  const lead =
    length === 1
      ? 'Exhibit 1 is a photograph that I took. It bears'
      : `Exhibits 1 ${length === 2 ? 'and' : 'through'} ${length} are photographs that I took. Each bears`;
  return [
    {
      text: `${lead} the date, the time and any GPS position that my phone recorded automatically when it was taken.`,
    },
  ];
}

function exhibitOf(
  photo: PhotoFacts,
  number: number,
  attempt: AttemptFacts,
  facts: ProofFacts
): ProofExhibit {
  const { lat, lon } = photo;
  return {
    title: `Exhibit ${number}`,
    description: `From my record of ${visitName(attempt, facts)}, on ${dayText(attempt.time.stamp)}, at ${attempt.address.addressLine}, ${attempt.address.city}`,
    stamp: [
      weekdayTimeText(photo.time),
      lat === null || lon === null
        ? 'No GPS position was recorded with this photo'
        : `GPS ${positionText(lat, lon)}`,
    ],
    photo: photo.file,
  };
}

export const exhibitsOf = ({ facts, photos }: ProofContent) =>
  photos.flatMap((photo, index) => {
    const attempt = attemptOf(photo, facts);
    return attempt ? exhibitOf(photo, index + 1, attempt, facts) : [];
  });

export const lostPhotoParagraphs = ({ facts, lostPhotos }: ProofContent) =>
  lostPhotos.flatMap((photo): ProofParagraph[] => {
    const attempt = attemptOf(photo, facts);
    if (!attempt) return [];
    const text = `My record of ${visitName(attempt, facts)} had a photograph that I took on ${timeText(photo.time)}. The company no longer holds its file, so it is not attached. The SHA-256 of that file was ${photo.file.sha256}.`;
    return [{ text }];
  });
