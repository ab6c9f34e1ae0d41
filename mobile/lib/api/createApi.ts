import { createAddressFileApi } from './addressFileApi';
import { createDeskApi } from './deskApi';
import { createFieldApi } from './fieldApi';
import { createImportApi } from './importApi';
import { createOfficeApi } from './officeApi';
import { type Caller, createRequests } from './requests';
import type { Transport } from './transport';

export type Api = ReturnType<typeof createApi>;

export function createApi(transport: Transport, caller: Caller) {
  const requests = createRequests(transport, caller);
  return {
    ...createFieldApi(requests, caller),
    ...createOfficeApi(requests),
    ...createAddressFileApi(requests),
    ...createDeskApi(requests),
    ...createImportApi(requests),
  };
}
