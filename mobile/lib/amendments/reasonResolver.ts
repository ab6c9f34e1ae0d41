import { type AmendmentKind, amendmentInputSchema } from '@psf/core';

import { resolverFor } from '@/lib/office/forms';

const reasonSchema = amendmentInputSchema.pick(['kind', 'reason']);

/** Checks a form's `reason` as the backend will. */
export const reasonResolver = <Values extends { reason: string }>(
  kind: AmendmentKind
) => resolverFor<Values>(reasonSchema, ({ reason }) => ({ kind, reason }));
