import { t } from 'i18next';

import { type Fill, Tag } from '@/components/ui/Tag';
import type { ShownState } from '@/lib/history/shownState';

const FILL_BY_STATE: Record<ShownState, Fill> = {
  pending: 'warning',
  uploading: 'plain',
  synced: 'success',
  failed: 'danger',
  inReview: 'plain',
};

export function SyncStateTag({ state }: { state: ShownState }) {
  return (
    <Tag
      label={t(`sync.state.${state}`)}
      variant={FILL_BY_STATE[state]}
    />
  );
}
