import { MARK_LENGTH, readRefusal, startsAsNamed } from './fileTypes';
import type { Sharing } from './types';

/** Safari reads a link's blob only once its user has allowed the download. */
const LINK_LIFE_MS = 60_000;

function save(blob: Blob, name: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
}

const nameGivenBy = ({ headers }: Response) =>
  /filename="([^"]+)"/.exec(headers.get('content-disposition') ?? '')?.[1];

export const sharing: Sharing = {
  method: 'download',

  async fetchFile({ uri, headers, name }) {
    const reply = await fetch(uri, { headers, cache: 'no-store' });
    if (!reply.ok) return readRefusal(reply);
    const blob = await reply.blob();
    const start = await blob.slice(0, MARK_LENGTH).arrayBuffer();
    if (!startsAsNamed(name, new Uint8Array(start)))
      return { status: reply.status, body: null };
    const download = () => save(blob, nameGivenBy(reply) ?? name);
    // A browser's download is expected to go on when its page is left.
    return { file: { offer: async () => download(), abandon: download } };
  },

  // The app itself stores nothing.
  sweep() {},
};
