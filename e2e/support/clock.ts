/**
 * Runs in the page. Playwright's clock replaces Date with a function that cannot be
 * subclassed, which would break the app's UTC dates. This keeps the browser's own
 * Date, and takes only the present time from the replacement.
 */
export function keepDateSubclassable() {
  const BrowserDate = Date;
  let current = BrowserDate;
  const onClock = (now: () => number) =>
    new Proxy(BrowserDate, {
      construct: (target, args, subclass) =>
        Reflect.construct(target, args.length ? args : [now()], subclass),
      get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
    });
  Object.defineProperty(globalThis, 'Date', {
    configurable: true,
    get: () => current,
    set: (replacement) => (current = onClock(() => replacement.now())),
  });
}
