import { expect, it } from 'vitest';

import { writeCsv } from './csv';

it.each([';', '\t', '\n', '\r\n'])(
  'lets no formula start after %j inside a cell',
  async (mark) => {
    async function* batches() {
      yield [[`A${mark}=1+1`]];
    }
    expect(String(await writeCsv([], batches()))).toContain(`"A${mark}'=1+1"`);
  }
);
