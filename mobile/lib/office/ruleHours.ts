// The hours of a window as people type them: "6pm", "6:30 p.m.", "18:30", "noon".
import { timeOfDayText } from '@/lib/utils/diligenceText';

export interface Hours {
  from: string;
  to: string;
}

type End = keyof Hours;
export type HoursFault = 'unreadable' | 'unclear' | 'backwards';

const NOON = 12 * 60;
const MIDNIGHT = 24 * 60;
const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:([ap])\.?(?:m\.?)?)?$/;
const TWENTY_FOUR_HOUR = /^\d\d:\d\d$/;

/** Each time that the text could mean, in minutes. "6" could mean two. */
function readings(text: string, isTwentyFourHour: boolean): number[] {
  if (/^((12)?midnight)?$/.test(text)) return [0];
  if (/^((12)?noon|midday)$/.test(text)) return [NOON];
  const [, hourText, minuteText = '0', half] = TIME.exec(text) ?? [];
  if (hourText === undefined) return [];
  const hour = Number(hourText);
  const minutes = hour * 60 + Number(minuteText);
  const isOnDial = hour >= 1 && hour <= 12;
  const inMorning = minutes % NOON;
  if (half) return isOnDial ? [inMorning + (half === 'p' ? NOON : 0)] : [];
  if (isOnDial && !isTwentyFourHour && !hourText.startsWith('0')) {
    return [inMorning, inMorning + NOON];
  }
  return minutes <= MIDNIGHT ? [minutes % MIDNIGHT] : [];
}

const toClock = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

const tidy = (typed: string) =>
  typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/**
 * Gives both ends as `HH:mm`, or says what is wrong with which. A blank end is
 * midnight. "9" to "5" can mean only one thing, but "6" to "9" is not guessed.
 */
export function parseHours(typed: Hours): {
  hours?: Hours;
  faults: Partial<Record<End, HoursFault>>;
} {
  const texts = [tidy(typed.from), tidy(typed.to)];
  const isTwentyFourHour = texts.every(
    (text) => text === '' || TWENTY_FOUR_HOUR.test(text)
  );
  const [starts = [], ends = []] = texts.map((text) =>
    readings(text, isTwentyFourHour)
  );
  const faultWhere = (fault: HoursFault, from: boolean, to: boolean) => ({
    faults: { ...(from && { from: fault }), ...(to && { to: fault }) },
  });
  if (starts.length === 0 || ends.length === 0) {
    return faultWhere('unreadable', starts.length === 0, ends.length === 0);
  }

  const pairs = starts
    .flatMap((from) => ends.map((to) => ({ from, to: to || MIDNIGHT })))
    .filter(({ from, to }) => from < to);
  const [pair] = pairs;
  if (!pair) return faultWhere('backwards', false, true);
  if (pairs.length > 1) {
    const varies = (end: End) => pairs.some((it) => it[end] !== pair[end]);
    return faultWhere('unclear', varies('from'), varies('to'));
  }
  return {
    hours: { from: toClock(pair.from), to: toClock(pair.to) },
    faults: {},
  };
}

/** What `parseHours` reads back as these hours. */
export const typedHours = ({ from, to }: Hours): Hours => ({
  from: from === '00:00' ? '' : timeOfDayText(from),
  to: to === '24:00' ? '' : timeOfDayText(to),
});
