// Whether a job's visits meet a rule. One choice of visits must meet every part
// of it at once, so a visit that is too near another may have to be passed over.
import type { JobVisit } from './job';

export interface VisitWindow {
  /** 0 is Sunday. */
  days: number[];
  /** `HH:mm`. A visit at `from` is inside, and one at `to` is not. */
  from: string;
  to: string;
}

export interface Diligence {
  visits?: number | null;
  days?: number | null;
  hoursApart?: number | null;
  /** In time of day, around the clock: 23:30 is one hour from 00:30. */
  clockHoursApart?: number | null;
  atHome?: number | null;
  /** Each needs a visit of its own. */
  windows?: VisitWindow[] | null;
}

export interface DiligenceProgress {
  isMet: boolean;
  /** The fewest visits that can meet the rule, and how many of them are made. */
  required: number;
  counted: number;
  missingDays: number;
  missingAtHome: number;
  /**
   * Each list of windows that would complete the rule. There are several when a
   * visit, such as one on a Saturday evening, could fill either of two.
   */
  missingWindows: VisitWindow[][];
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Enough for every choice among 12 visits. Stopping can only understate. */
const MAX_SEARCH_STEPS = 4096;

type Visit = Omit<JobVisit, 'ref'>;

interface DoorTime {
  moment: number;
  day: string;
  /** Milliseconds since midnight. */
  clock: number;
  isHome: boolean;
  /** A bit for each window that it falls in. */
  windowBits: number[];
}

function offsetMsOf(stamp: string) {
  if (stamp.endsWith('Z')) return 0;
  const minutes = Number(stamp.slice(-5, -3)) * 60 + Number(stamp.slice(-2));
  return (stamp.at(-6) === '-' ? -minutes : minutes) * 60_000;
}

function toDoorTime(
  { attemptedAt, addressKind }: Visit,
  windows: VisitWindow[]
): DoorTime {
  const moment = Date.parse(attemptedAt);
  const wallClock = moment + offsetMsOf(attemptedAt);
  const weekday = new Date(wallClock).getUTCDay();
  const time = attemptedAt.slice(11, 16);
  const windowBits: number[] = [];
  windows.forEach(({ days, from, to }, index) => {
    const isIn = days.includes(weekday) && from <= time && time < to;
    if (isIn) windowBits.push(1 << index);
  });
  return {
    moment,
    day: attemptedAt.slice(0, 10),
    clock: ((wallClock % DAY_MS) + DAY_MS) % DAY_MS,
    isHome: addressKind === 'home',
    windowBits,
  };
}

/** A gap says nothing about a single visit, so by itself it asks for two. */
export const requiredVisits = (rule: Diligence) =>
  Math.max(
    rule.visits ?? (rule.hoursApart || rule.clockHoursApart ? 2 : 0),
    rule.days ?? 0,
    rule.atHome ?? 0,
    rule.windows?.length ?? 0
  );

/** The largest sets of windows that can each have a visit of their own, as bits. */
function fillWindows(visits: DoorTime[]) {
  const fills = [{ set: 0, size: 0 }];
  const seen = new Set<number>();
  let count = 0;
  for (const { windowBits } of visits) {
    for (const { set, size } of fills.slice()) {
      for (const bit of windowBits) {
        if (set & bit || seen.has(set | bit)) continue;
        seen.add(set | bit);
        fills.push({ set: set | bit, size: size + 1 });
        count = Math.max(count, size + 1);
      }
    }
  }
  const sets = fills.filter(({ size }) => size === count).map(({ set }) => set);
  return { count, sets };
}

/** What is missing in each part of the rule, if `room` of the visits can count. */
function shortfallOf(rule: Diligence, visits: DoorTime[], room: number) {
  const missing = (wanted: number | null | undefined, made: number) =>
    Math.max(0, (wanted ?? 0) - Math.min(made, room));
  const filled = fillWindows(visits);
  const parts = {
    visits: missing(requiredVisits(rule), visits.length),
    days: missing(rule.days, new Set(visits.map(({ day }) => day)).size),
    atHome: missing(rule.atHome, visits.filter((it) => it.isHome).length),
    windows: missing(rule.windows?.length, filled.count),
  };
  const counts = Object.values(parts);
  const more = Math.max(...counts);
  // Lower is better: the fewest further visits, then the least missing in all.
  const rank = more * 1000 + counts.reduce((sum, count) => sum + count);
  return { parts, more, rank, filledSets: filled.sets };
}

/** The most of these values that can be chosen with `gap` between each two. */
function mostSpaced(values: number[], gap: number) {
  let last = -Infinity;
  let count = 0;
  for (const value of values.sort((a, b) => a - b)) {
    if (value - last < gap) continue;
    last = value;
    count += 1;
  }
  return count;
}

/** Searches the choices of visits that keep the gaps, and skips hopeless ones. */
function leastShortfall(rule: Diligence, made: readonly Visit[]) {
  const visits = made.map((visit) => toDoorTime(visit, rule.windows ?? []));
  const timeGap = (rule.hoursApart ?? 0) * HOUR_MS;
  const clockGap = (rule.clockHoursApart ?? 0) * HOUR_MS;

  function areApart(a: DoorTime, b: DoorTime) {
    const apart = Math.abs(a.clock - b.clock);
    return (
      Math.abs(a.moment - b.moment) >= timeGap &&
      Math.min(apart, DAY_MS - apart) >= clockGap
    );
  }

  // Most jobs have no two visits too near, and need no search.
  const keepsGaps =
    !(timeGap || clockGap) ||
    visits.every((a) => visits.every((b) => a === b || areApart(a, b)));
  if (keepsGaps) return shortfallOf(rule, visits, visits.length);

  let best = shortfallOf(rule, [], 0);
  let steps = 0;
  function search(chosen: DoorTime[], candidates: DoorTime[]) {
    const reached = shortfallOf(rule, chosen, chosen.length);
    if (reached.rank < best.rank) best = reached;
    const moments = candidates.map(({ moment }) => moment);
    const clocks = candidates.map(({ clock }) => clock);
    const room =
      chosen.length +
      Math.min(mostSpaced(moments, timeGap), mostSpaced(clocks, clockGap));
    const hope = shortfallOf(rule, [...chosen, ...candidates], room).rank;
    for (const [index, next] of candidates.entries()) {
      if (hope >= best.rank || steps === MAX_SEARCH_STEPS) return;
      steps += 1;
      search(
        [...chosen, next],
        candidates.slice(index + 1).filter((it) => areApart(next, it))
      );
    }
  }
  search(
    [],
    visits.sort((a, b) => a.moment - b.moment)
  );
  return best;
}

/** Days and times are read from each visit's own stamp, and so are the door's. */
export function checkDiligence(
  rule: Diligence,
  visits: readonly Visit[]
): DiligenceProgress {
  const windows = rule.windows ?? [];
  const shortfall = leastShortfall(rule, visits);
  const required = requiredVisits(rule);
  return {
    isMet: shortfall.more === 0,
    required,
    counted: required - shortfall.more,
    missingDays: shortfall.parts.days,
    missingAtHome: shortfall.parts.atHome,
    missingWindows: shortfall.filledSets
      .sort((a, b) => b - a)
      .map((set) => windows.filter((_, index) => !(set & (1 << index))))
      .filter((missing) => missing.length > 0),
  };
}

/** Only the `isMet` of `checkDiligence`, for a long list of jobs. */
export const meetsDiligence = (rule: Diligence, visits: readonly Visit[]) =>
  visits.length >= requiredVisits(rule) &&
  leastShortfall(rule, visits).more === 0;
