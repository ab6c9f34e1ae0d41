import { t } from 'i18next';

import {
  type Job,
  type MailClass,
  addressText,
  addressesOf,
  calendarDay,
  mailingInputSchema,
} from '@psf/core';

import { resolverFor } from '@/lib/office/forms';

import type { ServiceToMail } from './serviceToMail';

export interface MailingValues {
  date: string;
  address: string;
  /** Not known until it is chosen. */
  class: MailClass | '';
  city: string;
  sender: string;
  trackingNumber: string;
}

/** The job's addresses, after that of the service, which it may no longer list. */
export function addressChoices(job: Job, service: ServiceToMail | null) {
  const served = service?.address ? [service.address] : [];
  return [...new Set([...served, ...addressesOf(job)].map(addressText))];
}

/** Where the service was made, or the only address. Never one of several. */
export function likelyAddress(job: Job, service: ServiceToMail | null) {
  const [first = '', ...others] = addressChoices(job, service);
  return service?.address || others.length === 0 ? first : '';
}

export const toMailingInput = (values: MailingValues) => ({
  date: values.date,
  address: values.address.trim(),
  class: values.class,
  city: values.city.trim(),
  sender: values.sender.trim(),
  trackingNumber: values.trackingNumber.trim(),
});

export const mailingResolver = resolverFor(
  mailingInputSchema,
  toMailingInput,
  (values) => ({
    ...(!calendarDay().isValidSync(values.date) && {
      date: t('mailings.notADay'),
    }),
    ...(!values.class && { class: t('mailings.chooseClass') }),
    // The backend would put in the name of whoever records it.
    ...(!values.sender.trim() && { sender: t('office.form.required') }),
  })
);
