import type { Jurisdiction } from './types';

// Federal Rule of Civil Procedure 4(l).
export const federal: Jurisdiction = {
  titles: {
    service: 'Proof of Service',
    diligence: 'Declaration of Diligence',
    nonService: 'Declaration of Non-Service',
  },
  caseNumberLabel: 'Case No.',
  verb: 'declare',
  closing:
    'I declare under penalty of perjury that the foregoing is true and correct. Executed on {date}.',
  law: '28 U.S.C. § 1746(2)',
  hasNotaryBlock: false,
  licenseName: 'license number',
};
