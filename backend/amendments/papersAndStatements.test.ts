import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { applyAmendments, papersOfAttempt } from '@psf/core';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { SERVED } from '../testing/office';

const { server, addSignedInUser, addJob, edit, list, eventsOf, amend, upload } =
  await startJobOffice();

const correct = (attempt, changes, more = {}) =>
  amend(attempt, 'correct', { changes, ...more }, server);

describe('correcting the papers', () => {
  const SHOWN = {
    recipientName: 'Dana Whitfield',
    documents: ['Citation', 'Petition'],
  };
  const papers = { recipientName: 'Lee Park', documents: ['Writ'] };

  it('replaces those that the phone showed, and leaves the job alone', async () => {
    const job = await addJob();
    const attempt = await upload(job);
    await edit(job, { recipientName: 'Dana Whitfeld' });
    const { body } = await correct(attempt, { papers });
    const amendment = { changes: { papers }, replaced: { papers: SHOWN } };
    expect(body).toMatchObject({ basis: SHOWN, amendments: [amendment] });
    expect((await eventsOf(job)).at(-1)).toMatchObject({ amendment });
    expect(applyAmendments((await list('/attempts'))[0])).toMatchObject({
      recipientName: 'Dana Whitfeld',
      papers,
    });
    expect(faultsOf(await correct(attempt, { papers }))).toEqual([
      422,
      'changes',
    ]);
  });

  it('judges the person served by them, though the job has long had that name', async () => {
    const job = await addJob();
    const served = { ...SERVED, personServed: SHOWN.recipientName };
    const service = await upload(job, served);
    await edit(job, papers);
    expect((await correct(service, { papers })).body.amendments).toMatchObject([
      { flags: ['nameDiffers'] },
    ]);
  });

  it("is dropped by a move, after which it replaces the new job's", async () => {
    const service = await upload(await addJob(), {
      ...SERVED,
      personServed: SHOWN.recipientName,
    });
    await correct(service, { papers });
    const right = await addJob({ documents: ['Subpoena'] });
    const { body } = await amend(service, 'move', { jobId: right.id });
    const onRight = { ...SHOWN, documents: ['Subpoena'] };
    expect(papersOfAttempt(applyAmendments(body), right)).toEqual(onRight);
    expect(body.amendments[1].flags).toEqual([]);

    const name = { recipientName: 'Dana M. Whitfield' };
    const again = await correct(service, {
      papers: { ...name, documents: [] },
    });
    expect(again.body.amendments[2]).toMatchObject({
      replaced: { papers: onRight },
      changes: { papers: { ...onRight, ...name } },
    });
  });

  it('is done once, whatever has since become of the job', async () => {
    const job = await addJob();
    const attempt = await upload(job, { basis: null });
    const id = randomUUID();
    const statusOf = async (asked) =>
      (await correct(attempt, { notes: 'A', papers: asked }, { id })).status;
    const asked = { ...papers, documents: [] };
    expect(await statusOf(asked)).toBe(201);
    await edit(job, {
      ...papers,
      assignedUserId: (await addSignedInUser()).id,
    });
    expect(await statusOf(asked)).toBe(200);
    expect(await statusOf(papers)).toBe(409);
    expect(await statusOf(undefined)).toBe(409);
  });

  it.each([
    ['changes.papers', null],
    ['changes.papers.recipientName', { ...papers, recipientName: ' ' }],
    ['changes.papers.documents', { recipientName: 'Lee' }],
    ['changes.papers.documents[0]', { ...papers, documents: [''] }],
  ])('names a fault at %s', async (path, asked) => {
    const attempt = await upload(await addJob());
    expect(faultsOf(await correct(attempt, { papers: asked }))).toEqual([
      422,
      path,
    ]);
  });
});

describe('correcting a statement', () => {
  const gate = { kind: 'noDoorAccess', statement: 'Gate 🔒' };
  const dog = { kind: 'unsafePhoto', statement: 'Dog' };
  const claim = async () => upload(await addJob(), { exceptions: [gate, dog] });

  it('rewords it, and keeps the first beside it', async () => {
    const exceptions = [{ ...gate, statement: 'Locked gate' }, dog];
    const { body } = await correct(await claim(), { exceptions });
    expect(body).toMatchObject({
      exceptions: [gate, dog],
      amendments: [{ replaced: { exceptions: [gate, dog] }, flags: [] }],
    });
    expect(applyAmendments(body).exceptions).toEqual(exceptions);
  });

  it.each([
    ['changes.exceptions', []],
    ['changes.exceptions', [gate]],
    ['changes.exceptions', [gate, gate]],
    ['changes.exceptions', [gate, dog, { ...dog, kind: 'noGps' }]],
    ['changes.exceptions[1].statement', [gate, { ...dog, statement: ' ' }]],
    ['changes', [dog, gate]],
  ])('adds and removes none: %s (%#)', async (path, exceptions) => {
    expect(faultsOf(await correct(await claim(), { exceptions }))).toEqual([
      422,
      path,
    ]);
  });
});
