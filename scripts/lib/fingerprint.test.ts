import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';

import { fingerprint } from './fingerprint.mjs';

function fingerprintOf(files) {
  const root = mkdtempSync(path.join(tmpdir(), 'psf-fingerprint-'));
  for (const [name, text] of Object.entries(files)) {
    const file = path.join(root, 'app', name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
  const result = fingerprint(root, ['app']);
  rmSync(root, { recursive: true });
  return result;
}

test('an edit, a rename or a new file makes a build stale', () => {
  const trees = [
    { 'lib/a.ts': '1' },
    { 'lib/a.ts': '2' },
    { 'lib/b.ts': '1' },
    { 'lib/a.ts': '1', 'icon.png': '' },
  ];
  expect(new Set(trees.map(fingerprintOf)).size).toBe(trees.length);
});

test('tests, caches, dates and the location of the checkout do not', () => {
  expect(
    fingerprintOf({
      'a.ts': '1',
      'a.test.tsx': 'x',
      'testing/b.ts': 'x',
      '.expo/c': 'x',
      'node_modules/d.js': 'x',
    })
  ).toBe(fingerprintOf({ 'a.ts': '1' }));
});
