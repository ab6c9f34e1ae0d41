import type { CatalogueField, Outcome, ProofKind } from '@psf/core';

import type { AttemptFacts } from '../facts';

/** Answers that a service must have. A No is an answer too. */
export interface NeededAnswers {
  fields: CatalogueField[];
  outcomes: Outcome[];
  /** Narrows it further. */
  appliesTo?(service: AttemptFacts): boolean;
}

/** All that differs between courts. The layout and the sentences are shared. */
export interface Jurisdiction {
  /** `nonService` is a declaration of diligence on a job that the office closed. */
  titles: Record<ProofKind | 'nonService', string>;
  caseNumberLabel: string;
  /** As in "I, Ana Ruiz, declare as follows". */
  verb: string;
  /** With the fields of `CLOSING_FIELDS` in braces. */
  closing: string;
  /** The law that prescribes the closing. */
  law: string | null;
  hasNotaryBlock: boolean;
  /** What the state calls a server's license. */
  licenseName: string;
  /** Whether an attempt made in the state needs its license, given the county. */
  needsLicense?(county: string): boolean;
  needsLicenseExpiry?: boolean;
  neededAnswers?: NeededAnswers[];
  /** Each attempt should have a photo, or a statement of why it has none. */
  expectsPhotos?: boolean;
  /** Shown on screen, and never printed. */
  notice?: string;
}
