import { useTranslation } from 'react-i18next';

import { type Fill, Tag } from '@/components/ui/Tag';
import type { SyncState } from '@/lib/outbox/types';

const FILL_BY_STATE: Record<SyncState, Fill> = {
  pending: 'warning',
  uploading: 'plain',
  synced: 'success',
  failed: 'danger',
};

export function SyncStateTag({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`sync.state.${state}`)}
      variant={FILL_BY_STATE[state]}
    />
  );
}
