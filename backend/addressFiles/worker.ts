// Reads an uploaded file, or only deletes the sources that are out of use. It is
// a process of its own, which the build bundles by itself: parsing takes minutes
// of unbroken work, and a process can be ended at any moment.
import { once } from 'node:events';

import { type Db, openDatabase } from '../db';
import { BadFileError } from '../geocoding/import/addressFile';
import {
  type FileToImport,
  deleteRetiredSources,
  importFiles,
} from '../geocoding/import/service';
import { updateReading } from './queries';
import type { WorkerTask } from './workers';

const HEARTBEAT_MS = 1000;

const asSentence = (text: string) =>
  text.replace(/^./, (letter) => letter.toUpperCase()).replaceAll('\0', '');

async function readUpload(db: Db, id: string, file: FileToImport) {
  let soFar = { fraction: 0, count: 0 };
  // A beat that fails is made up for by the next.
  const beat = () => void updateReading(db, id, soFar).catch(() => undefined);
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  try {
    await importFiles(db, [file], {
      onProgress: (_label, progress) => (soFar = progress),
      async onImported(trx, [imported]) {
        const result = JSON.stringify(imported);
        await updateReading(trx, id, { ...soFar, status: 'done', result });
      },
    });
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof BadFileError)) throw error;
    const failure = asSentence(cause.message);
    await updateReading(db, id, { status: 'failed', failure });
  } finally {
    clearInterval(heartbeat);
  }
}

// The backend has died, and will tell of the interruption when it is back.
process.on('disconnect', () => process.exit());

const [{ location, upload }] = (await once(process, 'message')) as [WorkerTask];
const db = await openDatabase(location);
await (upload
  ? readUpload(db, upload.id, upload.file)
  : deleteRetiredSources(db));
await db.destroy();
process.exit();
