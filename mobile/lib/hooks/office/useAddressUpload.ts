import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import { ADDRESS_FILE_TOO_LARGE, type AddressFiles, LIMITS } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import type { PickedFile } from '@/lib/services/filePicker/types';
import { randomId } from '@/lib/services/ids/randomId';

import { officeKeys } from './officeKeys';

/** A file on its way from this device, or one that did not get there. */
export interface Sending {
  id: string;
  name: string;
  size: number;
  fraction: number;
  error?: unknown;
  cancel(): void;
}

/** Kept in the query cache, so that an upload outlasts its screen. */
export function useAddressUpload() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = officeKeys.addressFileSending;
  const filesKey = officeKeys.addressFiles;
  const { data: sending } = useQuery<Sending | null>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const shown = () => queryClient.getQueryData<Sending | null>(queryKey);
  const show = (state: Sending | null) =>
    queryClient.setQueryData(queryKey, state);

  async function sendOrThrow(
    file: PickedFile,
    started: Sending,
    signal: AbortSignal
  ) {
    const known = queryClient.getQueryData<AddressFiles>(filesKey);
    if (known?.upload?.status === 'reading') {
      throw new Error(t('addressFiles.sending.busy'));
    }
    if (file.size > LIMITS.addressFileBytes) {
      throw new Error(ADDRESS_FILE_TOO_LARGE);
    }
    show(started);
    const upload = await api.uploadAddressFile(started.id, file, {
      signal,
      onSent: (fraction) => show({ ...started, fraction }),
    });
    await queryClient.cancelQueries({ queryKey: filesKey });
    queryClient.setQueryData<AddressFiles>(
      filesKey,
      (files) => files && { ...files, upload }
    );
  }

  async function send(file: PickedFile) {
    const earlier = shown();
    if (earlier && !earlier.error) return file.release();
    const controller = new AbortController();
    const { name, size } = file;
    const cancel = () => controller.abort();
    const started = { id: randomId(), name, size, fraction: 0, cancel };
    try {
      await sendOrThrow(file, started, controller.signal);
      show(null);
    } catch (error) {
      show(controller.signal.aborted ? null : { ...started, error });
    }
    file.release();
    await queryClient.invalidateQueries({ queryKey: filesKey });
    // It may be only the reply that was lost.
    const { upload } = queryClient.getQueryData<AddressFiles>(filesKey) ?? {};
    if (upload?.id === started.id && shown()?.id === started.id) show(null);
  }

  return { sending: sending ?? null, send };
}
