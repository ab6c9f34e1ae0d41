import { createHash, randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { systemClock } from '@/lib/services/clock/systemClock';
import { CLIENT, PASSWORD, aDraft, bodyOf } from '@/testing/fixtures';
import { fakeOffice } from '@/testing/testPhone';

import { startTestBackend } from '../../../../backend/testing';
import { makeJpeg } from '../../../../backend/testing/office';
import { createApi } from '../createApi';
import { createHttpTransport } from '../httpTransport';
import { fakeCoordinator } from './fakeCoordinator';

export const ADDRESS = {
  addressLine: '901 Bagby St',
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
};

export const expectFailure = (call, status, code) =>
  expect(call).rejects.toMatchObject({
    kind: status === 401 ? 'unauthorized' : 'refused',
    status,
    problem: { code },
  });

/** A backend with one client. `office` makes the coordinator's changes. */
class Company {
  office;
  client;

  constructor(transport, close) {
    this.transport = transport;
    this.close = close;
  }

  apiFor(token = null) {
    return createApi(this.transport, { token: () => token, now: Date.now });
  }

  async signIn({ email, password = PASSWORD, replaces }) {
    const { token, user } = await this.apiFor().signIn({
      email,
      password,
      replaces,
    });
    return { ...this.apiFor(token), ...user, token };
  }

  async addServer() {
    const email = `${randomUUID()}@example.com`;
    const user = { email, name: 'Sam', role: 'server', password: PASSWORD };
    return this.signIn(await this.office.addUser(user));
  }

  jobInput(server, change = {}) {
    return {
      ...ADDRESS,
      caseNumber: '2027-CV-0142',
      recipientName: 'Maria Alvarez',
      documents: ['Summons'],
      county: 'Harris',
      lat: 29.7602,
      lon: -95.3694,
      clientId: this.client.id,
      assignedUserId: server.id,
      dueDate: '2099-01-15',
      ...change,
    };
  }

  /** A new server, their job, and an attempt with one photo ready to send. */
  async prepareAttempt(change = {}) {
    const server = await this.addServer();
    const job = await this.office.createJob(this.jobInput(server));
    const bytes = await makeJpeg();
    const photo = {
      id: randomUUID(),
      takenAt: '2027-01-04T09:00:00.000-06:00',
      lat: null,
      lon: null,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
    const form = aDraft(job, { id: randomUUID(), photos: [photo], ...change });
    const sendPhoto = (sender = server) =>
      sender.uploadPhoto(
        { ...photo, attemptId: form.id, jobId: job.id },
        new Blob([bytes], { type: 'image/jpeg' })
      );
    return { server, job, photo, body: bodyOf(form), sendPhoto };
  }
}

export function fakeCompany(backend) {
  const company = new Company(backend, () => {
    backend.isUnreachable = true;
  });
  company.office = fakeCoordinator(backend.data);
  company.client = CLIENT;
  return company;
}

export async function realCompany() {
  const { apiUrl, coordinator, close } = await startTestBackend();
  const company = new Company(createHttpTransport(apiUrl), close);
  company.office = await company.signIn(coordinator);
  company.client = await company.office.addClient({ name: CLIENT.name });
  return company;
}

/** The contract tests run on each of these. */
export const COMPANIES = {
  fake: () => fakeCompany(fakeOffice(systemClock)),
  real: realCompany,
};
