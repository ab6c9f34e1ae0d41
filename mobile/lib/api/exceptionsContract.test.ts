import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { systemClock } from '@/lib/services/clock/systemClock';
import { fakeOffice } from '@/testing/testPhone';

import { ruleInput } from '../../../backend/testing/office';
import { COMPANIES, expectFailure, fakeCompany } from './testing/company';

const claim = (kind, statement = ' <b>Gate</b>\nlocked ') => ({
  kind,
  statement,
});
const NO_FIX = { lat: null, lon: null, accuracyM: null, fixAt: null };
const NO_GPS = { ...NO_FIX, exceptions: [claim('noGps')] };

async function prepare(company) {
  const { server, job, body } = await company.prepareAttempt({ photos: [] });
  const upload = (change) =>
    server
      .uploadAttempt({ ...body, flags: [], ...change })
      .then(({ receipt }) => receipt);
  return { server, upload, history: () => server.listJobAttempts(job.id) };
}

describe.each(Object.keys(COMPANIES))('the %s backend', (name) => {
  let company;

  beforeAll(async () => {
    company = await COMPANIES[name]();
  });
  afterAll(() => company.close());

  it('sends a phone the exceptions that each rule allows', async () => {
    await company.office.createRule(ruleInput());
    await company.office.createRule(ruleInput({ exceptions: ['noGps'] }));
    const server = await company.addServer();
    const { items } = await server.downloadRules(null);
    expect(items.map((rule) => rule.exceptions).sort()).toEqual([
      [],
      ['noGps'],
    ]);
  });

  it('stores no position and no distance with noGps', async () => {
    const { upload, history } = await prepare(company);
    await upload(NO_GPS);
    expect(await history()).toMatchObject([
      { ...NO_GPS, distanceM: null, flags: ['noGps'] },
    ]);
  });

  it('flags each exception that an attempt carries, and no other', async () => {
    const { upload } = await prepare(company);
    const exceptions = [claim('unsafePhoto'), claim('noDoorAccess')];
    const sent = { exceptions, flags: ['noGps', 'timeEdited', 'unsafePhoto'] };
    const receipt = await upload(sent);
    expect(receipt.flags).toEqual([
      'timeEdited',
      'unsafePhoto',
      'noDoorAccess',
    ]);
    expect(await upload(sent)).toEqual(receipt);

    const reworded = [claim('unsafePhoto', 'A dog'), claim('noDoorAccess')];
    for (const other of [reworded, [], undefined]) {
      await expectFailure(
        upload({ ...sent, exceptions: other }),
        409,
        'conflict'
      );
    }
  });

  it('takes a list that is left out for an empty one', async () => {
    const { upload } = await prepare(company);
    const receipt = await upload({ exceptions: undefined, fixAt: undefined });
    expect(receipt).toMatchObject({ exceptions: [], flags: [] });
    expect(await upload({ exceptions: [], fixAt: null })).toEqual(receipt);
    await expectFailure(
      upload({ flags: ['clockSkew'], fixAt: null }),
      409,
      'conflict'
    );
  });

  it('keeps the clockSkew flag that a phone sends', async () => {
    const { upload } = await prepare(company);
    const receipt = await upload({ flags: ['clockSkew'] });
    expect(receipt.flags).toEqual(['clockSkew']);
    expect(await upload({ flags: ['clockSkew'] })).toEqual(receipt);
  });

  it('refuses an attempt that does not hold together, naming the field', async () => {
    const { upload, history } = await prepare(company);
    const statement = 'exceptions[0].statement';
    for (const [change, path] of [
      [NO_FIX, 'lat'],
      [{ ...NO_FIX, flags: ['noGps'] }, 'lat'],
      [{ ...NO_FIX, exceptions: [claim('noDoorAccess')] }, 'lat'],
      [{ lon: null }, 'lon'],
      [{ accuracyM: null }, 'accuracyM'],
      [{ ...NO_GPS, lat: 29.76 }, 'lat'],
      [{ ...NO_GPS, lon: 0 }, 'lon'],
      [{ ...NO_GPS, accuracyM: 0 }, 'accuracyM'],
      [{ ...NO_GPS, fixAt: '2027-01-04T09:00:00Z' }, 'fixAt'],
      [
        { exceptions: [claim('unsafePhoto'), claim('unsafePhoto')] },
        'exceptions',
      ],
      [{ exceptions: [{ kind: 'unsafePhoto' }] }, statement],
      [{ exceptions: [claim('unsafePhoto', ' \n')] }, statement],
      [{ exceptions: [claim('unsafePhoto', 'x'.repeat(2001))] }, statement],
      [{ exceptions: [claim('noNotes')] }, 'exceptions[0].kind'],
      [{ exceptions: [null] }, 'exceptions[0]'],
      [{ exceptions: 'noGps' }, 'exceptions'],
    ]) {
      await expect(upload(change), path).rejects.toMatchObject({
        status: 422,
        problem: { fields: { [path]: expect.any(String) } },
      });
    }
    expect(await history()).toEqual([]);
  });
});

it('reads a kind of exception that only a newer backend knows', async () => {
  const backend = fakeOffice(systemClock);
  const company = fakeCompany(backend);
  const { server, upload, history } = await prepare(company);
  const rule = await company.office.createRule({ exceptions: ['noName'] });
  expect((await server.downloadRules(null)).items).toEqual([rule]);

  const exceptions = [claim('noName')];
  const { id } = await upload({});
  backend.data.attempts.get(id).exceptions = exceptions;
  expect(await history()).toMatchObject([{ exceptions }]);
  expect(await upload({})).toMatchObject({ exceptions });
});
