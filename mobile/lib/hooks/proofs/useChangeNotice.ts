import { useState } from 'react';

/**
 * Notices when one text that could be signed takes another's place on screen.
 * `contentHash` is undefined while there is nothing that could be signed.
 */
export function useChangeNotice(contentHash: string | undefined) {
  const [seenHash, setSeenHash] = useState(contentHash);
  if ((seenHash === undefined) !== (contentHash === undefined)) {
    setSeenHash(contentHash);
  }
  return {
    hasChanged: seenHash !== contentHash,
    acknowledge: () => setSeenHash(contentHash),
  };
}
