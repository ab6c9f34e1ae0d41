import { federal } from './federal';
import type { Jurisdiction } from './types';

const NEW_YORK_CITY = /^(Bronx|Kings|New York|Queens|Richmond)\b/;

// New York Civil Practice Law and Rules § 306.
export const newYork: Jurisdiction = {
  ...federal,
  titles: {
    service: 'Affirmation of Service',
    diligence: 'Affirmation of Diligence',
    nonService: 'Affirmation of Non-Service',
  },
  caseNumberLabel: 'Index No.',
  verb: 'affirm',
  closing:
    'I affirm this {day} day of {month}, {year}, under the penalties of perjury under the laws of New York, which may include a fine or imprisonment, that the foregoing is true, except as to matters alleged on information and belief and as to those matters I believe it to be true, and I understand that this document may be filed in an action or proceeding in a court of law.',
  law: 'New York Civil Practice Law and Rules 2106(a)',
  needsLicense: (county) => NEW_YORK_CITY.test(county),
  neededAnswers: [
    {
      fields: ['sex', 'skinColor', 'hair', 'age', 'weight', 'height'],
      outcomes: ['personal', 'substitute'],
    },
  ],
};
