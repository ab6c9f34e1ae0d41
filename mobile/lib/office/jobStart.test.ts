import { expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';

import '@/translation';

import { prefilledJobValues, toJobInput } from './jobForm';
import { copyOfJob, leftAtCopiedAddress, nextJobAfter } from './jobStart';
import { anAddress } from './testing/jobValues';

const CASE = {
  caseNumber: 'CV-7',
  court: '11th District Court',
  plaintiff: 'Ames',
  defendant: 'Avery and Ruiz',
  clientReference: 'LS-88',
  documents: ['Citation'],
  dueDate: '2030-06-01',
  jurisdiction: 'federal',
  jurisdictionSource: 'manual',
};
const PLACE = { addressLine: '1 Elm St', lat: 29.7, lon: -95.3, hazard: 'Dog' };
const JOB = aJob({
  ...CASE,
  ...PLACE,
  pinSource: 'manual',
  recipientKind: 'business',
  instructions: 'Works nights',
  otherAddresses: [anAddress('2 Oak St', { isRuledOut: true })],
});
const TODAY = '2030-05-01';

const formOf = (start) => ({ ...prefilledJobValues({}), ...start });

it('keeps the client, the court and the server for the next job', () => {
  const { clientId, court, assignedUserId } = JOB;
  expect(nextJobAfter(JOB)).toEqual({
    clientId,
    court,
    assignedUserId,
    jurisdiction: 'federal',
  });
});

it('copies the case and the main address, and nothing of the person', () => {
  expect(toJobInput(formOf(copyOfJob(JOB, TODAY)))).toMatchObject({
    ...CASE,
    ...PLACE,
    recipientName: '',
    recipientKind: 'person',
    instructions: '',
    otherAddresses: [],
  });
});

it('copies no address that was ruled out, and no date that has passed', () => {
  const copy = copyOfJob({ ...JOB, isRuledOut: true }, '2030-06-02');
  expect(toJobInput(formOf(copy))).toMatchObject({
    addressLine: '',
    lat: null,
    hazard: '',
    dueDate: '',
  });
});

it('leaves the pin, county and hazard at the copied building', () => {
  const start = copyOfJob(JOB, TODAY);
  const at = (addressLine, change = {}) =>
    leftAtCopiedAddress(
      {
        ...formOf(start),
        addresses: [{ ...start.addresses[0], addressLine }],
        ...change,
      },
      start
    );
  expect(at('1 Elm Street, Apt 2')).toBeNull();
  expect(at('9 Pine St')).toMatchObject({
    'addresses.0.coordinates': '',
    'addresses.0.county': '',
    hazard: '',
  });
  expect(at('9 Pine St', { hazard: 'Ice' })).not.toHaveProperty('hazard');
});
