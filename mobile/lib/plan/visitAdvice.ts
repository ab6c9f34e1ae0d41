// Whether a visit would count toward diligence, found by adding it to the job's
// visits and asking core again.
import {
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

export type Verdict =
  | { kind: 'noRule' | 'met' | 'ruledOut' }
  | {
      kind: 'counts';
      after: DiligenceProgress;
      /** A window that is still needed, and that the visit is in. */
      window: VisitWindow | undefined;
    }
  | {
      kind: 'wouldNotCount';
      progress: RuleProgress;
      /** Only its nearness to another visit keeps it from counting. */
      isTooClose: boolean;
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

const missingWindowCount = ({ missingWindows }: DiligenceProgress) =>
  missingWindows[0]?.length ?? 0;

/** An evening helps even while the number of days keeps the count where it is. */
const isAdvance = (before: DiligenceProgress, after: DiligenceProgress) =>
  after.counted > before.counted ||
  missingWindowCount(after) < missingWindowCount(before) ||
  after.missingAtHome < before.missingAtHome;

/** The first of these rules that one more visit would bring nearer. */
function findAdvance(unmet: RuleProgress[], visits: Visit[], visit: Visit) {
  for (const before of unmet) {
    const after = checkDiligence(before.diligence, [...visits, visit]);
    if (isAdvance(before, after)) return { before, after };
  }
  return undefined;
}

function isHeldBackByGaps(
  progress: RuleProgress,
  visits: Visit[],
  visit: Visit
) {
  const { diligence, required } = progress;
  const loose = {
    ...diligence,
    ...{ visits: required, hoursApart: null, clockHoursApart: null },
  };
  const before = checkDiligence(loose, visits);
  // With no gaps the earlier visits may be enough, and then only gaps are amiss.
  return (
    before.isMet || isAdvance(before, checkDiligence(loose, [...visits, visit]))
  );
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
  if (advance) {
    const window = advance.before.missingWindows
      .flat()
      .find((it) => checkDiligence({ windows: [it] }, [visit]).isMet);
    return { kind: 'counts', after: advance.after, window };
  }

  const today = visit.attemptedAt.slice(0, 10);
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
  const isTooClose = isHeldBackByGaps(progress, visits, visit);
  return { kind: 'wouldNotCount', progress, isTooClose, countsFrom };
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
