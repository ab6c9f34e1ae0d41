import { type Company, companyChangeSchema } from '@psf/core';

import { resolverFor } from './forms';

export type CompanyValues = Omit<Company, 'updatedAt'>;

export const companyValuesOf = (company: Company): CompanyValues => ({
  name: company.name,
  address: company.address,
  phone: company.phone,
  license: company.license,
});

export const companyResolver = resolverFor<CompanyValues>(
  companyChangeSchema,
  (values) => values
);
