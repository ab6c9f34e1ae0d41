import { useTranslation } from 'react-i18next';

import { type Draft, offsetsOfRecord } from '@psf/core';

import { Text } from '@/components/ui/Text';
import type { AttemptView } from '@/lib/history/attemptView';
import { isInReview } from '@/lib/history/shownState';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';
import type { LocalAttempt } from '@/lib/outbox/types';

import { PhotoGallery } from './PhotoGallery';
import { StoredPhotos } from './StoredPhotos';

function LocalPhotos({ form }: { form: Draft }) {
  return (
    <PhotoGallery
      photos={useLocalPhotos(form.photos)}
      zone={offsetsOfRecord(form)}
      isDated
    />
  );
}

interface RecordPhotosProps {
  /** As amended. */
  attempt: AttemptView;
  /** Set if it was saved on this device. */
  local?: LocalAttempt;
}

export function RecordPhotos({ attempt, local }: RecordPhotosProps) {
  const { t } = useTranslation();
  const unsent = local?.syncState === 'synced' ? undefined : local;
  if (unsent?.isResend || (local && isInReview(local))) {
    return <Text tone="muted">{t('history.record.photosSent')}</Text>;
  }
  return unsent?.content ? (
    <LocalPhotos form={unsent.content.form} />
  ) : (
    <StoredPhotos
      jobId={attempt.jobId}
      attempt={attempt}
    />
  );
}
