import { useTranslation } from 'react-i18next';

import { FetchNotice } from '@/components/history/FetchNotice';
import { PhotoGallery } from '@/components/history/PhotoGallery';
import { Section } from '@/components/ui/Section';
import { useFreshPhotos } from '@/lib/hooks/useJobRecords';

import { PartNotice } from './PartNotice';

export function PhotosPart({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { photos, status, reload } = useFreshPhotos(jobId);
  return (
    <Section title={t('history.record.photos')}>
      <FetchNotice
        subject="photos"
        status={status}
        isEmpty={photos.length === 0}
        onRetry={reload}
        Shape={PartNotice}
      />
      {photos.length > 0 && (
        <PhotoGallery
          isDated
          photos={photos}
        />
      )}
    </Section>
  );
}
