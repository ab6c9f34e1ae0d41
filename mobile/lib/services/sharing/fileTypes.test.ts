import { expect, it } from 'vitest';

import { MARK_LENGTH, startsAsNamed } from './fileTypes';

it.each([
  ['jobs.csv', '\ufeff"Case number"'],
  ['jobs.xlsx', 'PK\x03\x04'],
  ['proof.pdf', '%PDF-1.7'],
])('tells %s from a Wi-Fi login page', (name, start) => {
  const startOf = (text: string) => Buffer.from(text).subarray(0, MARK_LENGTH);
  expect(startsAsNamed(name, startOf(start))).toBe(true);
  expect(startsAsNamed(name, startOf('<!doctype html>'))).toBe(false);
});
