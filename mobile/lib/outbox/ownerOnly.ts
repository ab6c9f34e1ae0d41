import type { Device } from '@/lib/device';

/**
 * The device as an outbox sees it. In a browser, whatever the screens or the
 * uploader may try, a tab that only reads can write no record and no file.
 */
export function ownerOnly(device: Device, isReadOnly: () => boolean): Device {
  const { tabs, keyValue, files } = device;
  if (!tabs) return device;
  const guard =
    <Args extends unknown[], Value>(write: (...args: Args) => Promise<Value>) =>
    async (...args: Args) => {
      if (isReadOnly()) throw new Error('Another tab owns the outbox');
      return write(...args);
    };
  const tell = () => tabs.tell('outbox');
  return {
    ...device,
    keyValue: {
      ...keyValue,
      set: guard((key, value) => keyValue.set(key, value).then(tell)),
      remove: guard((key) => keyValue.remove(key).then(tell)),
    },
    files: {
      ...files,
      importPhoto: guard(files.importPhoto),
      copy: guard(files.copy),
      writeText: guard(files.writeText),
      remove: guard(files.remove),
    },
  };
}
