import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import { readDay } from '@/translation/readDay';

/** `day` is `YYYY-MM-DD`. It is null for a blank, and with a fault. */
export interface ParsedDay {
  day: string | null;
  fault?: string;
}

/** A day as its box shows it. */
export const dayAsTyped = (day: string | null) =>
  day ? format(parseISO(day), t('profile.day.typed')) : '';

export const dayInWords = (day: string) =>
  format(parseISO(day), t('profile.day.inWords'));

// A number pad has no slash, so the parts may be run together.
const RUN_TOGETHER = [
  /^(\d)(\d\d?)((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d?)((?:19|20)\d\d)$/,
  /^(\d\d)(\d\d)(\d\d)$/,
  /^((?:19|20)\d\d)(\d\d)(\d\d)$/,
];

const spellingsOf = (text: string) =>
  /^\d+$/.test(text)
    ? RUN_TOGETHER.flatMap(
        (parts) => parts.exec(text)?.slice(1).join(' ') ?? []
      )
    : [text];

function readingsOf(text: string, latest?: string) {
  const days = spellingsOf(text).flatMap((spelling) => {
    const day = readDay(spelling);
    if (!day || !/^(19|2)/.test(day)) return [];
    const isLastCentury = latest && day > latest && !/\d{4}/.test(spelling);
    return isLastCentury ? day.replace(/^20/, '19') : day;
  });
  return [...new Set(days)];
}

/**
 * Reads a day as people type it, month first. With `latest`, as for a birth, a
 * later day is refused, and a year of two digits is the last such one.
 */
export function parseDay(typed: string, latest?: string): ParsedDay {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return { day: null };
  const refuse = (fault: string) => ({ day: null, fault });

  const [day, other] = readingsOf(text, latest);
  if (!day) {
    const swapped = text.replace(/^(\d\d?)(\D+)(\d\d?)\b/, '$3$2$1');
    const [meant] = readingsOf(swapped, latest);
    return refuse(
      meant
        ? t('profile.day.dayFirst', { day: dayAsTyped(meant) })
        : t('profile.day.unreadable')
    );
  }
  if (other) {
    const days = { first: dayInWords(day), second: dayInWords(other) };
    return refuse(t('profile.day.ambiguous', days));
  }
  return latest && day > latest ? refuse(t('profile.day.future')) : { day };
}
