import { describe, expect, it } from 'vitest';

import { DOOR } from '../../testing/office';
import { startProofOffice } from '../../testing/proofOffice';
import { signProof } from '../signing';

const {
  backend,
  office,
  addServer,
  addServed,
  proofOf,
  signingOf,
  textOf,
  edit,
  upload,
  changeStatus,
  addCase,
} = await startProofOffice();

const server = await addServer({
  licenses: [
    { state: 'TX', number: 'PSC-14402', expires: '2999-06-30' },
    { state: 'CA', number: '7781', county: 'Los Angeles' },
    { state: 'CA', number: '0099', county: 'Orange' },
    { state: 'NY', number: '2069911' },
  ],
});

const at = (addressLine, city, state, county, postcode, lat, lon) => ({
  ...{ addressLine, city, state, county, postcode, lat, lon },
});
const DOORS = {
  TX: at(
    '901 Bagby St',
    'Houston',
    'TX',
    'Harris',
    '77002',
    DOOR.lat,
    DOOR.lon
  ),
  CA: at(
    '200 N Spring St',
    'Los Angeles',
    'CA',
    'Los Angeles',
    '90012',
    34.0537,
    -118.2427
  ),
  FL: at(
    '3500 Pan American Dr',
    'Miami',
    'FL',
    'Miami-Dade',
    '33133',
    25.7277,
    -80.2339
  ),
  NY: at(
    '209 Joralemon St',
    'Brooklyn',
    'NY',
    'Kings',
    '11201',
    40.6928,
    -73.9903
  ),
  IL: at(
    '121 N LaSalle St',
    'Chicago',
    'IL',
    'Cook',
    '60602',
    41.8837,
    -87.6323
  ),
  OH: at(
    '90 W Broad St',
    'Columbus',
    'OH',
    'Franklin',
    '43215',
    39.9626,
    -83.0033
  ),
};

const answers = (values: object) =>
  Object.entries(values).map(([field, value]) => ({ field, value }));

const SUBSTITUTE = {
  outcome: 'substitute',
  personServed: 'Lee Whitfield',
  details: answers({
    ...{ relationship: 'spouse', capacity: 'resident', livesHere: 'yes' },
    ...{ usualAbode: 'yes', toldContents: 'yes', sex: 'male', race: 'white' },
    ...{
      skinColor: 'light',
      age: '44',
      height: 'from69in',
      weight: 'from161lb',
      hair: 'gray',
    },
  }),
};

/** Already March 4 in London, and so a test of whose day is printed. */
const SIGNED_AT = new Date('2025-03-04T02:15:00Z');

async function signedText(
  job,
  place = { county: job.county, state: job.state },
  kind = 'service'
) {
  const signing = { ...(await signingOf(job, kind, server)), place };
  // Through the service, since a bucket refuses a request from a faked clock.
  const { record } = await signProof(
    backend,
    server,
    job.id,
    signing,
    SIGNED_AT
  );
  return textOf(record);
}

const FEDERAL_FORMULA =
  'I declare under penalty of perjury that the foregoing is true and correct. Executed on March 3, 2025.';

describe.each([
  {
    name: 'Texas',
    job: DOORS.TX,
    title: 'Return of Service',
    time: '9:30 PM CST',
    received: '9:05 AM CST',
    says: [
      'Cause No. 2026-CV-01234',
      'My Texas certification number is PSC-14402, and it expires on June 30, 2999.',
      'My name is Sam Server, my date of birth is April 17, 1988, and my address is 48 Pecan Ln, Katy, TX 77450, and United States of America. I declare under penalty of perjury that the foregoing is true and correct. Executed in Harris County, State of Texas, on the 3rd day of March, 2025.',
    ],
  },
  {
    name: 'California',
    job: DOORS.CA,
    title: 'Declaration of Service',
    time: '7:30 PM PST',
    received: '7:05 AM PST',
    says: [
      'My California registration number is 7781, issued in Los Angeles County.',
      'Lee Whitfield took the papers as a resident',
      'I certify (or declare) under penalty of perjury under the laws of the State of California that the foregoing is true and correct',
    ],
    omits: ['0099', 'PSC-14402', '1988', 'Pecan'],
  },
  {
    name: 'Florida',
    job: DOORS.FL,
    title: 'Verified Return of Service',
    time: '10:30 PM EST',
    received: '10:05 AM EST',
    says: [
      'usual place of abode',
      'Lee Whitfield lives at that address',
      'of the contents of the papers',
      'Under penalties of perjury, I declare that I have read the foregoing Verified Return of Service and that the facts stated in it are true. Sam Server',
    ],
  },
  {
    name: 'New York',
    job: DOORS.NY,
    title: 'Affirmation of Service',
    time: '10:30 PM EST',
    received: '10:05 AM EST',
    says: [
      'Index No. 2026-CV-01234',
      'My New York license number is 2069911.',
      'I affirm this 3rd day of March, 2025, under the penalties of perjury under the laws of New York, which may include a fine or imprisonment, that the foregoing is true, except as to matters alleged on information and belief and as to those matters I believe it to be true, and I understand that this document may be filed in an action or proceeding in a court of law.',
    ],
  },
  {
    name: 'Illinois',
    job: DOORS.IL,
    title: 'Proof of Service',
    time: '9:30 PM CST',
    received: '9:05 AM CST',
    says: [
      'Under penalties as provided by law pursuant to Section 1-109 of the Code of Civil Procedure, the undersigned certifies that the statements set forth in this instrument are true and correct, except as to matters therein stated to be on information and belief and as to such matters the undersigned certifies as aforesaid that he verily believes the same to be true.',
    ],
  },
  {
    name: 'a federal court',
    job: { ...DOORS.TX, jurisdiction: 'federal' },
    title: 'Proof of Service',
    time: '9:30 PM CST',
    received: '9:05 AM CST',
    says: [FEDERAL_FORMULA],
    omits: ['date of birth'],
  },
  {
    name: 'any other state',
    job: DOORS.OH,
    title: 'Proof of Service',
    time: '10:30 PM EST',
    received: '10:05 AM EST',
    says: [FEDERAL_FORMULA],
    hasNotary: true,
  },
])(
  'in $name',
  ({
    job: door,
    title,
    time,
    received,
    says,
    omits = [],
    hasNotary = false,
  }) => {
    it('prints the facts and the formula', async () => {
      const { job } = await addServed(door, SUBSTITUTE, server);
      const text = await signedText(job);
      expect(text.toLowerCase()).toContain(title.toLowerCase());
      expect(text.toLowerCase()).toContain('bayou credit union');
      for (const words of [
        `On February 24, 2025, at ${received}, the company received`,
        'Citation',
        'Petition',
        'at least 18 years old, and I am not a party',
        'Gulf Coast Process, LLC',
        `On Saturday, March 1, 2025, at ${time}, at ${door.addressLine}, ${door.city}, ${door.state} ${door.postcode}`,
        'on Dana Whitfield by leaving a copy of the papers with Lee Whitfield.',
        'sex, male; race, White; skin color, light; approximate age, 44; height, 5 ft 9 in to 6 ft; weight, 161 to 200 lb; hair, gray.',
        ...says,
      ]) {
        expect(text).toContain(words);
      }
      for (const words of ['DRAFT', ...omits])
        expect(text).not.toContain(words);
      expect(text.includes('Notary public')).toBe(hasNotary);
    });
  }
);

const fieldsMissing = async (job, caller = server) =>
  (await proofOf(job, 'service', caller)).missing.map(({ field }) => field);

it.each([
  ['TX', []],
  ['CA', ['capacity']],
  ['FL', ['usualAbode', 'livesHere', 'toldContents', 'age']],
  ['NY', ['sex', 'skinColor', 'hair', 'age', 'weight', 'height']],
  ['IL', ['sex', 'race', 'age']],
])(
  'asks for the answers that %s needs of a substitute',
  async (state, fields) => {
    const { job } = await addServed(
      DOORS[state],
      { ...SUBSTITUTE, details: [] },
      server
    );
    expect(await fieldsMissing(job)).toEqual(fields);
  }
);

it('takes a title for a representative’s position in Florida', async () => {
  const business = { ...DOORS.FL, recipientKind: 'business' };
  const bare = await addServed(business, { personServed: 'Kim' }, server);
  expect(await fieldsMissing(bare.job)).toEqual(['capacity']);
  const details = answers({ personTitle: 'Office manager' });
  const titled = await addServed(
    business,
    { personServed: 'Kim', details },
    server
  );
  expect(await fieldsMissing(titled.job)).toEqual([]);
});

it('needs a license in New York City, and in Texas only for a Texas court', async () => {
  const unlicensed = await addServer({ licenses: [] });
  const missingAt = async (door) =>
    fieldsMissing(
      (await addServed(door, SUBSTITUTE, unlicensed)).job,
      unlicensed
    );
  const albany = at(
    '24 Eagle St',
    'Albany',
    'NY',
    'Albany',
    '12207',
    42.65,
    -73.75
  );
  expect(await missingAt(DOORS.NY)).toEqual(['licenses']);
  expect(await missingAt(albany)).toEqual([]);
  expect(await missingAt(DOORS.TX)).toEqual(['licenses']);
  expect(await missingAt({ ...DOORS.TX, jurisdiction: 'federal' })).toEqual([]);
  expect(await missingAt({ ...DOORS.OH, jurisdiction: 'TX' })).toEqual([]);
});

it('says on screen, and not on the page, that it goes with form POS-010', async () => {
  const { job } = await addServed(DOORS.CA, {}, server);
  const { notices } = await proofOf(job, 'service', server);
  expect(notices.map(({ code }) => code)).toEqual(['jurisdiction', 'noPhoto']);
  expect(notices[0].message).toMatch(/POS-010.*not replace/);
  await edit(job, { jurisdiction: 'federal' });
  expect((await proofOf(job, 'service', server)).notices).toEqual([]);
});

it('names a declaration of non-service in Florida’s formula', async () => {
  const job = await addCase({ ...DOORS.FL, assignedUserId: server.id });
  await upload(job, {}, server);
  await changeStatus(job, 'nonserved');
  expect(await signedText(job, undefined, 'diligence')).toContain(
    'I have read the foregoing Verified Return of Non-Service and'
  );
});

it('prints the place of signing, which need not be the door’s', async () => {
  const { job } = await addServed({}, {}, server);
  expect(
    await signedText(job, { county: 'orleans', state: 'Louisiana' })
  ).toContain('Executed in Orleans Parish, State of Louisiana');
  expect(
    (await office.get(`/jobs/${job.id}/proofs`)).body.items[0].versions[0].place
  ).toEqual({
    county: 'Orleans Parish',
    state: 'LA',
  });
});
