// Runs the real backend for `realBackend.ts`, until that process disconnects.
import { startTestBackend } from '../../../../backend/testing';

const { apiUrl, coordinator, close } = await startTestBackend();
process.once('disconnect', close);
process.send({ apiUrl, coordinator });
