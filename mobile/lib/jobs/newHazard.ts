import { withHazard } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';

/** It shares a small screen with Save. The top of the form has the whole. */
const MAX_LENGTH = 80;

/** The lines that a job's hazard has gained, but for this phone's own reports. */
export function newHazardText(
  before: string,
  after: string,
  own: readonly LocalAttempt[]
) {
  const known = own.reduce(
    (text, { content }) => withHazard(text, content?.body.hazard),
    before
  );
  const lines = after
    .split('\n')
    .filter((line) => withHazard(known, line) !== known);
  const letters = [...lines.join(' · ')];
  return letters.length > MAX_LENGTH
    ? `${letters.slice(0, MAX_LENGTH).join('')}…`
    : letters.join('');
}
