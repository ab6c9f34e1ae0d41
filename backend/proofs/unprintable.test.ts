import { expect, it } from 'vitest';

import { mailingInput } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

const { server, addServed, proofOf, detailOf, sign, textOf, historyOf } =
  await startProofOffice();

const EXPLANATION = 'that character’s Unicode number in square brackets';

it('signs for a record with any character, and leaves that record as it is', async () => {
  const typed = {
    notes: 'Nice dog 🐕, said 👍🏽 and สวย',
    details: [{ field: 'Gate 🔒?', value: 'क' }],
  };
  const { job, service } = await addServed({}, typed);
  await server.post(`/jobs/${job.id}/mailings`, mailingInput({ city: '🏙' }));
  const { state, notices, draft } = await detailOf(job);
  expect(state).toBe('ready');
  expect(notices).toMatchObject([{ code: 'standIn', attemptId: service.id }]);
  expect((await server.get(draft.pageUrls[0])).status).toBe(200);

  const text = await textOf(await sign(job));
  for (const printed of [
    'Nice dog [emoji U+1F415], said [emoji U+1F44D U+1F3FD] and [U+0E2A U+0E27 U+0E22]',
    'Gate [emoji U+1F512]?',
    '[U+0915]',
    'from [emoji U+1F3D9] to',
    EXPLANATION,
  ]) {
    expect(text).toContain(printed);
  }
  expect((await proofOf(job)).state).toBe('signed');
  expect(await historyOf(job)).toMatchObject([{ ...typed, amendments: [] }]);
});

it('asks the office to retype a caption that could not be read', async () => {
  const { job } = await addServed({ plaintiff: 'ሰ LLC' });
  const { state, missing, pdfUrl } = await detailOf(job);
  expect([state, missing]).toEqual([
    'incomplete',
    [
      {
        source: 'job',
        field: 'plaintiff',
        message:
          'In the plaintiff, replace “ሰ” (U+1230), which a proof cannot print',
      },
    ],
  ]);
  expect(await textOf({ pdfUrl })).toContain('[U+1230] LLC');
});

it('says nothing of a character in a text that it does not print', async () => {
  const { job } = await addServed({ instructions: '🐕', hazard: '🐕' });
  const proof = await proofOf(job);
  expect([proof.state, proof.notices]).toEqual(['ready', []]);
  expect(await textOf(proof)).not.toContain(EXPLANATION);
});
