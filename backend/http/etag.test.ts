import fastify from 'fastify';
import { expect, it } from 'vitest';

import { setUpJsonApi } from './jsonApi';

it.each(['identity', 'gzip'])(
  'answers 304 until the same data is given another shape (%s)',
  async (encoding) => {
    const rows = Array.from({ length: 1000 }, (_, id) => ({ id }));
    let addedFields = {};
    const app = fastify();
    await setUpJsonApi(app);
    app.get('/', async () => rows.map((row) => ({ ...row, ...addedFields })));
    const get = (etag = '') =>
      app.inject({
        url: '/',
        headers: { 'if-none-match': etag, 'accept-encoding': encoding },
      });

    const { etag } = (await get()).headers;
    const unchanged = await get(etag);
    expect(unchanged).toMatchObject({ statusCode: 304, headers: { etag } });
    expect(unchanged.body).toBe('');

    addedFields = { isRush: false };
    const changed = await get(etag);
    expect(changed.statusCode).toBe(200);
    expect(changed.headers.etag).not.toBe(etag);
  }
);
