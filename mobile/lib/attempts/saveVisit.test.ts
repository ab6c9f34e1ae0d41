import { describe, expect, it, vi } from 'vitest';

import { aJob } from '@/testing/fixtures';
import { settle } from '@/testing/testPhone';

import {
  ANA,
  JOSE,
  bodiesOn,
  chooseReason,
  jobsWithDrafts,
  openAtDoor,
  openDoor,
} from './testing/openDoor';
import { JOB } from './testing/openForm';

const FOR_JOSE = { clientId: JOSE.clientId };

async function saveNoAnswer(door?) {
  const form = await openDoor(door);
  await chooseReason(form);
  await form.controller.save();
  return form;
}

const photoFiles = ({ device }) =>
  [...device.files.values.keys()].filter((name) => name.endsWith('.jpg'));

describe('a no answer', () => {
  it('gives each job its own attempt, papers and photo records', async () => {
    const form = await openDoor();
    await chooseReason(form);
    await form.answer('notes', 'Lights on');
    await form.answer('nonServiceCause', 'noAccess');
    await form.setValue('hazard', 'Dog');
    await Promise.all([form.controller.save(), form.controller.save()]);

    const { phone, saved } = form;
    const [copy] = bodiesOn(phone, JOSE);
    const { id, jobId, photoIds, basis, ...visit } = saved;
    expect(copy).toMatchObject(visit);
    expect(copy.basis).toMatchObject({
      recipientName: 'Jose Alvarez',
      caseNumber: '2027-CV-0200',
      documents: ['Subpoena'],
    });
    expect(JSON.stringify(copy)).not.toContain('Maria');

    await phone.setOffline(false);
    const { attempts } = phone.outbox.snapshot();
    expect(attempts.map((it) => it.syncState)).toEqual(Array(3).fill('synced'));
    const photos = attempts.flatMap(({ content }) => content.form.photos);
    expect(new Set(photos.map((it) => it.id)).size).toBe(3);
    expect(new Set(photos.map((it) => it.sha256)).size).toBe(1);
    expect(photoFiles(phone)).toEqual([]);
  });

  it('leaves the third whole when one is edited and one deleted', async () => {
    const form = await saveNoAnswer();
    const { phone } = form;
    const [before] = bodiesOn(phone, ANA);
    await phone.outbox.remove(bodiesOn(phone, JOSE)[0].id);
    const edit = await form.edit();
    await edit.controller.removePhoto(form.saved.photoIds[0]);
    edit.standAt(0);
    await edit.takePhoto();
    await edit.setValue('nonServiceReason', 'vacant');
    await edit.controller.save();

    expect(form.saved.nonServiceReason).toBe('vacant');
    expect(bodiesOn(phone, JOSE)).toEqual([]);
    expect(bodiesOn(phone, ANA)).toEqual([before]);
    await phone.setOffline(false);
    expect(phone.attempt(before.id).receipt.photoIds).toEqual(before.photoIds);
  });

  it.each([
    ['more photos', { minPhotos: 2 }],
    ['an answer', { requiredFields: ['vehicles'] }],
    ['a better fix', { maxAccuracyM: 5 }],
    ['a warning', { noServiceDays: [0, 1, 2, 3, 4, 5, 6] }],
  ])('stays a draft on a job whose rules need %s', async (_, rule) => {
    const { phone, state } = await saveNoAnswer({
      rules: [{ ...FOR_JOSE, ...rule }],
    });
    expect(state.savedCount).toBe(2);
    expect(bodiesOn(phone, JOSE)).toEqual([]);
    expect(openAtDoor(phone, JOSE).state.draft).toMatchObject({
      outcome: null,
      sameVisit: { suggestion: { nonServiceReason: 'noAnswer' } },
      attemptedAt: state.draft.attemptedAt,
      photos: [{ sha256: state.draft.photos[0].sha256 }],
    });
  });

  it('flags each job by its own pin and limit', async () => {
    const far = aJob({ lat: JOB.lat + 0.01 });
    const form = await openDoor({
      jobs: [far],
      rules: [{ maxDistanceM: 200 }],
    });
    await chooseReason(form);
    await form.answer('notes', 'Lights on');
    await form.controller.save();
    const copy = openAtDoor(form.phone, far);
    copy.controller.takeSuggestion();
    await copy.controller.save({ isConfirmed: true });
    expect([form.saved.flags, copy.saved.flags]).toEqual([[], ['tooFar']]);
  });

  it('asks once for each client about a warning that every job has', async () => {
    const noServiceDays = [0, 1, 2, 3, 4, 5, 6];
    const form = await openDoor({ rules: [{ noServiceDays }] });
    await chooseReason(form);
    await form.answer('notes', 'The client asked');
    await form.controller.save({ isConfirmed: true });
    expect(bodiesOn(form.phone, ANA)[0].flags).toEqual(['noServiceDay']);
    expect(jobsWithDrafts(form.phone)).toEqual([JOSE.id]);
  });

  it.each([
    ['A neighbor says MARIA’s shift ends at six', false],
    ['Left a card about 2027-cv-0142', false],
    [`Called ${JOB.clientName} from the porch`, false],
    ['The Alvarez name is on the mailbox', true],
  ])('copies "%s" to another client’s job: %s', async (notes, isCopied) => {
    const form = await openDoor({ jobs: [JOSE] });
    await chooseReason(form);
    await form.answer('notes', notes);
    await form.controller.save();
    expect(form.state.savedCount).toBe(isCopied ? 2 : 1);
    if (!isCopied) {
      const copy = openAtDoor(form.phone, JOSE);
      copy.controller.takeSuggestion();
      await copy.controller.save();
    }
    expect(bodiesOn(form.phone, JOSE)[0].notes).toBe(isCopied ? notes : '');
  });

  it('asks anew for a statement that names the first recipient', async () => {
    const rules = [{ exceptions: ['noDoorAccess'] }];
    const form = await openDoor({ jobs: [JOSE], rules });
    await chooseReason(form);
    await form.claim('noDoorAccess', 'Maria told the guard to admit nobody');
    await form.controller.save();
    const copy = openAtDoor(form.phone, JOSE);
    copy.controller.takeSuggestion();
    expect(copy.state.problems).toMatchObject([{ part: 'statement' }]);
  });

  it('is confirmed, without the answer, when that is about the recipient', async () => {
    const form = await openDoor({ jobs: [JOSE] });
    await chooseReason(form);
    await form.answer('nonServiceCause', 'evading');
    await form.controller.save();
    expect(openAtDoor(form.phone, JOSE).state.draft.answers).toEqual([]);
    expect(bodiesOn(form.phone, JOSE)).toEqual([]);
  });

  it('never loses a statement that the other rules do not allow', async () => {
    const form = await openDoor({
      rules: [{ clientId: JOB.clientId, exceptions: ['noDoorAccess'] }],
    });
    await chooseReason(form);
    await form.claim('noDoorAccess', 'The gate was locked');
    await form.controller.save();
    expect(bodiesOn(form.phone, ANA)[0].flags).toEqual(['noDoorAccess']);
    expect(jobsWithDrafts(form.phone)).toEqual([JOSE.id]);
  });
});

describe('any other outcome', () => {
  it.each([
    ['personal', null],
    ['substitute', null],
    ['posted', null],
    ['nonservice', 'wrongAddress'],
    ['nonservice', 'refused'],
  ])('is never copied unasked: %s %s', async (outcome, reason) => {
    const form = await openDoor({ jobs: [JOSE] });
    await form.setValue('outcome', outcome);
    await form.setValue('nonServiceReason', reason);
    await form.controller.save();

    const copy = openAtDoor(form.phone, JOSE);
    await copy.controller.save();
    expect(copy.state.problems).toMatchObject([{ part: 'outcome' }]);
    expect(bodiesOn(form.phone, JOSE)).toEqual([]);
  });

  async function suggestionAfter(outcome, answers, job) {
    const form = await openDoor({ jobs: [job] });
    await form.setValue('outcome', outcome);
    for (const entry of Object.entries(answers)) await form.answer(...entry);
    await form.controller.save();
    const copy = openAtDoor(form.phone, job);
    copy.controller.takeSuggestion();
    await copy.controller.save();
    return copy.saved;
  }

  it('suggests the person served as a substitute for someone else', async () => {
    const answers = { age: '40', toldContents: 'yes', capacity: 'individual' };
    expect(await suggestionAfter('personal', answers, JOSE)).toMatchObject({
      outcome: 'substitute',
      personServed: 'Maria Alvarez',
      details: [{ field: 'age', value: '40' }],
    });
  });

  it('suggests personal service where the substitute is the recipient', async () => {
    const answers = { personServed: 'jose alvarez', relationship: 'spouse' };
    expect(await suggestionAfter('substitute', answers, JOSE)).toMatchObject({
      outcome: 'personal',
      personServed: 'jose alvarez',
      details: [],
    });
  });

  it('suggests what is known of the recipient only for the same one', async () => {
    const answers = { personServed: 'Luis', relationship: 'spouse' };
    const again = await suggestionAfter('substitute', answers, aJob());
    const other = await suggestionAfter('substitute', answers, ANA);
    expect(again.details).toEqual([{ field: 'relationship', value: 'spouse' }]);
    expect(other.details).toEqual([]);
  });

  it('suggests neither the notes nor an officer’s title', async () => {
    const company = aJob({ recipientName: 'Acme', recipientKind: 'business' });
    async function suggestedAfter(capacity) {
      const form = await openDoor({ jobs: [company] });
      await form.setValue('outcome', 'personal');
      await form.answer('capacity', capacity);
      await form.answer('personTitle', 'President');
      await form.answer('notes', 'She had expected the divorce papers');
      await form.controller.save();
      const copy = openAtDoor(form.phone, company);
      copy.controller.takeSuggestion();
      return copy.state.draft.answers.map(({ field }) => field);
    }
    expect(await suggestedAfter('officer')).toEqual(['personServed']);
    expect(await suggestedAfter('registeredAgent')).toEqual([
      'personServed',
      'personTitle',
    ]);
  });

  it('suggests nothing for a son who has the name of the person served', async () => {
    const son = aJob({ recipientName: 'John Smith Jr.' });
    const answers = { personServed: 'John Smith' };
    expect(await suggestionAfter('substitute', answers, son)).toBeUndefined();
  });

  it('does not ask each job again where the visit was', async () => {
    const form = await openDoor({ jobs: [JOSE] });
    form.controller.refreshFix();
    form.standAt(900);
    await form.setValue('outcome', 'posted');
    await form.controller.save();
    await form.chooseVisit(0);
    const copy = openAtDoor(form.phone, JOSE);
    copy.controller.takeSuggestion();
    await copy.controller.save();
    expect(copy.saved).toMatchObject({ lat: JOB.lat, flags: [] });
  });

  it('can leave a job out, which erases only its own photo', async () => {
    const form = await openDoor();
    await form.setValue('outcome', 'posted');
    await form.controller.save();
    await openAtDoor(form.phone, JOSE).controller.discard();
    expect(jobsWithDrafts(form.phone)).toEqual([ANA.id]);
    expect(photoFiles(form.phone)).toHaveLength(2);
  });
});

describe('a Save that is cut short', () => {
  /** Stops the phone's write of this number. Resolves to whether there was one. */
  async function saveUntil(write, stop) {
    const form = await openDoor();
    await chooseReason(form);
    let count = 0;
    const { keyValue, files } = form.phone.device;
    const writes = [
      [keyValue, 'set'],
      [files, 'copy'],
      [files, 'writeText'],
    ];
    for (const [service, name] of writes) {
      const original = service[name];
      vi.spyOn(service, name).mockImplementation((...args) =>
        (count += 1) === write ? stop() : original(...args)
      );
    }
    void form.controller.save();
    await settle();
    vi.restoreAllMocks();
    return count >= write && form;
  }

  const kill = () => new Promise(() => {});
  const fillDisk = () => Promise.reject(new Error('Disk full'));

  it.each([
    ['a kill', kill],
    ['a full disk', fillDisk],
  ])('at any write, by %s, ends in one attempt each', async (_, stop) => {
    let write = 1;
    for (let form; (form = await saveUntil(write, stop)); write += 1) {
      const { phone, state } = form;
      await phone.relaunch();
      await phone.signIn();
      await phone.auth.skipSync();
      const { attempts } = phone.outbox.snapshot();
      expect(attempts.length).toBeGreaterThanOrEqual(state.savedCount);

      // The copies first, so that the first job's Save could double them.
      for (const job of [ANA, JOSE, JOB]) {
        if (!jobsWithDrafts(phone).includes(job.id)) continue;
        const resumed = openAtDoor(phone, job);
        // With another time, it could pass for another visit.
        if (job === JOB) resumed.controller.setLocalTime('2026-01-05T10:00');
        await resumed.controller.save();
      }
      const counts = [JOB, JOSE, ANA].map((it) => bodiesOn(phone, it).length);
      expect(counts, `write ${write}`).toEqual([1, 1, 1]);
      expect(photoFiles(phone)).toHaveLength(3);
    }
    expect(write).toBe(11);
  });
});
