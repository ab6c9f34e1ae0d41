import { type ObjectSchema, reach } from 'yup';

import {
  type ProofDetail,
  type SignedProof,
  type SigningPlace,
  signingInputSchema,
} from '@psf/core';

import { isUnconfirmed } from '@/lib/api/apiError';
import type { Api } from '@/lib/api/createApi';
import { resolverFor } from '@/lib/office/forms';
import { fieldErrorsOf, hasErrorCode } from '@/lib/office/saveErrors';

const PLACE = 'place.';

export const placeResolver = resolverFor<SigningPlace>(
  reach(signingInputSchema, 'place') as ObjectSchema<SigningPlace>,
  (place) => place
);

export const placeErrorsOf = (error: unknown) =>
  fieldErrorsOf(error)
    .filter(([path]) => path.startsWith(PLACE))
    .map(([path, message]) => [path.slice(PLACE.length), message] as const);

/** The proof that was read has since changed, or has nothing left to sign. */
export const hasProofChanged = (error: unknown) =>
  hasErrorCode('stale', error) || hasErrorCode('notFound', error);

/** Sends a signing and, if its reply is lost, asks whether it was stored. */
export async function signAndConfirm(
  api: Pick<Api, 'readSignedProof'>,
  id: string,
  send: () => Promise<SignedProof>
): Promise<SignedProof> {
  try {
    return await send();
  } catch (error) {
    if (!isUnconfirmed(error)) throw error;
    // "Not found" settles nothing: the backend may still be making the PDF.
    return api.readSignedProof(id).catch(() => Promise.reject(error));
  }
}

/** The proof as it stands after a signing, until it is read again. */
export const withSigning = (
  proof: ProofDetail,
  signed: SignedProof
): ProofDetail => ({
  ...proof,
  state: 'signed',
  title: signed.title,
  contentHash: signed.contentHash,
  pdfUrl: signed.pdfUrl,
  isAwaited: false,
  changes: [],
  missing: [],
  notices: proof.notices.filter(({ code }) => code !== 'settingsChanged'),
  versions: [...proof.versions.filter(({ id }) => id !== signed.id), signed],
  draft: null,
});
