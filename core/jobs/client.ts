import { type InferType, object } from 'yup';

import { filledText, id } from '../common/primitives';

export const clientInputSchema = object({ id: id(), name: filledText() });
export type ClientInput = InferType<typeof clientInputSchema>;

export const clientSchema = clientInputSchema.shape({ id: id().required() });
export type Client = InferType<typeof clientSchema>;
