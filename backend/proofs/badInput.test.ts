import { expect, it } from 'vitest';

import { fuzzWith, replaceValue } from '../testing/fuzz';
import { COMPANY, PROFILE } from '../testing/proofInputs';
import { startProofOffice } from '../testing/proofOffice';

const { office, server, addServed, signingOf, sign, detailOf } =
  await startProofOffice();
const { job } = await addServed();
const signing = await signingOf(job);
const signed = await sign(job);
const expectNo5xx = fuzzWith([job.id, server.id, signed.id]);

it.each(['', '/on-paper'])(
  'has no signing at proofs%s that gives a 5xx',
  (path) =>
    expectNo5xx(300, (place, value) =>
      server.post(
        `/jobs/${job.id}/proofs${path}`,
        replaceValue({ ...signing, userId: server.id }, place, value)
      )
    )
);

it.each([
  ['the company', '/company', COMPANY],
  ['a wording', '/wordings/TX', { closing: '{name}', hasNotaryBlock: true }],
  [
    'a profile',
    `/users/${server.id}`,
    {
      profile: {
        ...PROFILE,
        licenses: [{ ...PROFILE.licenses[0], county: 'Harris' }],
      },
    },
  ],
])(
  'has no change to %s that gives a 5xx, then or in a proof',
  (_what, path, body) =>
    expectNo5xx(100, async (place, value) => {
      const reply = await office.put(path, replaceValue(body, place, value));
      return reply.status === 200
        ? server.get(`/jobs/${job.id}/proofs`)
        : reply;
    })
);

it('has no page beyond the last', async () => {
  await office.put('/company', COMPANY);
  await office.put('/wordings/TX', { closing: null });
  await server.put(`/users/${server.id}`, { profile: PROFILE });
  const { draft } = await detailOf(job);
  for (const [first] of [signed.pageUrls, draft.pageUrls]) {
    const statuses = [];
    for (const page of ['1', '99', '0', '1.5']) {
      statuses.push(
        (await server.get(first.replace('/pages/1', `/pages/${page}`))).status
      );
    }
    expect(statuses).toEqual([200, 404, 422, 422]);
  }
});
