import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { fillStandingAttempts } from './attempts/fillStanding';
import { fillReviewMarks } from './attempts/review';
import { finishClientRenames } from './clients/renaming';
import type { Config } from './config';
import { explainDatabaseFault } from './db/faults';
import { listen } from './http/listening';
import { fillTimeZones } from './jobs/fillTimeZones';
import { fillListTable } from './jobs/list/table';
import { fillSearchTable } from './jobs/searchTable';
import { explainMediaFault, isOutage } from './media/faults';
import { type Stores, openStores } from './stores';
import { deleteUnusedPhotosDaily } from './unusedPhotos/schedule';
import { finishRenames } from './users/serverOrder';

export interface RunningBackend extends Stores {
  /** The origin, such as `http://127.0.0.1:4000`. */
  url: string;
  /** Lets running requests finish, for a while, and closes the database. */
  close(): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;
/** Inside the ten seconds that most supervisors allow before they kill. */
const CLOSING_GRACE_MS = 8000;

/** Fills in what migrations cannot, since they use no application code. */
async function finishUpgrade(config: Config, { db }: Stores) {
  try {
    await fillSearchTable(db);
    await fillTimeZones(db);
    await fillStandingAttempts(db);
    await fillListTable(db);
    await fillReviewMarks(db);
    await finishRenames(db);
    await finishClientRenames(db);
  } catch (error) {
    throw explainDatabaseFault(config, error);
  }
}

export async function startBackend(config: Config): Promise<RunningBackend> {
  const { host, tls, trustProxy } = config;
  if (!LOOPBACK.test(host) && !tls && !trustProxy) {
    throw new Error(
      `On HOST=${host}, passwords would cross the network unencrypted. ` +
        'Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy.'
    );
  }
  const stores = await openStores(config);
  try {
    const app = buildApp(config, stores);
    await finishUpgrade(config, stores);
    await stores.media.checkWrite(1).catch((error) => {
      const explained = explainMediaFault(config, error);
      // During an outage, jobs and attempts without photos must still go.
      if (!isOutage(error)) throw explained;
      app.log.error(explained.message);
    });
    await listen(app, config);
    const stopDeleting = deleteUnusedPhotosDaily(stores, app.log);
    const bound = (app.server.address() as AddressInfo).port;
    const name = host.includes(':') ? `[${host}]` : host;
    return {
      ...stores,
      url: `${tls ? 'https' : 'http'}://${name}:${bound}`,
      async close() {
        stopDeleting();
        const { server } = app;
        // A kept-alive connection turns idle when its last request ends.
        const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
        const deadline = setTimeout(
          () => server.closeAllConnections(),
          CLOSING_GRACE_MS
        );
        await app.close();
        clearInterval(idleTimer);
        clearTimeout(deadline);
        await stores.db.destroy();
      },
    };
  } catch (error) {
    await stores.db.destroy();
    throw error;
  }
}
