// Whether any visits at all could keep a rule's gap in time of day.
import {
  type Diligence,
  type VisitWindow,
  requiredVisits,
} from '../jobs/diligence';

const DAY_MINUTES = 24 * 60;

/** In minutes since midnight. `to` is outside it. */
interface Span {
  from: number;
  to: number;
}

const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const spanOf = (window?: VisitWindow): Span =>
  window
    ? { from: minutesOf(window.from), to: minutesOf(window.to) }
    : { from: 0, to: DAY_MINUTES };

/** The first minute in the span, today or tomorrow, that is not before `start`. */
function nextIn({ from, to }: Span, start: number) {
  if (start < to) return Math.max(start, from);
  if (start < to + DAY_MINUTES) return Math.max(start, from + DAY_MINUTES);
  return Infinity;
}

/** Goes once around the clock from `start`, with each visit as early as it can be. */
function fitsAfter(start: number, spans: Span[], gap: number) {
  // For each set of spans, as bits: the earliest that its last visit can be.
  const ends = [start];
  for (let set = 1; set < 1 << spans.length; set++) {
    const choices = spans.map((span, index) =>
      set & (1 << index)
        ? nextIn(span, (ends[set ^ (1 << index)] ?? Infinity) + gap)
        : Infinity
    );
    ends.push(Math.min(...choices));
  }
  return (ends.at(-1) ?? start) + gap <= start + DAY_MINUTES;
}

/** Times that fit can all be moved earlier until one is at the start of its span. */
export function canSpaceAroundClock(rule: Diligence) {
  if (!rule.clockHoursApart) return true;
  const gap = rule.clockHoursApart * 60;
  const windows = rule.windows ?? [];
  const spans = Array.from({ length: requiredVisits(rule) }, (_, index) =>
    spanOf(windows[index])
  );
  // The visits that need no window are all alike, so one stands for them.
  return spans.slice(0, windows.length + 1).some((first) =>
    fitsAfter(
      first.from,
      spans.filter((span) => span !== first),
      gap
    )
  );
}
