import { randomUUID } from 'node:crypto';

import { insertLoadingSource } from '../../geocoding/import/service';
import { attemptOn } from '../../testing/office';
import { fileForm, filesWhen, importFile } from './uploads';

/** The rows of the access table for address files and pins. */
export function addressFileAccessRoutes(db, people, allowed: string[]) {
  const { office, server, addJob } = people;
  async function newUpload() {
    await filesWhen(office);
    return { id: randomUUID(), body: fileForm('empty.csv', '') };
  }
  let ended;
  async function endedUpload() {
    await filesWhen(office);
    return (ended ??= (await importFile(office, 'empty.csv', '')).upload);
  }
  async function newSource() {
    const id = await insertLoadingSource(db);
    await db
      .updateTable('addressSources')
      .set({ status: 'live', name: id })
      .where('id', '=', id)
      .execute();
    return { id };
  }
  async function newVisit() {
    const { id, lat, lon } = await addJob({ lat: null, lon: null });
    const { body } = await server.post('/attempts', attemptOn({ id }));
    return { id, body: { attemptId: body.id, from: { lat, lon } } };
  }
  return [
    ['GET /address-files', allowed],
    ['GET /address-files/counties', allowed],
    ['PUT /address-uploads/:id', allowed, newUpload],
    ['DELETE /address-uploads/:id', allowed, endedUpload],
    ['DELETE /address-files/:id', allowed, newSource],
    ['GET /pins/doubts', allowed],
    ['GET /pins/renewal', allowed],
    ['POST /pins/renewal', allowed, () => ({ body: {} })],
    ['POST /jobs/:id/pin', allowed, newVisit],
  ];
}
