import { type InferType, object, string } from 'yup';

import { calendarDay, filledText, id, text } from '../common/primitives';
import { decisionSchema } from '../users/decision';

export const MAIL_CLASSES = [
  'firstClass',
  'certified',
  'registered',
  'priority',
  'other',
] as const;
export type MailClass = (typeof MAIL_CLASSES)[number];

export const mailingInputSchema = object({
  id: id(),
  date: calendarDay().required(),
  /** Who put it in the mail. By default, whoever records it. */
  sender: text().nullable(),
  /** Where it was mailed from. */
  city: filledText(),
  /** As written on the envelope. */
  address: filledText(),
  class: string().oneOf(MAIL_CLASSES).required(),
  trackingNumber: text().nullable(),
});
export type MailingInput = InferType<typeof mailingInputSchema>;

export const mailingSchema = mailingInputSchema.shape({
  id: id().required(),
  jobId: id().required(),
  sender: string().required(),
  trackingNumber: string().defined(),
  /** Who recorded it, and when. */
  recording: decisionSchema.required(),
  voiding: decisionSchema
    .shape({ reason: string().required() })
    .nullable()
    .defined(),
});
export type Mailing = InferType<typeof mailingSchema>;
