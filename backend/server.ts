import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import type { Config } from './config';
import { fillTimeZones } from './jobs/fillTimeZones';
import { fillSearchTable } from './jobs/searchTable';
import { type Stores, openStores } from './stores';
import { deleteUnusedPhotosDaily } from './unusedPhotos/schedule';

export interface RunningBackend extends Stores {
  /** The origin, such as `http://127.0.0.1:4000`. */
  url: string;
  /** Lets running requests finish, for a while, and closes the database. */
  close(): Promise<void>;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;
/** Inside the ten seconds that most supervisors allow before they kill. */
const CLOSING_GRACE_MS = 8000;

export async function startBackend(config: Config): Promise<RunningBackend> {
  const { host, port, tls, trustProxy } = config;
  if (!LOOPBACK.test(host) && !tls && !trustProxy) {
    throw new Error(
      `On HOST=${host}, passwords would cross the network unencrypted. ` +
        'Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy.'
    );
  }
  const stores = await openStores(config);
  try {
    await fillSearchTable(stores.db);
    await fillTimeZones(stores.db);
    const app = buildApp(config, stores);
    await app.listen({ host, port });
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
