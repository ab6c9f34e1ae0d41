import { LRUCache } from 'lru-cache';

import { type DateOrder, readDay } from '@psf/core';

import type { RowCells } from './cells';

const TIME =
  /[T, ]+(at )?\d\d?:\d\d(:[\d.]+)? ?([ap]\.?m\.?)? ?(Z|[+-]\d\d:?\d\d)?$/i;
const RUN_TOGETHER = /^(20\d\d)(\d\d)(\d\d)$/;
const IN_NUMBERS = /^(\d\d?)([/. -] ?)(\d\d?)(\2\d+)$/;
const LONGEST_DATE = 60;

const inWords = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeZone: 'UTC',
});
const dayInWords = (day: string) => inWords.format(new Date(day));

/** A date in numbers can be read two ways. Any other is the same both ways. */
function readBothWays(written: string) {
  const text = written.replace(TIME, '').replace(RUN_TOGETHER, '$1-$2-$3');
  return {
    monthFirst: readDay(text),
    dayFirst: readDay(text.replace(IN_NUMBERS, '$3$2$1$4')),
    hasDots: IN_NUMBERS.exec(text)?.[2] === '.',
  };
}

// A sheet's rows share a few dates.
const known = new LRUCache({ max: 1000, memoMethod: readBothWays });
const readingsOf = (text: string) => known.memo(text.slice(0, LONGEST_DATE));

/**
 * `doubt` is why the sheet's dates may have their day first. With no sign either
 * way the month is first, and `assumedAt` is the first row where that matters.
 */
export function signsOfOrder(written: { number: number; text: string }[]) {
  const read = written.map((it) => ({ ...it, ...readingsOf(it.text) }));
  const dayFirst = read.find((it) => it.dayFirst && !it.monthFirst);
  if (dayFirst) return { doubt: `row ${dayFirst.number} has the day first` };
  if (read.some((it) => it.monthFirst && !it.dayFirst)) return {};
  if (read.some(({ hasDots }) => hasDots)) {
    return { doubt: 'dates with dots often have the day first' };
  }
  return {
    assumedAt: read.find((it) => it.monthFirst !== it.dayFirst)?.number,
  };
}

export interface DateReading {
  order?: DateOrder;
  doubt?: string;
  assumedAt?: number;
  /** For a row that gives none. */
  fallback?: string | null;
}

/** The row's own date, or the two that it could be, or none if it is no date. */
export function possibleDays(cells: RowCells, { order, doubt }: DateReading) {
  const stored = cells.day('dueDate');
  if (stored) return [readDay(stored)].filter((day) => day !== null);
  const readings = readingsOf(cells.text('dueDate'));
  const days = order
    ? [readings[order]]
    : [readings.monthFirst, readings.dayFirst];
  const real = [...new Set(days)].filter((day) => day !== null);
  return doubt && !cells.isFixed('dueDate') ? real : real.slice(0, 1);
}

export function readDueDate(cells: RowCells, reading: DateReading) {
  const text = cells.text('dueDate');
  if (!text && reading.fallback) return reading.fallback;
  const [day, other] = possibleDays(cells, reading);
  if (!text) {
    cells.fault('dueDate', 'The due date is missing.');
  } else if (/^[45]\d{4}$/.test(text)) {
    cells.fault('dueDate', `${text} is a number. Format the column as dates.`);
  } else if (!day?.startsWith('20')) {
    cells.fault(
      'dueDate',
      `"${text.slice(0, LONGEST_DATE)}" is not a due date. Give its month, day and year.`
    );
  } else if (other) {
    const choices = [day, other].map(dayInWords);
    cells.fault(
      'dueDate',
      `"${text}" could be ${choices.join(' or ')}, since ${reading.doubt}.`,
      choices
    );
  } else {
    const isAssumed = !reading.order && !cells.isFixed('dueDate');
    if (isAssumed && reading.assumedAt === cells.row.number) {
      cells.notice(
        'dueDate',
        `Dates are read with the month first, so "${text}" is ${dayInWords(day)}.`
      );
    }
    return day;
  }
  return '';
}
