import { startTestBackend } from '../../testing';
import { setUpOffice } from '../../testing/office';

export async function startOffice() {
  const backend = await startTestBackend();
  const opened = await setUpOffice(backend.url);
  /** The ids on every page of a search. */
  async function found(filter) {
    const ids = [];
    let cursor;
    do {
      const query = new URLSearchParams({
        ...filter,
        ...(cursor && { cursor }),
      });
      const { body } = await opened.office.get(`/jobs?${query}`);
      ids.push(...idsOf(body.items));
      cursor = body.nextCursor;
    } while (cursor);
    return ids;
  }
  return { ...opened, backend, found };
}

export const idsOf = (jobs) => jobs.map(({ id }) => id);
