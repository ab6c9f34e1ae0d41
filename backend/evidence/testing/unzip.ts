import { unzipSync } from 'fflate';
import { expect } from 'vitest';

import { sha256Of } from '../../sha256';

/** A job's evidence, opened by fflate, which shares no code with what wrote it. */
export async function downloadEvidence(office, { id }) {
  const { status, headers, body } = await office.get(`/jobs/${id}/evidence`);
  expect(status, body.message).toBe(200);
  const methods = new Set<number>();
  const files = unzipSync(body, {
    filter: ({ compression }) => Boolean(methods.add(compression)),
  });
  const bytesOf = (path: string) => Buffer.from(files[path]);
  const textOf = (path: string) => bytesOf(path).toString();
  // The only form of line that every `sha256sum -c` and `shasum -c` reads.
  const sums = textOf('SHA256SUMS')
    .split(/(?<=\n)/)
    .map((line) => /^([\da-f]{64}) {2}([\w./-]+)\n$/.exec(line)!.slice(1));
  return {
    ...{ headers, methods, bytesOf, textOf },
    size: body.length,
    paths: Object.keys(files),
    listed: sums.map(([, path]) => path),
    failed: sums
      .filter(([sum, path]) => !files[path] || sha256Of(bytesOf(path)) !== sum)
      .map(([, path]) => path),
    recordOf: (name: string) => JSON.parse(textOf(`records/${name}.json`)),
  };
}
