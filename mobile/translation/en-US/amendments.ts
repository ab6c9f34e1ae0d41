import type { AmendmentKind } from '@psf/core';

export default {
  title: 'Amendments',
  original: 'As first recorded',
  cardHint: 'Correct or void',
  listHint: 'Open an attempt to correct or void it.',
  done: {
    correct: 'Corrected',
    void: 'Voided',
    reinstate: 'Reinstated',
    move: 'Moved',
    review: 'Marked reviewed',
  } satisfies Record<AmendmentKind, string>,
  unknownKind: 'Amended',
  mark: {
    void: 'Void',
    corrected: 'Corrected',
    moved: 'Moved',
    reviewed: 'Reviewed',
  },
  movedFrom: 'Moved from {{job}}',
  why: 'Why',
  gainedFlags: 'Flags added',
  change: {
    from: 'Was',
    to: 'Now',
    empty: 'Blank',
    nonServiceReason: 'Non-service reason',
    job: 'Job',
    address: 'Address',
  },
} as const;
