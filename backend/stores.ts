import { type Config, photoFolderIn, sqliteFileIn } from './config';
import { type Db, openDatabase } from './db';
import { type WatchedStore, holdsPhotos, openMediaStore } from './media';

/** Everything that the backend keeps. */
export interface Stores {
  db: Db;
  media: WatchedStore;
}

/** Photos without a database mean that it was lost, or that a setting is wrong. */
export async function requireNoPhotos(config: Config) {
  if (!(await holdsPhotos(config))) return;
  const { dataDir, databaseUrl, s3 } = config;
  const photos = s3 ? `The bucket ${s3.bucket}` : photoFolderIn(dataDir);
  const database = databaseUrl
    ? 'the database that DATABASE_URL names is empty'
    : `the database ${sqliteFileIn(dataDir)} is missing or empty`;
  const restore =
    databaseUrl || s3
      ? `restore the database ${databaseUrl ? 'with pg_restore' : 'from its copy'} and run "psf after-restore"`
      : 'restore the latest backup with "psf restore FOLDER", which keeps these photos';
  throw new Error(
    `${photos} holds photos, but ${database}. Check DATA_DIR and DATABASE_URL. ` +
      `If the database is lost, ${restore}. ` +
      `To start a new company, use a new ${s3 ? 'bucket' : 'DATA_DIR'}.`
  );
}

export async function openStores(config: Config): Promise<Stores> {
  const media = await openMediaStore(config);
  const db = await openDatabase(config, () => requireNoPhotos(config));
  return { db, media };
}
