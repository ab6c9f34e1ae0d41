import { createAddressFileApi } from './addressFileApi';
import { createDeskApi } from './deskApi';
import { createFieldApi } from './fieldApi';
import { createImportApi } from './importApi';
import { createOfficeApi } from './officeApi';
import { type Caller, createRequests } from './requests';
import type { Transport } from './transport';
import type { Api } from './types';

export function createApi(transport: Transport, caller: Caller): Api {
  const requests = createRequests(transport, caller);
  return {
    ...createFieldApi(requests, caller),
    ...createOfficeApi(requests),
    ...createAddressFileApi(requests),
    ...createDeskApi(requests),
    ...createImportApi(requests),
  };
}
