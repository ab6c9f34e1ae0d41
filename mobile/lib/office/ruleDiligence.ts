// The Rules Editor's fields for diligence. They stand apart in the form, so
// that two coordinators who change different ones both keep their change.
import { t } from 'i18next';
import { ValidationError } from 'yup';

import {
  type Diligence,
  LIMITS,
  READY_MADE_WINDOWS,
  type VisitWindow,
  diligenceSchema,
} from '@psf/core';

import { readyMadeNameOf } from '@/lib/utils/diligenceText';

import { parseNumber } from './parseText';
import { parseHours, typedHours } from './ruleHours';

export type WindowName = keyof typeof READY_MADE_WINDOWS;
export const WINDOW_NAMES = Object.keys(READY_MADE_WINDOWS) as WindowName[];
export const WEEK = [0, 1, 2, 3, 4, 5, 6];

const VISITS = [[/^(visits?|attempts?|times?)$/, 1]] as const;
const HOURS = [
  [/^(h|hrs?|hours?)$/, 1],
  [/^days?$/, 24],
] as const;
const UNITS = {
  visits: VISITS,
  days: [[/^days?$/, 1]],
  hoursApart: HOURS,
  clockHoursApart: HOURS,
  atHome: VISITS,
} as const;

type Figure = keyof typeof UNITS;
export const DILIGENCE_FIGURES = Object.keys(UNITS) as Figure[];

export const isGap = (figure: Figure) => UNITS[figure] === HOURS;

export interface DiligenceValues extends Record<Figure, string> {
  readyWindows: WindowName[];
  /** As typed. With no days chosen, any day will do. */
  ownWindows: VisitWindow[];
}

const mapFigures = <Value>(valueOf: (figure: Figure) => Value) =>
  Object.fromEntries(
    DILIGENCE_FIGURES.map((figure) => [figure, valueOf(figure)])
  ) as Record<Figure, Value>;

export function diligenceValuesOf(
  diligence?: Diligence | null
): DiligenceValues {
  const windows = diligence?.windows ?? [];
  const names = windows.map(readyMadeNameOf);
  return {
    ...mapFigures((figure) => String(diligence?.[figure] ?? '')),
    readyWindows: WINDOW_NAMES.filter((name) => names.includes(name)),
    // A second evening has no chip of its own.
    ownWindows: windows
      .filter((_, at) => !names[at] || names.indexOf(names[at]) < at)
      .map(({ days, ...hours }) => ({ days, ...typedHours(hours) })),
  };
}

const figuresOf = (values: DiligenceValues) =>
  mapFigures((figure) => parseNumber(values[figure], UNITS[figure]));

const isFilled = ({ days, from, to }: VisitWindow) =>
  days.length > 0 || `${from}${to}`.trim() !== '';

function windowsOf({ readyWindows, ownWindows }: DiligenceValues) {
  const own = ownWindows.filter(isFilled).flatMap(({ days, ...typed }) => {
    const { hours } = parseHours(typed);
    return hours ? { days: days.length > 0 ? days : WEEK, ...hours } : [];
  });
  return [...readyWindows.map((name) => READY_MADE_WINDOWS[name]), ...own];
}

/** Whether anything is typed or chosen, even if it cannot be read. */
export const hasDiligence = (values: DiligenceValues) =>
  DILIGENCE_FIGURES.some((figure) => values[figure].trim() !== '') ||
  values.readyWindows.length > 0 ||
  values.ownWindows.some(isFilled);

/** All that can be read. `findDiligenceFaults` reports the rest. */
export function toDiligence(values: DiligenceValues): Diligence | null {
  const windows = windowsOf(values);
  const parts = [
    ...Object.entries(figuresOf(values)).filter(([, figure]) =>
      Number.isFinite(figure)
    ),
    ...(windows.length > 0 ? [['windows', windows]] : []),
  ];
  return parts.length > 0 ? Object.fromEntries(parts) : null;
}

type Fault = [path: string, message: string];

function schemaFaults(diligence: Diligence): Fault[] {
  try {
    diligenceSchema.validateSync(diligence, { abortEarly: false });
    return [];
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return error.inner.map(({ path = '', message }) =>
      path === 'windows'
        ? [
            'readyWindows',
            t('rules.fault.tooManyWindows', { max: LIMITS.diligenceWindows }),
          ]
        : [path, message]
    );
  }
}

/** The backend would count the larger number, which is not what was typed. */
function contradictions(diligence: Diligence): Fault[] {
  const { visits: count, windows = [] } = diligence;
  if (!count) return [];
  const needs = {
    days: diligence.days,
    atHome: diligence.atHome,
    readyWindows: windows?.length,
    hoursApart: diligence.hoursApart && 2,
    clockHoursApart: diligence.clockHoursApart && 2,
  };
  return Object.entries(needs).flatMap(([field, needed]): Fault[] =>
    needed && needed > count
      ? [[field, t('rules.fault.needsMoreVisits', { needed, count })]]
      : []
  );
}

/** By the form's path, such as `ownWindows.0.to`. */
export function findDiligenceFaults(values: DiligenceValues): Fault[] {
  const figures = figuresOf(values);
  const diligence = toDiligence(values) ?? {};
  return [
    ...contradictions(diligence),
    ...schemaFaults(diligence),
    ...DILIGENCE_FIGURES.filter((it) => Number.isNaN(figures[it])).map(
      (it): Fault => [it, t(isGap(it) ? 'rules.notHours' : 'rules.notWhole')]
    ),
    ...values.ownWindows.flatMap((window, at) =>
      Object.entries(parseHours(window).faults).map(([end, fault]): Fault => [
        `ownWindows.${at}.${end}`,
        t(`rules.fault.${fault}`),
      ])
    ),
  ];
}
