import type { FastifyInstance } from 'fastify';

import { asDownload } from '../http/replies';
import { readIdParam } from '../http/validation';
import { asTransfer, replyEnded } from '../photos/transfers';
import type { Stores } from '../stores';
import { openEvidence } from './service';

export async function evidenceRoutes(app: FastifyInstance, stores: Stores) {
  app.get('/jobs/:id/evidence', (request, reply) =>
    asTransfer(reply, async () => {
      const zip = await openEvidence(
        stores,
        request.caller,
        readIdParam(request),
        () => request.socket.destroyed
      );
      if (!zip) return;
      for (const err of zip.damages) {
        request.log.error({ err }, 'evidence is incomplete');
      }
      asDownload(reply, 'application/zip', zip.fileName)
        .header('content-length', zip.size)
        .send(zip.stream);
      await replyEnded(reply);
      zip.stream.destroy();
    })
  );
}
