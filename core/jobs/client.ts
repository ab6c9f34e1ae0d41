import { type InferType, object } from 'yup';

import { filledText, id, text } from '../common/primitives';

export const clientInputSchema = object({ id: id(), name: filledText() });
export type ClientInput = InferType<typeof clientInputSchema>;

/** With `from`, a client that has been given another name meanwhile is refused. */
export const clientChangeSchema = clientInputSchema.shape({
  from: object({ name: text() }).optional().default(undefined),
});
export type ClientChange = InferType<typeof clientChangeSchema>;

export const clientSchema = clientInputSchema.shape({ id: id().required() });
export type Client = InferType<typeof clientSchema>;
