// Whether a visit would count toward diligence, found by adding it to the job's
// visits and asking core again.
import {
  type Diligence,
  type DiligenceProgress,
  type JobVisit,
  type RuleProgress,
  type VisitWindow,
  checkDiligence,
  readInZone,
  stampInZone,
} from '@psf/core';

import { noServiceWarning } from '@/lib/jobs/placeRules';

import type { Door, KnownJob, Workload } from './workload';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export interface Advance {
  after: DiligenceProgress;
  /** False where it only fills a window, or is at home, and the count stays. */
  raisesCount: boolean;
  /** A window that is still needed, and that the visit is in. */
  window: VisitWindow | undefined;
}

export type Verdict =
  | { kind: 'noRule' | 'met' | 'ruledOut' }
  | ({ kind: 'counts' } & Advance)
  | {
      kind: 'wouldNotCount';
      progress: RuleProgress;
      /** Null where no earlier visit is in the way, but it is the wrong time or place. */
      cause: 'triedToday' | 'tooClose' | null;
      /** The first time today at which it would count. */
      countsFrom: string | undefined;
    };

export interface VisitAdvice {
  isNoServiceDay: boolean;
  /** The time of today's last try, as the clocks read at the door. */
  triedAt: string | undefined;
  verdict: Verdict;
}

type Visit = Omit<JobVisit, 'ref'>;

type Progress = Omit<RuleProgress, 'rule'>;

const progressUnder = (diligence: Diligence, visits: Visit[]): Progress => ({
  diligence,
  ...checkDiligence(diligence, visits),
});

const keepsGaps = (
  { hoursApart, clockHoursApart }: Diligence,
  visits: Visit[],
  visit: Visit
) =>
  visits.every(
    (old) => checkDiligence({ hoursApart, clockHoursApart }, [old, visit]).isMet
  );

/** How one more visit would bring the first of these rules nearer, if it would. */
function findAdvance(unmet: Progress[], visits: Visit[], visit: Visit) {
  for (const { diligence, counted, missingWindows, missingAtHome } of unmet) {
    const after = checkDiligence(diligence, [...visits, visit]);
    const window = missingWindows
      .flat()
      .find((it) => checkDiligence({ windows: [it] }, [visit]).isMet);
    const raisesCount = after.counted > counted;
    // An evening helps even while the number of days keeps the count where it is,
    // but not if it only takes the place of a visit that is too near it.
    const isNeeded =
      window || (missingAtHome > 0 && visit.addressKind === 'home');
    if (raisesCount || (isNeeded && keepsGaps(diligence, visits, visit))) {
      return { after, raisesCount, window };
    }
  }
  return undefined;
}

const dayOf = ({ attemptedAt }: Visit) => attemptedAt.slice(0, 10);

function causeOf(
  { diligence, required }: Progress,
  visits: Visit[],
  visit: Visit
) {
  const countsAfter = (earlier: Visit[], rule: Diligence) =>
    findAdvance([progressUnder(rule, earlier)], earlier, visit);
  const otherDays = visits.filter((it) => dayOf(it) !== dayOf(visit));
  if (otherDays.length < visits.length && countsAfter(otherDays, diligence)) {
    return 'triedToday';
  }
  if (keepsGaps(diligence, visits, visit)) return null;
  const noGaps = {
    ...diligence,
    ...{ visits: required, hoursApart: null, clockHoursApart: null },
  };
  // With no gaps the earlier visits may be enough, and then only gaps are amiss.
  return checkDiligence(noGaps, visits).isMet || countsAfter(visits, noGaps)
    ? 'tooClose'
    : null;
}

/** The moments at which a window opens or a gap ends. */
function turningPoints(
  { diligence }: RuleProgress,
  visits: Visit[],
  todayAt: (time: string) => number
) {
  const { windows, hoursApart, clockHoursApart } = diligence;
  const gapEnds = visits.flatMap(({ attemptedAt }) => {
    const moment = Date.parse(attemptedAt);
    const sameClock = todayAt(attemptedAt.slice(11, 16)) + (moment % MINUTE_MS);
    const clockGapEnd = sameClock + (clockHoursApart ?? 0) * HOUR_MS;
    const gapEnd = moment + (hoursApart ?? 0) * HOUR_MS;
    return [gapEnd, clockGapEnd, clockGapEnd - DAY_MS];
  });
  return [...(windows ?? []).map(({ from }) => todayAt(from)), ...gapEnds];
}

function verdictOn({ standing }: KnownJob, door: Door, now: number): Verdict {
  const { diligence, visits } = standing;
  const unmet = diligence.filter(({ isMet }) => !isMet);
  const [progress] = unmet;
  if (door.isRuledOut) return { kind: 'ruledOut' };
  if (!progress) return { kind: diligence.length > 0 ? 'met' : 'noRule' };

  const { zoneOffsets, addressKind = 'other' } = door.address;
  const visitAt = (moment: number) => ({
    attemptedAt: stampInZone(moment, zoneOffsets),
    addressKind,
  });
  const visit = visitAt(now);
  const advance = findAdvance(unmet, visits, visit);
  if (advance) return { kind: 'counts', ...advance };

  const today = dayOf(visit);
  const todayAt = (time: string) =>
    Date.parse(readInZone(`${today}T${time}`, zoneOffsets));
  const countsFrom = unmet
    .flatMap((it) => turningPoints(it, visits, todayAt))
    .map((moment) => Math.ceil(moment / MINUTE_MS) * MINUTE_MS)
    .filter((moment) => moment > now)
    .sort((a, b) => a - b)
    .map(visitAt)
    .filter(({ attemptedAt }) => attemptedAt.startsWith(today))
    .find((later) => findAdvance(unmet, visits, later))?.attemptedAt;
  const cause = causeOf(progress, visits, visit);
  return { kind: 'wouldNotCount', progress, cause, countsFrom };
}

/** What a visit to one of a job's doors would be worth at this moment. */
export function adviceOn(
  workload: Workload,
  known: KnownJob,
  door: Door,
  now: number
): VisitAdvice {
  const { job, standing } = known;
  const { zoneOffsets } = door.address;
  const today = stampInZone(now, zoneOffsets).slice(0, 10);
  // A wrong address is a try too, though it is no visit.
  const triedAt = [...standing.visits, ...workload.attemptsOn(job)]
    .map(({ attemptedAt }) => stampInZone(Date.parse(attemptedAt), zoneOffsets))
    .filter((stamp) => stamp.startsWith(today))
    .sort()
    .at(-1);
  return {
    isNoServiceDay: !!noServiceWarning(job, workload.rules, [door], [today]),
    triedAt,
    verdict: verdictOn(known, door, now),
  };
}
