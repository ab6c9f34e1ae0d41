import { federal } from './federal';
import type { Jurisdiction } from './types';

// Florida Statutes §§ 48.21 and 48.031.
export const florida: Jurisdiction = {
  ...federal,
  titles: {
    ...federal.titles,
    service: 'Verified Return of Service',
    nonService: 'Verified Return of Non-Service',
  },
  closing:
    'Under penalties of perjury, I declare that I have read the foregoing {document} and that the facts stated in it are true.',
  law: 'Florida Statutes § 92.525(2)',
  licenseName: 'identification number',
  neededAnswers: [
    {
      fields: ['usualAbode', 'livesHere', 'toldContents', 'age'],
      outcomes: ['substitute'],
      appliesTo: ({ recipientKind }) => recipientKind === 'person',
    },
    {
      fields: ['capacity'],
      outcomes: ['personal', 'substitute'],
      // Either one gives the representative's position.
      appliesTo: ({ answers, recipientKind }) =>
        recipientKind === 'business' &&
        !answers.some(({ field }) => field === 'personTitle'),
    },
  ],
};
