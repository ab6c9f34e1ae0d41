import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import { addressFilesSchema } from '@psf/core';

export function fileForm(name: string, content: string | Buffer) {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

export const sendFile = (office, name, content, id = randomUUID()) =>
  office.put(`/address-uploads/${id}`, fileForm(name, content));

/** The list of files, once its upload is as wanted. Checked as the app checks it. */
export const filesWhen = (
  office,
  isWanted = (upload) => upload?.status !== 'reading'
) =>
  vi.waitUntil(
    async () => {
      const { body } = await office.get('/address-files');
      const files = addressFilesSchema.validateSync(body, { strict: true });
      return isWanted(files.upload) && files;
    },
    { timeout: 100_000, interval: 100 }
  );

export async function importFile(office, name, content) {
  await sendFile(office, name, content);
  return filesWhen(office);
}
