import { t } from 'i18next';

import type { AddressSource, AddressUpload, PinDoubt } from '@psf/core';

import { zoneLabel } from '@/lib/utils/addressText';
import { localTime } from '@/lib/utils/timeText';

export const grouped = (count: number) => count.toLocaleString('en-US');

/** The values of a plural sentence that shows its count with commas. */
export const counted = (count: number) => ({ count, total: grouped(count) });

export function sizeText(bytes: number) {
  const [unit, power] =
    bytes >= 2 ** 30
      ? (['GB', 30] as const)
      : bytes >= 2 ** 20
        ? (['MB', 20] as const)
        : (['kB', 10] as const);
  const size = Number((bytes / 2 ** power).toFixed(1));
  return t(`addressFiles.size.${unit}`, { size });
}

type Source = Omit<AddressSource, 'importedAt'>;

export const sourceTitle = ({ area, name }: Source) => area || name;

export const foundText = ({ kind, count }: Source) =>
  t(`addressFiles.${kind}`, counted(count));

export const uploaderText = ({ userName, startedAt }: AddressUpload) =>
  t('addressFiles.outcome.by', {
    name: userName,
    time: localTime(startedAt, 'shortDatetime'),
  });

/** What came of an upload whose reading has ended. */
export function outcomeText(upload: AddressUpload) {
  const { result, status, failure, fileName } = upload;
  if (!result) {
    const ending = status === 'stopped' ? 'stopped' : 'interrupted';
    return {
      title: t('addressFiles.outcome.failed', { name: fileName }),
      lines: [failure ?? t(`addressFiles.outcome.${ending}`)],
    };
  }
  const names = result.replaced.join(', ');
  return {
    title: t('addressFiles.outcome.done', {
      found: foundText(result),
      name: sourceTitle(result),
    }),
    lines: [
      ...(names ? [t('addressFiles.outcome.replaced', { names })] : []),
      ...result.skips.map(({ count, reason, first }) =>
        t('addressFiles.outcome.skip', { total: grouped(count), reason, first })
      ),
    ],
  };
}

export function pinDoubtText({ addressLine, field, likely, stored }: PinDoubt) {
  const nameOf = field === 'timeZone' ? zoneLabel : String;
  return t('addressFiles.doubts.line', {
    addressLine,
    likely: nameOf(likely),
    stored: nameOf(stored),
  });
}
