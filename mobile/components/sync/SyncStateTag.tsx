import { useTranslation } from 'react-i18next';

import { type Fill, Tag } from '@/components/ui/Tag';
import type { LocalAttempt, SyncState } from '@/lib/outbox/types';

const FILL_BY_STATE: Record<SyncState | 'inReview', Fill> = {
  pending: 'warning',
  uploading: 'plain',
  synced: 'success',
  failed: 'danger',
  inReview: 'plain',
};

export const isInReview = ({ syncState, isForReview }: LocalAttempt) =>
  syncState === 'synced' && isForReview;

export const shownStateOf = (attempt: LocalAttempt) =>
  isInReview(attempt) ? 'inReview' : attempt.syncState;

export function SyncStateTag({ state }: { state: keyof typeof FILL_BY_STATE }) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`sync.state.${state}`)}
      variant={FILL_BY_STATE[state]}
    />
  );
}
