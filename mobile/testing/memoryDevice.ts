import { systemClock } from '@/lib/services/clock/systemClock';

let serial = 0;

export function testId() {
  serial += 1;
  return `7e570000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

/** A key-value or secret store over a Map, which a test can look into. */
export function memoryStore(values = new Map<string, string>()) {
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    keys: async () => [...values.keys()],
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** A stand-in for a hash: a photo's content here is the URI it came from. */
export const hashOfUri = (uri: string) =>
  [...uri]
    .reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) >>> 0, 0)
    .toString(16)
    .padStart(64, '0');

export function memoryFiles(
  values = new Map<string, string>(),
  hashOf = hashOfUri
) {
  const { get, set, remove, keys } = memoryStore(values);
  return {
    values,
    async importPhoto(uri, name) {
      values.set(name, uri);
      return hashOf(uri);
    },
    async copy(from, to) {
      if (values.has(from)) values.set(to, values.get(from));
    },
    writeText: set,
    readText: get,
    viewUri: get,
    uploadPart: async (name) =>
      values.has(name)
        ? { uri: values.get(name), name, type: 'image/jpeg' }
        : null,
    remove,
    list: keys,
  };
}

function switchableConnectivity(isOffline = false) {
  const listeners = new Set<() => void>();
  let offline = isOffline;
  return {
    isOffline: () => offline,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOffline(value: boolean) {
      if (value === offline) return;
      offline = value;
      for (const listener of [...listeners]) listener();
    },
  };
}

function switchableActivity() {
  const listeners = new Set<(isActive: boolean) => void>();
  let active = true;
  return {
    isActive: () => active,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive(isActive: boolean) {
      active = isActive;
      for (const listener of [...listeners]) listener(isActive);
    },
  };
}

function recordingCrashLog() {
  const log = {
    userId: null,
    errors: [],
    uploadFailures: [],
    identify: (userId) => void (log.userId = userId),
    reportError: (error) => void log.errors.push(error),
    reportUploadFailure: (report) => void log.uploadFailures.push(report),
  };
  return log;
}

/** Timers that fire only in `advance`, beside a wall clock that can be set. */
export function manualClock(settle = async () => {}) {
  const timers = new Set<{ at: number; callback: () => void }>();
  const clock = {
    elapsed: 0,
    wallOffset: systemClock.now(),
    now: () => clock.wallOffset + clock.elapsed,
    after(ms, callback) {
      const timer = { at: clock.elapsed + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = clock.elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].sort((a, b) => a.at - b.at);
        if (!next || next.at > end) break;
        timers.delete(next);
        clock.elapsed = next.at;
        next.callback();
      }
      clock.elapsed = end;
    },
  };
  return clock;
}

export const memoryDevice = (clock, transport) => ({
  clock,
  transport,
  keyValue: memoryStore(),
  secrets: memoryStore(),
  files: memoryFiles(),
  connectivity: switchableConnectivity(),
  appActivity: switchableActivity(),
  crashLog: recordingCrashLog(),
  randomId: testId,
  hashPassword: async (password, salt) => hashOfUri(salt + password),
});
