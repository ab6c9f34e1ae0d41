import { federal } from './federal';
import type { Jurisdiction } from './types';

// California Code of Civil Procedure §§ 417.10 and 417.40.
export const california: Jurisdiction = {
  ...federal,
  titles: { ...federal.titles, service: 'Declaration of Service' },
  closing:
    'I certify (or declare) under penalty of perjury under the laws of the State of California that the foregoing is true and correct.',
  law: 'California Code of Civil Procedure § 2015.5(b)',
  licenseName: 'registration number',
  neededAnswers: [
    { fields: ['capacity'], outcomes: ['substitute'] },
    {
      fields: ['capacity'],
      outcomes: ['personal'],
      appliesTo: ({ recipientKind }) => recipientKind === 'business',
    },
  ],
  expectsPhotos: true,
  notice:
    'This declaration and its photos go with form POS-010. They do not replace it.',
};
