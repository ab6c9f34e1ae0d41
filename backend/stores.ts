import type { Config } from './config';
import { type Db, openDatabase } from './db';
import { type MediaStore, openMediaStore } from './media';

/** Everything that the backend keeps. */
export interface Stores {
  db: Db;
  media: MediaStore;
}

export async function openStores(config: Config): Promise<Stores> {
  const media = await openMediaStore(config);
  return { db: await openDatabase(config), media };
}
