import { federal } from './federal';
import type { Jurisdiction } from './types';

// Texas Rule of Civil Procedure 107(b) and (e).
export const texas: Jurisdiction = {
  ...federal,
  titles: { ...federal.titles, service: 'Return of Service' },
  caseNumberLabel: 'Cause No.',
  closing:
    'My name is {name}, my date of birth is {dateOfBirth}, and my address is {address}, and United States of America. I declare under penalty of perjury that the foregoing is true and correct. Executed in {county}, State of {state}, on the {day} day of {month}, {year}.',
  law: 'Texas Civil Practice and Remedies Code § 132.001(d)',
  licenseName: 'certification number',
  needsLicense: () => true,
  needsLicenseExpiry: true,
};
