import { getRuntime } from '@/lib/runtime';
import { manualClock, memoryDevice, memoryFiles } from '@/testing/memoryDevice';
import { settle } from '@/testing/testPhone';

const ONE_WAY_MS = 50;
const WRITES = ['set', 'remove', 'importPhoto', 'copy', 'writeText'];
const never = () => new Promise(() => {});

function whenRunning(process, run) {
  if (process.isKilled) return;
  if (!process.isSuspended) return run();
  process.delayed.push(() => whenRunning(process, run));
}

const problem = (status, code) => ({
  status,
  body: { code, message: code },
  etag: null,
});
const CANNED_REPLIES = {
  html200: { status: 200, body: '<html>Hotel Wi-Fi</html>', etag: null },
  401: problem(401, 'sessionEnded'),
  403: problem(403, 'forbidden'),
  429: problem(429, 'slowDown'),
  503: problem(503, 'unavailable'),
};

export const UPLOADS = [
  '/photos',
  '/attempts',
  '/attempts/resent',
  '/unmatched-attempts',
];

export const attemptIdIn = (body) =>
  body?.attemptId ?? (body?.attempt ?? body)?.id;

export const NETWORK_FAULTS = [
  ...Object.keys(CANNED_REPLIES),
  ...['lostRequest', 'lateRequest', 'doubled'],
  ...['lostReply', 'lateReply', '503AfterCommit'],
];

/** A phone that can be killed or suspended between any two steps, on a bad network. */
export class World {
  clock = manualClock(() => this.settle());
  runtime;
  auth;
  /** The fate of each coming request. `path` narrows it to one kind. */
  networkFaults = [];
  isBackendDown = false;
  /** Counts down before and after each storage, file and network step. */
  stepsToKill = Infinity;
  failingWrites = { skip: 0, count: 0 };
  process = { isKilled: true };
  inFlight = new Set();

  constructor(office, observer) {
    this.office = office;
    this.observer = observer;
    this.disk = memoryDevice(this.clock, null);
    this.disk.files = memoryFiles(new Map(), office.hashOf);
  }

  async settle() {
    await settle();
    while (this.inFlight.size > 0) {
      await Promise.all(this.inFlight);
      await settle();
    }
  }

  stopFaults() {
    this.networkFaults = [];
    this.isBackendDown = false;
    this.stepsToKill = Infinity;
    this.failingWrites.count = 0;
    this.disk.connectivity.setOffline(false);
  }

  /** Whatever the last process was doing never goes on. */
  async launch() {
    const { disk, clock } = this;
    const process = { isKilled: false, isSuspended: false, delayed: [] };
    this.process.isKilled = true;
    this.process = process;
    const whileAlive = (callback) => (value) =>
      whenRunning(process, () => callback(value));
    this.runtime = getRuntime({
      ...disk,
      keyValue: this.killable(disk.keyValue, process),
      secrets: this.killable(disk.secrets, process),
      files: this.killable(disk.files, process),
      transport: this.killable({ send: (it) => this.send(it) }, process),
      clock: { ...clock, after: (ms, it) => clock.after(ms, whileAlive(it)) },
      connectivity: {
        ...disk.connectivity,
        onChange: (it) => disk.connectivity.onChange(whileAlive(it)),
      },
      appActivity: {
        ...disk.appActivity,
        onChange: (it) => disk.appActivity.onChange(whileAlive(it)),
      },
    });
    this.auth = this.runtime.auth;
    this.observer.launched(this.auth, process);
    await this.settle();
  }

  /** Lets a suspended process go on, with all that fell due meanwhile. */
  wake() {
    this.process.isSuspended = false;
    for (const run of this.process.delayed.splice(0)) run();
  }

  killable(service, process) {
    const isKilledNow = () => {
      if (process.isKilled) return true;
      this.stepsToKill -= 1;
      process.isKilled = this.stepsToKill === 0;
      return process.isKilled;
    };
    const step =
      (name) =>
      async (...args) => {
        if (isKilledNow()) return never();
        if (WRITES.includes(name) && this.isDiskFull()) {
          throw new Error('Disk full');
        }
        if (name === 'remove') this.observer.removing(args[0]);
        const [result] = await Promise.allSettled([service[name](...args)]);
        if (process.isSuspended) {
          await new Promise((resolve) => whenRunning(process, resolve));
          if (name === 'send') throw new Error('Connection lost');
        }
        if (isKilledNow()) return never();
        if (result.status === 'rejected') throw result.reason;
        return result.value;
      };
    return Object.fromEntries(Object.keys(service).map((it) => [it, step(it)]));
  }

  isDiskFull() {
    const writes = this.failingWrites;
    if (writes.count === 0) return false;
    const isFull = writes.skip === 0;
    writes[isFull ? 'count' : 'skip'] -= 1;
    return isFull;
  }

  wait(ms) {
    return new Promise((resolve) => this.clock.after(ms, resolve));
  }

  async send(request) {
    this.observer.sending(request);
    if (this.disk.connectivity.isOffline()) throw new Error('No network');
    await this.wait(ONE_WAY_MS);
    if (this.isBackendDown) throw new Error('Connection refused');
    const [next] = this.networkFaults;
    const isHit = next && (next.path ?? request.path) === request.path;
    const fault = isHit ? this.networkFaults.shift().kind : null;
    if (fault in CANNED_REPLIES) return CANNED_REPLIES[fault];

    if (fault === 'lateRequest' || fault === 'doubled') {
      const delay = fault === 'doubled' ? 70 : request.timeoutMs + 70_000;
      void this.wait(delay).then(() => this.deliver(request));
    }
    const arrives = fault !== 'lostRequest' && fault !== 'lateRequest';
    const reply = arrives && (await this.deliver(request));
    if (!arrives || fault === 'lostReply') {
      await this.wait(request.timeoutMs);
      throw new Error('Timed out');
    }
    await this.wait(
      fault === 'lateReply' ? request.timeoutMs - 99 : ONE_WAY_MS
    );
    if (this.disk.connectivity.isOffline()) throw new Error('No network');
    return fault === '503AfterCommit' ? CANNED_REPLIES[503] : reply;
  }

  /** Simulated time stands still while a real backend works. */
  async deliver(request) {
    const sending = this.office.transport.send(request);
    this.inFlight.add(sending);
    const reply = await sending;
    this.inFlight.delete(sending);
    this.observer.answered(request, reply);
    return reply;
  }
}
