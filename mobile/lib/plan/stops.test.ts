import { describe, expect, it } from 'vitest';

import { OTHER_SERVER, aDoorAddress, aDraft } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';

import { acceptNews, chooseDoor } from './planChanges';
import { legText, streetAndUnit } from './planText';
import { legsOf } from './stops';
import { jobAt, kmNorth, planningPhone } from './testing/planningPhone';

const [near, far] = [jobAt(1), jobAt(5)];

async function plannedDay(jobs = [far, near]) {
  const day = await planningPhone(jobs);
  await day.plan();
  return day;
}

describe('a stop', () => {
  it('is done while its attempt waits, once sent, once shrunk and after a restart', async () => {
    const day = await plannedDay();
    await day.phone.setOffline();
    await day.phone.saveAttempt(near, { nonServiceReason: 'wrongAddress' });
    const online = () => day.phone.setOffline(false);
    for (const step of [() => {}, online, day.refresh, day.sync, day.restart]) {
      await step();
      expect([day.titles(), day.titles('done')]).toEqual([
        ['5 Elm St'],
        ['1 Elm St'],
      ]);
    }
  });

  it('is done, and no news, after the server’s own service', async () => {
    const day = await plannedDay();
    await day.phone.saveAttempt(near, { outcome: 'posted' });
    await day.sync();
    expect(day.titles('done')).toEqual(['1 Elm St']);
    expect(day.view.departures).toEqual([]);
  });

  it('comes back in its place when its attempt is deleted or voided', async () => {
    const day = await plannedDay();
    await day.phone.setOffline();
    await day.phone.outbox.remove((await day.phone.saveAttempt(near)).id);
    expect(day.titles()).toEqual(['1 Elm St', '5 Elm St']);

    await day.phone.setOffline(false);
    await day.phone.saveAttempt(near, { nonServiceReason: 'wrongAddress' });
    await day.add([near]);
    await day.reorder();
    const { id } = await day.phone.saveAttempt(near);
    await day.sync();
    const amendment = { id: testId(), kind: 'void', reason: 'A slip' };
    await day.office.amendAttempt(id, amendment);
    await day.refresh();
    expect(day.titles()).toEqual(['1 Elm St', '5 Elm St']);
  });

  it('is not done by a try at the job’s other address, but is by a service there', async () => {
    const day = await plannedDay([near]);
    const basis = { ...aDraft(near).basis, ...aDoorAddress() };
    await day.phone.setOffline();
    await day.phone.saveAttempt(near, { basis });
    const online = () => day.phone.setOffline(false);
    for (const step of [() => {}, online, day.sync, day.restart]) {
      await step();
      expect(day.titles()).toEqual(['1 Elm St']);
    }
    await day.phone.saveAttempt(near, { basis, outcome: 'posted' });
    expect([day.titles(), day.view.departures]).toEqual([[], []]);
  });

  it('stays done when the office then corrects its address', async () => {
    const day = await plannedDay([near]);
    await day.phone.saveAttempt(near);
    await day.office.updateJob(near.id, { addressLine: '1 Elm Ave' });
    for (const step of [day.refresh, day.sync]) {
      await step();
      expect([day.titles(), day.view.moved]).toEqual([[], []]);
    }
  });

  it('waits for an attempt of its own, and can be planned a second time', async () => {
    const day = await planningPhone([near]);
    await day.phone.saveAttempt(near);
    await day.plan();
    await day.phone.saveAttempt(near, { attemptedAt: '2027-01-01T09:00:00Z' });
    expect(day.titles()).toEqual(['1 Elm St']);
    await day.phone.saveAttempt(near);
    expect(day.titles()).toEqual([]);
    await day.add([near]);
    expect([day.titles(), day.titles('done')]).toEqual([['1 Elm St'], []]);
  });

  it('holds every unit of a building, on its best pin, until each job is tried', async () => {
    const flats = [
      jobAt(9, { addressLine: '1 Elm Street, Apt 2', pinSource: 'zip' }),
      jobAt(1, { addressLine: '1 Elm St #3' }),
    ];
    const day = await plannedDay([far, ...flats]);
    expect(day.titles()).toEqual(['1 Elm St', '5 Elm St']);
    await day.phone.saveAttempt(flats[0]);
    expect(day.titles()).toEqual(['1 Elm St', '5 Elm St']);
    await day.phone.saveAttempt(flats[1]);
    expect(day.titles()).toEqual(['5 Elm St']);
  });
});

it.each([
  ['1 Elm St', '1 Elm St', ''],
  ['1 Elm St, Apt. 4B', '1 Elm St', 'Apt. 4B'],
  ['1 Elm St#4', '1 Elm St', '#4'],
  ['9 Old Lot Rd Bldg 2 Ste 14', '9 Old Lot Rd', 'Bldg 2 Ste 14'],
])('divides %s', (addressLine, street, unit) => {
  expect(streetAndUnit({ ...near, addressLine })).toEqual({ street, unit });
});

describe('the office’s changes', () => {
  const labelOf = (job) => `${job.recipientName}, ${job.addressLine}`;

  it('are told, with their reasons, until the server accepts them', async () => {
    const [moved, served] = [jobAt(7), jobAt(8)];
    const day = await plannedDay([near, far, moved, served]);
    await day.office.setJobStatus(near.id, { status: 'cancelled' });
    await day.office.updateJob(far.id, { assignedUserId: OTHER_SERVER.id });
    await day.office.updateJob(moved.id, { addressLine: '70 Oak St' });
    await day.office.setJobStatus(served.id, { status: 'nonserved' });
    await day.restart();
    expect(day.titles()).toEqual(['70 Oak St']);
    expect(day.view.moved).toHaveLength(1);
    expect(day.view.departures).toEqual([
      { jobId: near.id, label: labelOf(near), reason: 'cancelled' },
      { jobId: far.id, label: labelOf(far), reason: 'departed' },
      { jobId: served.id, label: labelOf(served), reason: 'nonserved' },
    ]);

    await day.change(acceptNews);
    expect(day.view).toMatchObject({ departures: [], moved: [] });
    expect(day.titles()).toEqual(['70 Oak St']);
  });

  it('follow the chosen address by its words, until it is ruled out', async () => {
    const work = { addressLine: '3 Mill Rd', addressKind: 'work' };
    const day = await plannedDay([near]);
    await day.office.updateJob(near.id, { otherAddresses: [work] });
    await day.refresh();
    const { known } = day.view.ahead[0].waiting[0];
    await day.change((it) => chooseDoor(it, { known, door: known.doors[1] }));

    const home = { addressLine: '1 Elm St' };
    await day.office.updateJob(near.id, { ...work, otherAddresses: [home] });
    await day.refresh();
    expect([day.titles(), day.view.moved]).toEqual([['3 Mill Rd'], []]);
    expect(day.view.ahead[0].door.addressId).toBeNull();

    await day.office.updateJob(near.id, { isRuledOut: true });
    await day.refresh();
    expect([day.titles(), day.view.moved.length]).toEqual([['1 Elm St'], 1]);
  });
});

describe('distances', () => {
  const textsOf = ({ view, workload }, start) =>
    legsOf(view, workload, start).map((leg, at) =>
      legText(leg, view.ahead[at])
    );

  it('run from the start, and then from the last stop visited', async () => {
    const zip = { pinSource: 'zip', ...kmNorth(8) };
    const day = await plannedDay([near, far, jobAt(20, zip), jobAt(30, zip)]);
    const start = { position: kmNorth(0), attemptIds: [] };
    expect(textsOf(day, start)).toEqual([
      '1 km from where you planned',
      '4 km from the stop before',
      'About 3 km from the stop before',
      'Same ZIP code, distance not known',
    ]);
    expect(textsOf(day, null)[0]).toBe('No starting point to measure from');
    await day.phone.saveAttempt(near);
    expect(textsOf(day, start)[0]).toBe('4 km from your last stop');
  });

  it('are not made up for an address with no pin, which goes last', async () => {
    const day = await planningPhone([near, far]);
    await day.phone.setOffline();
    const draft = aDraft(near);
    const basis = { ...draft.basis, ...aDoorAddress() };
    const form = { ...draft, basis };
    const { id, jobId, outcome, attemptedAt, createdAt } = form;
    await day.phone.outbox.save(form, {
      ...{ id, jobId, outcome, attemptedAt, createdAt, basis, photoIds: [] },
      ...{ ...kmNorth(0), accuracyM: 8, nonServiceReason: 'noAnswer' },
      flags: ['staleFix'],
    });
    await day.plan();
    const { known } = day.view.ahead[0].waiting[0];
    await day.change((it) => chooseDoor(it, { known, door: known.doors[1] }));
    await day.reorder();
    expect(day.titles()).toEqual(['5 Elm St', '1200 Travis St']);
    expect(day.view.ahead[1].door.addressId).toBe(basis.addressId);
    expect(textsOf(day, null)[1]).toBe('No pin yet, so no distance');
  });
});
