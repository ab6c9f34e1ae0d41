// Keeps photos within a fixed amount of memory at any load. Callers queue only
// for the backend's own work, so nobody waits for another's slow connection.
import { Semaphore } from 'async-mutex';
import type { FastifyReply } from 'fastify';

import { HttpError } from '../http/errors';
import type { MediaStore } from '../media';
import { Spool } from '../media/spool';

/** Even a transfer that has stalled holds two open files and a few buffers. */
export const MAX_TRANSFERS = 200;
const RETRY_AFTER_SECONDS = 5;
const STALLED_AFTER_MS = 2 * 60_000;
const MEGABYTES_BEING_STORED = 24;

let transfers = 0;
const storingMegabytes = new Semaphore(MEGABYTES_BEING_STORED);

function dropWhenStalled({ raw, request }: FastifyReply) {
  raw.setTimeout(STALLED_AFTER_MS, () => {
    const isWaitingForBackend = request.raw.complete && !raw.headersSent;
    if (!isWaitingForBackend) raw.destroy();
  });
}

/** Gives one upload or download a place, or asks the caller to come back. */
export async function asTransfer<Result>(
  reply: FastifyReply,
  transfer: () => Promise<Result>
) {
  if (transfers >= MAX_TRANSFERS) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    throw new HttpError(
      'busy',
      'The backend is busy with other photos. Try again shortly.'
    );
  }
  transfers += 1;
  try {
    dropWhenStalled(reply);
    return await transfer();
  } finally {
    transfers -= 1;
  }
}

/** Lends a spool to one transfer. */
export const withSpool = <Result>(
  media: MediaStore,
  reply: FastifyReply,
  transfer: (spool: Spool) => Promise<Result>
) =>
  asTransfer(reply, async () => {
    const spool = new Spool(media.temporaryFolder);
    try {
      return await transfer(spool);
    } finally {
      await spool.close();
    }
  });

/** Awaiting the reply itself would wait for ever for a reader who has left. */
export const replyEnded = ({ raw, request: { socket } }: FastifyReply) =>
  new Promise<void>((resolve) => {
    function end() {
      socket.off('close', end);
      resolve();
    }
    socket.on('close', end);
    raw.on('finish', end);
    if (socket.destroyed) end();
  });

/** Brings a whole upload into memory once there is room. Small ones go first. */
export function withBytesOf<Result>(
  upload: Spool,
  store: (bytes: Buffer) => Promise<Result>
) {
  const megabytes = Math.ceil(upload.size / 2 ** 20) || 1;
  return storingMegabytes.runExclusive(
    async () => store(await upload.toBuffer()),
    megabytes,
    -megabytes
  );
}
