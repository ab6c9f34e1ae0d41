// A backend that is killed at the step of a signing that DIE_AT names.
import { open } from 'node:fs/promises';

import { readConfig } from '../config';
import { startBackend } from '../server';

const { url, db, media } = await startBackend(readConfig());

function reach(step: string) {
  if (step !== process.env.DIE_AT) return;
  process.kill(process.pid, 'SIGKILL');
  // Nothing may run while the signal is on its way.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

const handle = await open(new URL(import.meta.url));
await handle.close();
const handles = Object.getPrototypeOf(handle);
const { write } = handles;
const { put } = media;
const transaction = db.transaction.bind(db);

media.put = async (key, bytes) => {
  reach('before the PDF is stored');
  handles.write = async function (buffer: Buffer) {
    const result = await write.call(this, buffer);
    reach('while the PDF is written');
    return result;
  };
  await put(key, bytes);
  // A bucket's write is not made here.
  reach('while the PDF is written');
  reach('after the PDF is stored');
  db.transaction = () => ({
    async execute(work) {
      await transaction().execute(async (trx) => {
        await work(trx);
        reach('before the commit');
      });
      reach('after the commit');
    },
  });
};
process.stdout.write(`${url}\n`);
