import { expect, it } from 'vitest';

import { makeJpeg } from '../testing/office';
import { requireWholeJpeg } from './jpeg';

const jpeg = await makeJpeg(16, 16);
const splitsOf = (bytes) =>
  Array.from({ length: bytes.length - 1 }, (_, n) => [
    bytes.subarray(0, n + 1),
    bytes.subarray(n + 1),
  ]);

it('judges a photo alike wherever the network splits it', () => {
  for (const whole of [jpeg, Buffer.concat([jpeg, Buffer.from('trailer')])]) {
    for (const chunks of splitsOf(whole)) {
      expect(() => requireWholeJpeg(chunks)).not.toThrow();
    }
  }
  for (const chunks of splitsOf(jpeg.subarray(0, -1))) {
    expect(() => requireWholeJpeg(chunks)).toThrow('cut short');
  }
});
