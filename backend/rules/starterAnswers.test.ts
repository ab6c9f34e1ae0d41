import { describe, expect, it } from 'vitest';

import { STARTER_STATES, planForm, startersFor } from '@psf/core';

import { findJurisdiction } from '../proofs/jurisdictions';

const STORED = { county: null, clientId: null, noServiceDays: [] };

describe.each(STARTER_STATES)('the starter rules for %s', (state) => {
  const rules = startersFor(state).rules.map((rule) => ({
    ...STORED,
    minRecipientAge: null,
    ...rule,
  }));
  const { neededAnswers = [] } = findJurisdiction(state);

  it.each(['person', 'business'])(
    'require at the door every answer that the proof of serving a %s needs',
    (recipientKind) => {
      const facts = { papers: { recipientKind } };
      for (const outcome of ['personal', 'substitute', 'posted']) {
        const needed = neededAnswers
          .filter(({ outcomes }) => outcomes.includes(outcome))
          .filter((it) => it.appliesTo?.({ answers: [] }, facts) ?? true)
          .flatMap(({ fields }) => fields);
        // Every proof names whoever took the papers for someone else.
        if (outcome === 'substitute') needed.push('personServed');
        const { fields } = planForm({ rules, recipientKind }, outcome);
        expect(fields.map(({ value }) => value)).toEqual(
          expect.arrayContaining(needed)
        );
      }
    }
  );
});
