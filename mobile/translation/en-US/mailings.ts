import type { MailClass } from '@psf/core';

export default {
  title: 'Mailings',
  about: 'Copies mailed after a service',
  due: {
    on: 'Mailing due {{date}}',
    today: 'Mailing due today',
    overdue: 'Mailing due {{date}}: overdue',
  },
  dueDetail: 'The office’s rule asks for a copy to be mailed.',
  waitsForService: 'You can record it once the service has been sent.',
  dueCount_one: '1 mailing is due',
  dueCount_other: '{{count}} mailings are due',
  firstDue: {
    on_one: 'By {{date}}',
    on_other: 'The first by {{date}}',
    today_one: 'Today',
    today_other: 'The first today',
    overdue_one: 'Overdue since {{date}}',
    overdue_other: 'The first is overdue since {{date}}',
  },
  noLongerDue: 'This job no longer waits for a mailing',
  record: 'Record mailing',
  recorded: 'Mailing recorded',
  // In the order of the form.
  label: {
    date: 'Date mailed',
    address: 'Mailed to',
    class: 'Class',
    city: 'Mailed from',
    sender: 'Mailed by',
    trackingNumber: 'Tracking number',
  },
  addressHint: 'As on the envelope',
  addressChoices: 'This job’s addresses',
  servedHere: '{{address}} (served here)',
  cityHint: 'City',
  trackingHint: 'Optional',
  class: {
    firstClass: 'First class',
    certified: 'Certified',
    registered: 'Registered',
    priority: 'Priority',
    other: 'Other',
  } satisfies Record<MailClass, string>,
  notADay: 'Give the day that it was mailed',
  chooseClass: 'Choose how it was mailed',
  tooEarly: 'Dated before the service',
  tooEarlyDetail:
    'The service was on {{date}}. Only a mailing on or after that day counts, so the job still waits for one.',
  recordedWithoutChanges:
    'It was recorded before your last changes. Save again to record them as another mailing, and then void the first.',
  list: {
    needsConnection: 'Mailings need a connection',
    empty: 'No mailing recorded',
    emptyDetail: 'Each copy that is mailed is listed here once it is recorded.',
  },
  summary: {
    title: 'Mailed {{date}}',
    to: 'To {{address}}',
    from: '{{class}}, from {{city}}, by {{sender}}',
    tracking: 'Tracking number {{number}}',
    recording: 'Recorded by {{name}}, {{time}}',
    voiding: 'Voided by {{name}}, {{time}}: {{reason}}',
  },
  void: {
    action: 'Void',
    spoken: 'Void the mailing of {{date}}',
    title: 'Void this mailing?',
    detail:
      'It stays in view, and no longer counts. To correct it, void it and record it again.',
    reason: 'Reason',
    confirm: 'Void mailing',
    done: 'Mailing voided',
  },
} as const;
