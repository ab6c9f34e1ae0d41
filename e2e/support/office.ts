import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { Client, Job, JobInput, Rule, RuleInput, User } from '@psf/core';

import type { Backend } from './backend';
import { HARRIS_ADDRESS } from './places';

export type Account = User & { password: string };

const EMAIL = 'dana@example.com';
const PASSWORD = 'correct horse battery';

/** A coordinator at the API, to arrange a test and see what arrived. */
export class Office {
  coordinator!: Account;
  private token = '';
  private serverCount = 0;
  private jobCount = 0;
  private defaultClient?: Promise<Client>;

  constructor(private readonly backend: Backend) {}

  /** Makes the database, with its first coordinator. */
  async create() {
    const profile = ['--email', EMAIL, '--name', 'Dana Whitfield'];
    await this.backend.command(
      ['user', 'add', ...profile, '--role', 'coordinator', '--password-stdin'],
      PASSWORD
    );
  }

  /** Starts the backend on a database that `create` made, and signs in. */
  async start() {
    await this.backend.start();
    await this.signIn();
  }

  async open() {
    await this.create();
    await this.start();
  }

  /** Resolves to the function that restores this backup, with `psf` itself. */
  async backUp() {
    const { backend } = this;
    const folder = join(backend.dataDir, 'backups', randomUUID());
    await backend.command(['backup', folder]);
    return async () => {
      await backend.stop();
      await backend.command(['restore', folder, '--replace']);
      await this.start();
    };
  }

  /** Kim Lee, a second coordinator, at the API. */
  async addColleague() {
    const email = 'kim.lee@example.com';
    const account = { email, name: 'Kim Lee', role: 'coordinator' };
    await this.post('/users', { ...account, password: PASSWORD });
    const colleague = new Office(this.backend);
    await colleague.signIn(email);
    return colleague;
  }

  private async signIn(email = EMAIL) {
    const session = await this.post('/auth/login', {
      email,
      password: PASSWORD,
    });
    this.token = session.token;
    this.coordinator = { ...session.user, password: PASSWORD };
  }

  /** `path` is from the origin. Rejects on any status but 2xx. */
  private async send(method: string, path: string, body?: object) {
    const response = await fetch(this.backend.url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    if (response.ok) return response;
    throw new Error(
      `${method} ${path}: ${response.status} ${await response.text()}`
    );
  }

  /** `path` is from `/api`, as in `call('PUT', '/jobs/…', job)`. */
  async call(method: string, path: string, body?: object) {
    const text = await (await this.send(method, `/api${path}`, body)).text();
    return text ? JSON.parse(text) : null;
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: object) => this.call('POST', path, body);

  async addServer(user: Partial<Account> = {}): Promise<Account> {
    this.serverCount += 1;
    const input = {
      email: `server${this.serverCount}@example.com`,
      name: this.serverCount === 1 ? 'Sam Ortega' : `Lee ${this.serverCount}`,
      role: 'server',
      password: PASSWORD,
      ...user,
    };
    return { ...(await this.post('/users', input)), password: input.password };
  }

  addClient = (name: string): Promise<Client> =>
    this.post('/clients', { name });

  /** A job at `HARRIS_ADDRESS`, with a manual pin. */
  async addJob(assignee: User, job: Partial<JobInput> = {}): Promise<Job> {
    this.jobCount += 1;
    const caseNumber = `CV-${1000 + this.jobCount}`;
    const clientId =
      job.clientId ??
      (await (this.defaultClient ??= this.addClient('Bayou Legal'))).id;
    return this.post('/jobs', {
      ...HARRIS_ADDRESS,
      caseNumber,
      recipientName: 'Jordan Avery',
      documents: ['Citation', 'Original Petition'],
      dueDate: '2099-06-01',
      assignedUserId: assignee.id,
      ...job,
      clientId,
    });
  }

  /** A Harris County rule that asks for nothing but what is given. */
  addRule = (rule: Partial<RuleInput> = {}): Promise<Rule> =>
    this.post('/rules', {
      state: 'TX',
      county: 'Harris',
      clientId: null,
      appliesTo: 'any',
      requiredFields: [],
      minPhotos: 0,
      maxAccuracyM: 100,
      maxDistanceM: null,
      ...rule,
    });

  attemptsOf = async (job: Job) =>
    (await this.get(`/jobs/${job.id}/attempts`)).items;

  photosOf = async (job: Job) =>
    (await this.get(`/jobs/${job.id}/photos`)).items;

  /** The bytes behind a photo's `fullUrl` or `thumbnailUrl`. */
  download = async (url: string) =>
    Buffer.from(await (await this.send('GET', url)).arrayBuffer());
}
