import { type ZoneOffsets, toZone } from '../common/zones';
import type { StandingAttempt } from '../jobs/progress';
import { mergeRules } from '../rules/merge';
import type { RuleSnapshot } from '../rules/snapshot';
import type { Attempt, AttemptInput } from './attempt';
import { addressOfAttempt } from './attemptAddress';
import type { AttemptAddress } from './basis';
import { goodFixOf } from './visitPin';

type Summarized = Pick<
  AttemptInput,
  'id' | 'outcome' | 'nonServiceReason' | 'attemptedAt' | 'basis'
> &
  Pick<Attempt, 'address'> &
  Parameters<typeof goodFixOf>[0];

const pinOf = ({ lat, lon, pinSource }: AttemptAddress) =>
  lat === null || lon === null || pinSource === null
    ? undefined
    : { lat, lon, pinSource };

/**
 * Takes an attempt as amended, or the body of an unsent one. `doorOffsets` stand
 * in where it recorded no time zone.
 */
export function toStandingAttempt(
  attempt: Summarized,
  rules: readonly RuleSnapshot[],
  doorOffsets?: ZoneOffsets
): StandingAttempt {
  const { id, outcome, nonServiceReason, attemptedAt } = attempt;
  const address = addressOfAttempt(attempt);
  return {
    id,
    outcome,
    isWrongAddress: nonServiceReason === 'wrongAddress',
    attemptedAt: toZone(attemptedAt, address?.zoneOffsets ?? doorOffsets),
    address: address && {
      addressLine: address.addressLine,
      city: address.city,
      state: address.state,
      postcode: address.postcode,
      addressKind: address.addressKind,
      pin: pinOf(address),
    },
    fix: goodFixOf(attempt),
    mailWithinDays: mergeRules(rules, outcome).mailWithinDays?.value ?? null,
  };
}
