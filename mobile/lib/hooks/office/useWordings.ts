import { useQuery } from '@tanstack/react-query';

import { t } from 'i18next';

import type { Wording } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { formMerge } from '@/lib/office/merging/merge';
import type { RecordByFormKind } from '@/lib/office/unsavedForms';
import {
  toWordingChange,
  wordingResolver,
  wordingValuesOf,
} from '@/lib/office/wordingForm';

import { officeKeys } from './officeKeys';
import { useListCache } from './useListCache';
import { usePartialEditor } from './usePartialEditor';

const withId = (wording: Wording) => ({ ...wording, id: wording.jurisdiction });

export function useWordings() {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.wordings,
    queryFn: async () => (await api.listWordings()).map(withId),
  });
}

export function useWordingEditor(wording: Wording, onSaved: () => void) {
  const api = useApi();
  const list = useListCache<RecordByFormKind['wording']>(officeKeys.wordings);
  const updateCache = (stored: Wording) => {
    list.upsert(withId(stored));
    return withId(stored);
  };
  return usePartialEditor({
    kind: 'wording',
    record: withId(wording),
    valuesOf: wordingValuesOf,
    resolver: wordingResolver,
    send: (changed, opened) =>
      api
        .changeWording(opened.id, toWordingChange(changed, opened))
        .then(updateCache, list.refetchAndThrow),
    sharing: {
      kind: 'wording',
      reload: async (id) => {
        const all = await api.listWordings();
        const stored = all.find(({ jurisdiction }) => jurisdiction === id);
        if (!stored) throw new Error(t('wordings.gone'));
        return updateCache(stored);
      },
      merge: formMerge(t('wordings.label', { returnObjects: true })),
    },
    onSaved,
  });
}
