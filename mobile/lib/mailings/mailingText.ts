import { t } from 'i18next';

import { MAIL_CLASSES, type Mailing } from '@psf/core';

import { dayText } from '@/lib/jobs/jobText';

/** A class that a later release adds is shown by its name. */
const classText = ({ class: name }: Mailing): string =>
  MAIL_CLASSES.includes(name) ? t(`mailings.class.${name}`) : name;

export const mailingTitle = ({ date }: Mailing) =>
  t('mailings.summary.title', { date: dayText(date) });

export function mailingLines(mailing: Mailing) {
  const { address, city, sender, trackingNumber: number } = mailing;
  return [
    t('mailings.summary.to', { address }),
    t('mailings.summary.from', { class: classText(mailing), city, sender }),
    ...(number ? [t('mailings.summary.tracking', { number })] : []),
  ];
}
