import { t } from 'i18next';

import {
  type Diligence,
  type DiligenceProgress,
  READY_MADE_WINDOWS,
  type VisitWindow,
  formatWallClock,
} from '@psf/core';

import { weekdayName } from './timeText';

type WindowName = keyof typeof READY_MADE_WINDOWS;
type WindowWording = (window: VisitWindow) => string;

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[], joiner: 'and' | 'or') {
  const [first, last = ''] = [items.slice(0, -1).join(', '), items.at(-1)];
  return first ? t(`diligence.${joiner}`, { first, last }) : last;
}

export const readyMadeNameOf = ({ days, from, to }: VisitWindow) =>
  (Object.keys(READY_MADE_WINDOWS) as WindowName[]).find((name) => {
    const ready = READY_MADE_WINDOWS[name];
    const isSameDays = ready.days.join() === [...days].sort().join();
    return isSameDays && ready.from === from && ready.to === to;
  });

/** Takes `HH:mm`, up to `24:00`. */
export const timeOfDayText = (time: string) =>
  time === '00:00' || time === '24:00'
    ? t('diligence.midnight')
    : formatWallClock(`2000-01-01T${time}`, t('common.patterns.time'));

/** "an evening", or "a visit on Saturday from 9:00 AM to 1:00 PM". */
export function windowText(window: VisitWindow) {
  const name = readyMadeNameOf(window);
  if (name) return t(`diligence.window.${name}`);
  const days = listText(window.days.map(weekdayName), 'or');
  const hours = {
    from: timeOfDayText(window.from),
    to: timeOfDayText(window.to),
  };
  if (new Set(window.days).size === 7) return t('diligence.anyDay', hours);
  return window.from === '00:00' && window.to === '24:00'
    ? t('diligence.allDay', { days })
    : t('diligence.onDays', { days, ...hours });
}

/** The windows that are needed in any case, then the choice among the rest. */
function missingWindowTexts(options: VisitWindow[][], textOf: WindowWording) {
  const [first = []] = options;
  const certain = first.filter((it) => options.every((o) => o.includes(it)));
  const choices = [...new Set(options.flat())]
    .filter((it) => !certain.includes(it))
    .map(textOf);
  const count = first.length - certain.length;
  const choice =
    count > 1
      ? t('diligence.someOf', { count, windows: choices.join(', ') })
      : listText([...new Set(choices)], 'or');
  return [...certain.map(textOf), choice].filter(Boolean);
}

/** Without its article: "evening". */
function shortWindowText(window: VisitWindow) {
  const name = readyMadeNameOf(window);
  return name ? t(`diligence.shortWindow.${name}`) : windowText(window);
}

// Before the first visit, any day will do.
const missingDaysOf = ({ counted, missingDays }: DiligenceProgress) =>
  counted > 0 ? missingDays : 0;

function missingParts(progress: DiligenceProgress, textOf: WindowWording) {
  const { missingAtHome, missingWindows } = progress;
  const missingDays = missingDaysOf(progress);
  return [
    ...missingWindowTexts(missingWindows, textOf),
    missingAtHome > 0 && t('diligence.atHome', { count: missingAtHome }),
    missingDays > 0 && t('diligence.days', { count: missingDays }),
  ].filter((part) => part !== false);
}

function stillNeeded(progress: DiligenceProgress) {
  const { required, counted, missingAtHome, missingWindows } = progress;
  const parts = missingParts(progress, windowText);
  const count = required - counted;
  if (parts.length === 0) return t('diligence.more', { count });
  const what = listText(parts, 'and');
  const windowCount = missingWindows[0]?.length ?? 0;
  return count > Math.max(windowCount, missingAtHome, missingDaysOf(progress))
    ? t('diligence.moreIncluding', { count, what })
    : what;
}

/** "2 of 3 visits. Still needed: an evening or a weekend." */
export function diligenceText(progress: DiligenceProgress) {
  const { isMet, required, counted } = progress;
  if (isMet) return t('diligence.met');
  return [
    t('diligence.counted', { counted, count: required }),
    t('diligence.stillNeeded', { what: stillNeeded(progress) }),
  ].join(' ');
}

/** "2 of 3 visits · needs evening or weekend", for one line of a list. */
export function shortDiligenceText(progress: DiligenceProgress) {
  const { isMet, required, counted } = progress;
  if (isMet) return t('diligence.shortMet');
  const visits = t('diligence.shortCounted', { counted, count: required });
  // With commas, "morning, evening or weekend" would read as any one of them.
  const what = missingParts(progress, shortWindowText).join(' + ');
  return what ? t('diligence.needs', { visits, what }) : visits;
}

/** Why a visit may not have counted. Empty if the rule sets no gap. */
export const gapsText = ({ hoursApart, clockHoursApart }: Diligence) =>
  [
    hoursApart && t('diligence.hoursApart', { count: hoursApart }),
    clockHoursApart &&
      t('diligence.clockHoursApart', { count: clockHoursApart }),
  ]
    .filter(Boolean)
    .join(' ');
