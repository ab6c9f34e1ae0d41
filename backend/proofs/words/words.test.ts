import { expect, it } from 'vitest';

import { CATALOGUE_FIELDS, basisOf, choicesOf } from '@psf/core';

import { SERVED, WORKPLACE, mailingInput } from '../../testing/office';
import { startProofOffice } from '../../testing/proofOffice';

const proofOffice = await startProofOffice();
const { office, server, addServer, addServed, addCase, upload } = proofOffice;
const { detailOf, amend, edit, readJob, uploadWithPhotos, changeStatus } =
  proofOffice;

const documentOf = async (job, kind?, caller?) =>
  (await detailOf(job, kind, caller)).draft.document;
const wordsOf = async (job, kind?, caller?) =>
  JSON.stringify(await documentOf(job, kind, caller));
const rowsOf = async (job, kind?, caller?) =>
  (await documentOf(job, kind, caller)).paragraphs.flatMap(
    (it) => it.attempts ?? []
  );
const on = (day: number, time = '10:00') => ({
  attemptedAt: `2025-02-${day}T${time}:00.000-06:00`,
});
const answer = (field: string, value: string) => ({
  details: [{ field, value }],
});

it.each([
  [{}, {}, 'I personally delivered a copy of the papers to Dana Whitfield.'],
  [
    {},
    { personServed: 'Pat Doe' },
    'I personally delivered a copy of the papers to Pat Doe.',
  ],
  [
    { recipientKind: 'business', recipientName: 'Acme, Inc.' },
    { personServed: 'Kim Lee, Jr.', ...answer('capacity', 'registeredAgent') },
    'I served Acme, Inc. by personally delivering a copy of the papers to Kim Lee, Jr. Kim Lee, Jr. took the papers as the recipient’s registered agent.',
  ],
  [
    {},
    { outcome: 'substitute', description: 'Tall' },
    'leaving a copy of the papers with a person whose name I did not note.',
  ],
  [
    {},
    { outcome: 'posted', ...answer('postedWhere', 'gate') },
    'I served Dana Whitfield by posting a copy of the papers at that address. I posted the papers on the gate.',
  ],
])('words each manner of service (%#)', async (jobChanges, attempt, words) => {
  expect(await wordsOf((await addServed(jobChanges, attempt)).job)).toContain(
    words
  );
});

it('assumes nothing that was not answered, and prints a No as a No', async () => {
  const substitute = { outcome: 'substitute', personServed: 'Lee' };
  const { job, service } = await addServed({}, substitute);
  expect(await wordsOf(job)).not.toMatch(
    /contents|lives|abode|home|court order|mailed|military|Exhibit/
  );
  await amend(service, 'correct', { changes: answer('toldContents', 'no') });
  expect(await wordsOf(job)).toContain(
    'I did not tell Lee what the papers are.'
  );
});

it('has words of its own for every choice, and loses no typed answer', async () => {
  const { job, service } = await addServed({}, { outcome: 'substitute' });
  const seen = new Set([await wordsOf(job)]);
  const fields = CATALOGUE_FIELDS.filter(
    (it) => !['personServed', 'description', 'notes'].includes(it)
  );
  const typed = [...fields, 'Gate code?'].map((field, n) => ({
    field,
    value: `PERSON <${n}>`,
  }));
  await amend(service, 'correct', { changes: { details: typed } });
  const words = await wordsOf(job);
  for (const { value } of typed) expect(words).toContain(value);
  expect(words).toContain('Gate code?');

  for (let index = 0; index < 8; index += 1) {
    const details = fields.flatMap((field) => {
      const value = choicesOf(field)[index];
      return value ? [{ field, value }] : [];
    });
    await amend(service, 'correct', { changes: { details } });
    const chosen = await wordsOf(job);
    expect(chosen).not.toMatch(/As to|PERSON|undefined|from\d/);
    seen.add(chosen);
  }
  expect(seen.size).toBe(9);
});

it('never prints the office’s instructions, a hazard or a reason for a correction', async () => {
  const job = await addCase({
    instructions: 'SECRET gate',
    hazard: 'SECRET dog',
    clientReference: 'SECRET',
  });
  await upload(job, { ...on(25), hazard: 'SECRET gun' });
  const service = await upload(job, { ...SERVED, notes: 'SECRET slip' });
  await amend(service, 'correct', {
    reason: 'SECRET',
    changes: { notes: 'Fine' },
  });
  expect(await wordsOf(job)).not.toContain('SECRET');
  expect(await wordsOf(job, 'diligence')).not.toContain('SECRET');
});

it('lists the signer’s own earlier attempts in order, and no void or later one', async () => {
  const first = await addServer();
  const job = await addCase({ assignedUserId: first.id });
  await upload(job, { ...on(25), notes: 'By the first' }, first);
  await edit(job, { assignedUserId: server.id });
  await upload(job, { ...on(28), nonServiceReason: 'refused' });
  await upload(job, { ...on(26, '19:05'), notes: 'Lights on\nCar outside' });
  await amend(await upload(job, { ...on(27), notes: 'A slip' }), 'void');
  await upload(job, SERVED);
  await upload(job, { attemptedAt: '2025-03-02T10:00:00.000-06:00' });

  const rows = await rowsOf(job);
  expect(
    rows.map(({ number, when, result }) => [number, when, result[0]])
  ).toEqual([
    [1, 'Wednesday, February 26, 2025, at 7:05 PM CST', 'There was no answer.'],
    [2, 'Friday, February 28, 2025, at 10:00 AM CST', 'Service was refused.'],
  ]);
  expect(rows[0].result[1]).toBe('My notes read: “Lights on\nCar outside”.');
  expect(await rowsOf(job, 'diligence')).toHaveLength(3);
  expect(
    (await rowsOf(job, 'diligence', first)).map((row) => row.result[1])
  ).toEqual(['My notes read: “By the first”.']);
});

it('gives each attempt its own address, in its own time zone', async () => {
  const elPaso = {
    ...WORKPLACE,
    city: 'El Paso',
    postcode: '79901',
    county: 'El Paso',
  };
  const job = await addCase({ otherAddresses: [elPaso] });
  await upload(job, { attemptedAt: '2025-02-26T05:30:00.000Z' });
  await upload(job, {
    ...SERVED,
    basis: basisOf(job, [], job.otherAddresses[0]),
  });
  const words = await wordsOf(job);
  expect(words).toContain(
    'at 8:30 PM MST, at 2700 Town Center Blvd N, El Paso, TX 79901, in El Paso County,'
  );
  expect((await rowsOf(job))[0]).toMatchObject({
    when: 'Tuesday, February 25, 2025, at 11:30 PM CST',
    address: '901 Bagby St, Houston, TX 77002',
  });
});

it('keeps the door at which it happened when the office moves the job, but takes a respelling', async () => {
  const { job } = await addServed();
  await edit(job, { addressLine: '901 Bagby Street' });
  expect(await wordsOf(job)).toContain('at 901 Bagby Street, Houston');
  expect((await detailOf(job)).notices).toEqual([]);
  await edit(job, { addressLine: '5 Other Rd' });
  expect((await detailOf(job)).notices).toMatchObject([
    { code: 'addressChanged' },
  ]);
  expect(await wordsOf(job)).toContain('at 901 Bagby Street, Houston');
});

it('swears to the papers that the phone showed, until the signer takes up the office’s', async () => {
  const { job, service } = await addServed();
  const papers = {
    recipientName: 'Dana R. Whitfield',
    documents: ['Citation', 'Petition', 'Discovery'],
  };
  await edit(job, papers);
  expect(await wordsOf(job)).not.toMatch(/Discovery|Dana R\./);
  const [notice] = (await detailOf(job)).notices;
  expect(notice).toMatchObject({
    code: 'papersChanged',
    corrections: [{ attemptId: service.id, papers }],
  });

  await amend(service, 'correct', { changes: { papers } }, server);
  expect(await wordsOf(job)).toMatch(/served on Dana R\. Whitfield.*Discovery/);
  expect((await detailOf(job)).notices).toEqual([]);
});

it('says that a time was entered by hand, and shows the flag before signing', async () => {
  const { job, service } = await addServed(
    {},
    { fixAt: '2025-03-01T21:29:00.000-06:00' }
  );
  expect(await wordsOf(job)).not.toContain('by hand');
  await amend(service, 'correct', {
    changes: { attemptedAt: '2025-03-01T18:00:00.000-06:00' },
  });
  const { draft, notices } = await detailOf(job);
  expect(JSON.stringify(draft.document)).toContain(
    'On March 1, 2025, at 9:29 PM CST, my phone recorded my GPS position as 29.76040, -95.36980, accurate to 8 meters. The time of this attempt was entered by hand.'
  );
  expect(draft.flagged).toEqual([
    {
      attemptId: service.id,
      when: 'Saturday, March 1, 2025, at 6:00 PM CST',
      flags: ['timeEdited'],
    },
  ]);
  expect(notices.map(({ code }) => code)).toEqual(['amendedByOffice']);
});

it('stamps each photo with its own time and position, or says that it has none', async () => {
  const job = await addCase();
  await uploadWithPhotos(job, on(26), [
    { takenAt: '2025-02-26T16:01:00.000Z' },
  ]);
  const noGps = {
    ...{ lat: null, lon: null, accuracyM: null },
    exceptions: [{ kind: 'noGps', statement: 'In a basement' }],
  };
  await uploadWithPhotos(job, { ...SERVED, ...noGps }, [
    { lat: undefined, lon: undefined },
  ]);
  const { exhibits, paragraphs } = await documentOf(job);
  expect(
    exhibits.map(({ title, description, stamp }) => [
      title,
      description,
      ...stamp,
    ])
  ).toEqual([
    [
      'Exhibit 1',
      'From my record of attempt 1, on February 26, 2025, at 901 Bagby St, Houston',
      'Wednesday, February 26, 2025, at 10:01 AM CST',
      'GPS 29.76040, -95.36980',
    ],
    [
      'Exhibit 2',
      'From my record of the service, on March 1, 2025, at 901 Bagby St, Houston',
      'Saturday, March 1, 2025, at 9:30 PM CST',
      'No GPS position was recorded with this photo',
    ],
  ]);
  expect(paragraphs.map(({ text }) => text)).toContain(
    'My phone could get no GPS position. My statement reads: “In a basement”.'
  );
});

it('has the signer swear only to a mailing of their own', async () => {
  const { job } = await addServed();
  const path = `/jobs/${job.id}/mailings`;
  await server.post(
    path,
    mailingInput({ class: 'certified', trackingNumber: '9407 1112' })
  );
  await office.post(path, mailingInput({ sender: 'Olive Office' }));
  const { body: slip } = await office.post(
    path,
    mailingInput({ city: 'Slip' })
  );
  await office.post(`${path}/${slip.id}/void`, { reason: 'A slip' });
  const texts = (await documentOf(job)).paragraphs.map(({ text }) => text);
  expect(texts.filter((text) => text.includes('mailed'))).toEqual([
    'On March 3, 2025, I mailed a copy of the papers by certified mail from Houston to Dana Whitfield, 901 Bagby St, Houston, TX 77002. Its tracking number is 9407 1112.',
    'The company’s records show that on March 3, 2025, Olive Office mailed a copy of the papers by first-class mail from Houston to Dana Whitfield, 901 Bagby St, Houston, TX 77002.',
  ]);
});

it('proves the new service after one was set aside, and lists the old one', async () => {
  const { job } = await addServed({}, { ...on(26), outcome: 'posted' });
  await changeStatus(job, 'open');
  await upload(await readJob(job), SERVED);
  expect(await wordsOf(job)).toContain('I personally delivered');
  expect((await rowsOf(job)).map(({ result }) => result[0])).toEqual([
    'I served Dana Whitfield by posting a copy of the papers at that address.',
  ]);
});

it('leaves out the defendant in a case with one party', async () => {
  const { job } = await addServed({
    plaintiff: 'In re Estate of Lee',
    defendant: '',
  });
  const { state, draft } = await detailOf(job);
  expect([state, draft.document.caption.defendant]).toEqual(['ready', '']);
});
