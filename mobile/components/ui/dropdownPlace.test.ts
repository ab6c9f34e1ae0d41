import { expect, it } from 'vitest';

import { placeBeside } from './dropdownPlace';

const WINDOW = { width: 1024, height: 700 };
const at = (left, top, width) => ({ left, top, bottom: top + 32, width });

it('opens under its control', () => {
  expect(placeBeside(at(300, 100, 120), WINDOW)).toEqual({
    left: 300,
    top: 136,
    width: 280,
    maxHeight: 400,
  });
});

it('stays inside the window at its lower right corner', () => {
  expect(placeBeside(at(900, 650, 100), WINDOW)).toEqual({
    left: 732,
    bottom: 54,
    width: 280,
    maxHeight: 400,
  });
});

it('is no taller than the room that it has', () => {
  const short = { width: 1024, height: 300 };
  expect(placeBeside(at(300, 60, 672), short)).toMatchObject({
    top: 96,
    maxHeight: 192,
  });
});
