import type { FastifyInstance, FastifyReply } from 'fastify';
import { object, string } from 'yup';

import {
  paperSigningInputSchema,
  photoLossSchema,
  proofKeySchema,
  sha256Hex,
  signingInputSchema,
  wordingChangeSchema,
} from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { asDownload, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Spool } from '../media/spool';
import { replyEnded, withSpool } from '../photos/transfers';
import type { Stores } from '../stores';
import { recordPhotoLoss } from './lostPhotos';
import { PAGE_PICTURE_TYPE } from './pdf';
import {
  listProofs,
  pictureOfDraftPage,
  pictureOfSignedPage,
  printUnsigned,
  readProof,
  readSignedPdf,
  readSignedProof,
} from './service';
import { recordPaperProof, signProof } from './signing';
import { WORDING_CODES, changeWording, listWordings } from './wordings';

const ONE_PROOF = '/jobs/:jobId/proofs/:userId/:kind';

const pageSchema = object({
  page: string()
    .matches(/^[1-9]\d{0,3}$/, 'Must be a page number')
    .required(),
});
const pageQuerySchema = object({ contentHash: sha256Hex() });
const wordingParamsSchema = object({
  jurisdiction: string().oneOf(WORDING_CODES).required(),
});

const readKey = (params: unknown) => readInput(proofKeySchema, params);
const readPage = (params: unknown) =>
  Number(readInput(pageSchema, params).page);

/** From a spool, so that a slow reader holds no PDF in memory. */
const sendPdf = (
  { media }: Stores,
  reply: FastifyReply,
  fill: (file: Spool) => Promise<string>
) =>
  withSpool(media, reply, async (file) => {
    const fileName = await fill(file);
    asDownload(reply, 'application/pdf', fileName)
      .header('content-length', file.size)
      .send(file.toStream());
    await replyEnded(reply);
  });

export async function proofRoutes(app: FastifyInstance, stores: Stores) {
  const { db } = stores;

  app.get('/jobs/:id/proofs', SIGNED_IN, async (request) =>
    singlePage(await listProofs(stores, request.caller, readIdParam(request)))
  );

  app.post('/jobs/:id/proofs', SIGNED_IN, async (request, reply) => {
    const input = readInput(signingInputSchema, request.body);
    return sendCreated(
      reply,
      await signProof(stores, request.caller, readIdParam(request), input)
    );
  });

  app.post('/jobs/:id/proofs/on-paper', SIGNED_IN, async (request, reply) => {
    const input = readInput(paperSigningInputSchema, request.body);
    return sendCreated(
      reply,
      await recordPaperProof(
        stores,
        request.caller,
        readIdParam(request),
        input
      )
    );
  });

  app.post('/jobs/:id/lost-photos', async (request, reply) => {
    const input = readInput(photoLossSchema, request.body);
    return sendCreated(
      reply,
      await recordPhotoLoss(stores, request.caller, readIdParam(request), input)
    );
  });

  app.get(ONE_PROOF, SIGNED_IN, async ({ caller, params }) =>
    readProof(stores, caller, readKey(params))
  );

  for (const copy of ['draft', 'unsigned'] as const) {
    app.get(
      `${ONE_PROOF}/${copy}`,
      SIGNED_IN,
      async ({ caller, params }, reply) =>
        sendPdf(stores, reply, (file) =>
          printUnsigned(stores, caller, readKey(params), copy, file)
        )
    );
  }

  app.get(
    `${ONE_PROOF}/pages/:page`,
    SIGNED_IN,
    async ({ caller, params, query }, reply) => {
      const picture = await pictureOfDraftPage(
        stores,
        caller,
        readKey(params),
        {
          page: readPage(params),
          ...readInput(pageQuerySchema, query),
        }
      );
      return reply.type(PAGE_PICTURE_TYPE).send(picture);
    }
  );

  app.get('/proofs/:id', SIGNED_IN, async (request) =>
    readSignedProof(db, request.caller, readIdParam(request))
  );

  app.get('/proofs/:id/pdf', SIGNED_IN, async (request, reply) =>
    sendPdf(stores, reply, (file) =>
      readSignedPdf(stores, request.caller, readIdParam(request), file)
    )
  );

  app.get('/proofs/:id/pages/:page', SIGNED_IN, async (request, reply) => {
    const picture = await pictureOfSignedPage(
      stores,
      request.caller,
      readIdParam(request),
      readPage(request.params)
    );
    return reply.type(PAGE_PICTURE_TYPE).send(picture);
  });

  app.get('/wordings', async () => singlePage(await listWordings(db)));

  app.put('/wordings/:jurisdiction', async ({ params, body, caller }) =>
    changeWording(
      db,
      readInput(wordingParamsSchema, params).jurisdiction,
      readInput(wordingChangeSchema, body),
      caller
    )
  );
}
