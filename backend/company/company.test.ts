import { expect, it } from 'vitest';

import { companySchema } from '@psf/core';

import { startJobOffice } from '../testing/jobOffice';

const { office } = await startJobOffice();
const read = async () =>
  companySchema.validateSync((await office.get('/company')).body, {
    strict: true,
  });

it('starts empty, and keeps what two coordinators each fill in at once', async () => {
  expect(await read()).toMatchObject({
    name: '',
    address: '',
    phone: '',
    license: '',
  });
  await Promise.all([
    office.put('/company', { name: ' Gulf  Coast ' }),
    office.put('/company', { address: '1 Main St\nHouston, TX' }),
  ]);
  expect(await read()).toMatchObject({
    name: 'Gulf Coast',
    address: '1 Main St, Houston, TX',
  });
});

it('refuses an edit of an old copy', async () => {
  const { updatedAt } = await read();
  await office.put('/company', { phone: '1', updatedAt });
  const { status } = await office.put('/company', { phone: '2', updatedAt });
  expect([status, (await read()).phone]).toEqual([409, '1']);
});
