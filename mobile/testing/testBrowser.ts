import { Mutex } from 'async-mutex';

import { getRuntime } from '@/lib/runtime';

import { COORDINATOR, PASSWORD, aDraft, aPhoto, bodyOf } from './fixtures';
import { manualClock, memoryDevice } from './memoryDevice';
import { fakeOffice, settle } from './testPhone';

const WRITES = ['set', 'remove', 'importPhoto', 'copy', 'writeText'];

/** What lets a tab's code run. A frozen tab waits, and a closed one waits for ever. */
function tabProcess() {
  const waiting = [];
  const process = {
    isRunning: true,
    /** Counts down before and after each storage and network step. */
    stepsToCrash: Infinity,
    run: (work) => (process.isRunning ? work() : void waiting.push(work)),
    turn: () => new Promise((resolve) => process.run(resolve)),
    wake() {
      process.isRunning = true;
      for (const work of waiting.splice(0)) work();
    },
  };
  return process;
}

/** Tabs that each run the real runtime, on one storage and one fake backend. */
export function startBrowser(office = {}) {
  const clock = manualClock(settle);
  const backend = fakeOffice(clock, office);
  const disk = memoryDevice(clock, backend);
  const locks = { session: new Mutex(), token: new Mutex() };
  /** The first is the owner, and the rest wait in line. */
  const tabs = [];
  /** Each write to the storage, as `{ name, isByOwner }`. */
  const writes = [];

  async function open({ stepsToCrash = Infinity } = {}) {
    const process = Object.assign(tabProcess(), { stepsToCrash });
    const listeners = { news: [], takeOver: [], focus: [] };
    const heldLocks = new Set();
    const { appActivity, crashLog } = memoryDevice(clock, backend);
    const isOwner = () => tabs[0] === tab;
    const whileRunning = (listener) => (value) =>
      process.run(() => listener(value));

    function step() {
      process.stepsToCrash -= 1;
      if (process.stepsToCrash === 0) crash();
      return process.turn();
    }
    const stepwise = (service) =>
      Object.fromEntries(
        Object.keys(service).map((call) => [
          call,
          async (...args) => {
            await step();
            if (!process.isRunning) await process.turn();
            if (WRITES.includes(call)) {
              const name = args[['copy', 'importPhoto'].includes(call) ? 1 : 0];
              writes.push({ name, isByOwner: isOwner() });
            }
            return service[call](...args).finally(step);
          },
        ])
      );
    function crash() {
      if (!tabs.includes(tab)) return;
      const wasOwner = isOwner();
      process.isRunning = false;
      tabs.splice(tabs.indexOf(tab), 1);
      for (const release of heldLocks) release();
      if (wasOwner) tabs[0]?.emit('takeOver');
    }

    const tab = {
      process,
      appActivity,
      crashLog,
      /** News is lost while this is true. */
      isDeaf: false,
      emit: (event, value) => listeners[event].forEach((it) => it(value)),
      get auth() {
        return tab.runtime.auth;
      },
      get state() {
        return tab.auth.state.get();
      },
      get session() {
        return tab.auth.session.get();
      },
      get outbox() {
        return tab.session.userStore.outbox;
      },
      get ownsOutbox() {
        return tab.auth.ownership.isOwner.get();
      },
      get mustWait() {
        return tab.auth.ownership.mustWait.get();
      },
      signIn: ({ email } = COORDINATOR, password = PASSWORD) =>
        tab.auth.signIn({ email, password }).then(settle),
      continueSession: () => tab.auth.continueSession().then(settle),
      async saveAttempt(job) {
        const form = aDraft(job, { photos: [await aPhoto(tab.outbox)] });
        await tab.outbox.save(form, bodyOf(form));
        return form;
      },
      async show(isActive = true) {
        appActivity.setActive(isActive);
        await settle();
      },
      freeze: () => void (process.isRunning = false),
      async wake() {
        process.wake();
        await settle();
      },
      async close() {
        crash();
        await settle();
      },
    };
    tabs.push(tab);

    tab.runtime = getRuntime({
      ...disk,
      appActivity,
      crashLog,
      keyValue: stepwise(disk.keyValue),
      secrets: stepwise(disk.secrets),
      files: stepwise(disk.files),
      transport: stepwise({ send: (request) => backend.send(request) }),
      clock: { ...clock, after: (ms, it) => clock.after(ms, whileRunning(it)) },
      connectivity: {
        ...disk.connectivity,
        onChange: (it) => disk.connectivity.onChange(whileRunning(it)),
      },
      tabs: {
        isOwner,
        onTakeOver: (it) => listeners.takeOver.push(whileRunning(it)),
        onNews: (it) => listeners.news.push(whileRunning(it)),
        onFocus: (it) => listeners.focus.push(it),
        tell(news) {
          for (const other of tabs) {
            if (other !== tab && !other.isDeaf) other.emit('news', news);
          }
        },
        async exclusively(lock, work) {
          await process.turn();
          const release = await locks[lock].acquire();
          // A browser evicts a frozen tab, and frees a closed one's locks.
          if (!process.isRunning) release();
          heldLocks.add(release);
          await process.turn();
          return work().finally(release);
        },
      },
    });
    await settle();
    return tab;
  }

  return {
    clock,
    backend,
    disk,
    tabs,
    writes,
    open,

    /** The first signs in with the password, and the others continue its session. */
    async openSignedIn(count, user = COORDINATOR) {
      await (await open()).signIn(user);
      while (tabs.length < count) await (await open()).continueSession();
      backend.requests.length = 0;
      return [...tabs];
    },

    storedKeys: (prefix) =>
      [...disk.keyValue.values.keys()].filter((key) => key.startsWith(prefix)),

    async setOffline(isOffline = true) {
      backend.isUnreachable = isOffline;
      disk.connectivity.setOffline(isOffline);
      await settle();
    },

    /** Holds back the next reply on a path, until the returned function is called. */
    holdReply(path) {
      const send = backend.send.bind(backend);
      let release;
      const released = new Promise((resolve) => (release = resolve));
      backend.send = async (request) => {
        if (request.path !== path) return send(request);
        backend.send = send;
        const reply = await send(request);
        await released;
        return reply;
      };
      return async () => {
        release();
        await settle();
      };
    },
  };
}
