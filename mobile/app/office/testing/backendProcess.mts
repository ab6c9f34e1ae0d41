// Answers each message from `realBackend.ts` with a new backend in place of the last.
import { startTestBackend } from '../../../../backend/testing';

let backend;
process.on('message', async () => {
  await backend?.close();
  backend = await startTestBackend();
  process.send({ apiUrl: backend.apiUrl, coordinator: backend.coordinator });
});
process.once('disconnect', () => backend?.close());
