// A colleague can edit a job while its form is open, and an attempt can add an
// address or a hazard to it. A save erases neither.
import {
  type Job,
  type JobInput,
  sameAddress,
  sameWords,
  withHazard,
} from '@psf/core';

import { type Merge, mergeFields } from './forms';
import type { JobValues } from './jobForm';
import { mergeAddresses } from './mergeAddresses';

const linesIn = (text: string) => text.split('\n');

const hasLine = (text: string, line: string) =>
  linesIn(text).some((other) => sameWords(other, line));

/** My lines, less those that they removed, and then those that they added. */
function mergeHazards(opened: string, mine: string, theirs: string) {
  if (mine === opened) return theirs;
  if (theirs === opened) return mine;
  const kept = linesIn(mine).filter(
    (line) => !hasLine(opened, line) || hasLine(theirs, line)
  );
  return linesIn(theirs)
    .filter((line) => !hasLine(opened, line))
    .reduce(withHazard, kept.join('\n').trim());
}

const plainFieldsOf = (values: JobValues) => ({ ...values, addresses: [] });

export const jobMerge =
  (newId: () => string): Merge<JobValues> =>
  (opened, mine, theirs) => {
    const plain = mergeFields(
      plainFieldsOf(opened),
      plainFieldsOf(mine),
      plainFieldsOf(theirs)
    );
    const addresses = mergeAddresses(
      opened.addresses,
      mine.addresses,
      theirs.addresses,
      newId
    );
    return {
      values: {
        ...plain.values,
        hazard: mergeHazards(opened.hazard, mine.hazard, theirs.hazard),
        addresses: addresses.values,
      },
      hasNews: plain.hasNews || addresses.hasNews,
    };
  };

/** For a form that never saw its job, because the reply to its creation was lost. */
export function withDoorReports(input: JobInput, stored: Job): JobInput {
  if (!stored.hasAttempts) return input;
  const mine = input.otherAddresses ?? [];
  const added = stored.otherAddresses.filter(
    (address) =>
      !sameAddress(input, address) &&
      !mine.some((it) => it.id === address.id || sameAddress(it, address))
  );
  return {
    ...input,
    hazard: mergeHazards('', input.hazard ?? '', stored.hazard),
    otherAddresses: [...mine, ...added],
  };
}
