import { afterAll, beforeAll, expect, it } from 'vitest';

import { ruleInput } from '../../../backend/testing/office';
import { ADDRESS, expectFailure, realCompany } from './testing/company';

const idsOf = (items) => items.map(({ id }) => id);

let company, office;

beforeAll(async () => {
  company = await realCompany();
  office = company.office;
});
afterAll(() => company.close());

it('lists an attempt as incoming, and no longer deletes its job', async () => {
  const { server, job, body, sendPhoto } = await company.prepareAttempt();
  await sendPhoto();
  await server.uploadAttempt(body);
  expect((await office.listIncoming()).items[0]).toMatchObject({
    id: body.id,
    caseNumber: job.caseNumber,
  });
  await expectFailure(office.deleteJob(job.id), 409, 'conflict');
});

it('edits and finds jobs, and refuses a stale edit', async () => {
  const server = await company.addServer();
  const job = await office.createJob(company.jobInput(server));
  const { updatedAt } = job;
  const edit = company.jobInput(server, {
    recipientName: 'Zed Quill',
    updatedAt,
  });
  await office.updateJob(job.id, edit);
  const late = { ...edit, recipientName: 'Another Name' };
  await expectFailure(office.updateJob(job.id, late), 409, 'stale');

  const search = async (status) =>
    idsOf((await office.searchJobs({ q: 'quill', status })).items);
  expect(await search('open')).toEqual([job.id]);
  expect(await search('served')).toEqual([]);
  await office.deleteJob(job.id);
  await expectFailure(office.readJob(job.id), 404, 'notFound');
});

it('edits rules and clients, and knows counties and pins', async () => {
  const rule = await office.createRule(ruleInput({ county: 'Dallas' }));
  const edited = await office.updateRule(rule.id, { ...rule, minPhotos: 3 });
  expect(edited.minPhotos).toBe(3);
  await office.deleteRule(rule.id);
  expect(idsOf((await office.downloadRules(null)).items)).not.toContain(
    rule.id
  );

  const { id } = await office.addClient({ name: 'Old name' });
  await office.renameClient(id, { name: 'New name' });
  expect(await office.listClients()).toContainEqual({ id, name: 'New name' });
  expect(await office.listCounties('TX')).toContain('Harris County');
  expect((await office.findPin(ADDRESS)).pinSource).toBe('zip');
});

it('keeps the office to coordinators, and keeps one of them', async () => {
  const server = await company.addServer();
  await expectFailure(server.listUsers(), 403, 'forbidden');
  await expectFailure(server.searchJobs({}), 403, 'forbidden');
  await expectFailure(server.createRule(ruleInput()), 403, 'forbidden');
  expect(idsOf(await office.listUsers())).toContain(server.id);
  const resign = office.changeUser(office.id, { active: false });
  await expectFailure(resign, 409, 'conflict');
});

it('leaves the profile out of a changed account, which a device may store', async () => {
  const { id } = await company.addServer();
  await office.changeProfile(id, { dateOfBirth: '1988-04-17' });
  const changed = await office.changeUser(id, { name: 'Sam Renamed' });
  expect(changed.name).toBe('Sam Renamed');
  expect(await office.listUsers()).toContainEqual(
    expect.objectContaining(changed)
  );
  expect(changed).not.toHaveProperty('profile');
});
