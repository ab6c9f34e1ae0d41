import { type ClientInput, clientInputSchema } from '@psf/core';

import { resolverFor } from './forms';

type ClientValues = Pick<ClientInput, 'name'>;

export const toClientInput = ({ name }: ClientValues): ClientInput => ({
  name: name.trim(),
});

export const clientResolver = resolverFor(clientInputSchema, toClientInput);
