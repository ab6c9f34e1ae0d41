import { federal } from './federal';
import type { Jurisdiction } from './types';

// 735 ILCS 5/2-203.
export const illinois: Jurisdiction = {
  ...federal,
  verb: 'certify',
  closing:
    'Under penalties as provided by law pursuant to Section 1-109 of the Code of Civil Procedure, the undersigned certifies that the statements set forth in this instrument are true and correct, except as to matters therein stated to be on information and belief and as to such matters the undersigned certifies as aforesaid that he verily believes the same to be true.',
  law: '735 ILCS 5/1-109',
  neededAnswers: [
    { fields: ['sex', 'race', 'age'], outcomes: ['personal', 'substitute'] },
  ],
};
