import type { RuleTarget } from '@psf/core';

/** The parts of a rule. Those in lower case also stand inside a sentence. */
export const clause = {
  before: {
    service: 'Before a substitute or posting: {{visits}}',
    substitute: 'Before a substitute: {{visits}}',
    posted: 'Before posting: {{visits}}',
    nonservice: 'Before giving up: {{visits}}',
  },
  visits_one: '1 visit',
  visits_other: '{{count}} visits',
  days: 'on {{days}} different days',
  hoursApart_one: 'at least 1 hour apart',
  hoursApart_other: 'at least {{count}} hours apart',
  clockHoursApart_one: 'at times of day that differ by 1 hour or more',
  clockHoursApart_other:
    'at times of day that differ by {{count}} hours or more',
  atHome: 'at home',
  someAtHome: '{{atHome}} of them at home',
  including: 'including {{windows}}',
  window_one: '{{window}}',
  window_other: '{{window}} ({{count}} times)',
  quoted: '“{{text}}”',
  // Never "answer Yes", which would tell a server what to swear to.
  mustBeYes_one: 'check that {{fields}} is true',
  mustBeYes_other: 'check that {{fields}} are true',
  mail_zero: 'mail a copy the same day',
  mail_one: 'mail a copy within 1 day',
  mail_other: 'mail a copy within {{count}} days',
  source: 'Source: {{source}}',
} as const;

export const sentence = {
  at: {
    any: 'At every attempt',
    service: 'At every service',
    nonservice: 'At a non-service',
    personal: 'At a personal service',
    substitute: 'At a substitute service',
    posted: 'At a posting',
  } satisfies Record<RuleTarget, string>,
  place: 'in {{place}}',
  client: 'for {{client}}',
  main: '{{scope}}, the server must {{duties}}',
  forService: 'If the papers are served, the server must also {{duties}}',
  photos_one: 'take 1 photo',
  photos_other: 'take {{count}} photos',
  fix: 'get a GPS fix',
  accuracy: 'get a GPS fix good to {{length}}',
  distance: 'be within {{length}} of the address',
  fields: 'record {{fields}}',
  exceptions: 'A written statement excuses {{kinds}}',
  ended: '{{text}}.',
  unsettled: 'Still to correct: {{fields}}',
} as const;
