import { expect, it } from 'vitest';

import { newHazardText } from './newHazard';

const OWN = [{ content: { body: { hazard: 'Dog  loose' } } }];

it.each([
  ['Steep steps', ''],
  ['', ''],
  ['Steep steps\nDog loose', ''],
  ['Steep steps\nArmed\nDrunk', 'Armed · Drunk'],
  ['🐕'.repeat(90), `${'🐕'.repeat(80)}…`],
])('finds what is news in %j', (after, news) => {
  expect(newHazardText('Steep steps', after, OWN)).toBe(news);
});
