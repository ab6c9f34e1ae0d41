import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { ErrorLine } from '@/components/ui/Field';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { EditedWhileSavingError } from '@/lib/office/saveErrors';

export function SaveFailure({ failure }: { failure: unknown }) {
  const { t } = useTranslation();
  if (!(failure instanceof EditedWhileSavingError)) {
    return <FailureBanner error={failure} />;
  }
  return (
    <Banner
      title={t('office.form.typedSince')}
      detail={t('office.form.typedSinceDetail')}
    />
  );
}

const MAX_NAMED_FIELDS = 3;

/** Names the fields that hold an error, which may be out of sight. */
export function FieldsToCheck({ labels }: { labels: string[] }) {
  const { t } = useTranslation();
  if (labels.length === 0) return null;
  return (
    <ErrorLine>
      {t('office.form.check', {
        fields: labels.slice(0, MAX_NAMED_FIELDS).join(', '),
        count: Math.max(0, labels.length - MAX_NAMED_FIELDS),
      })}
    </ErrorLine>
  );
}

export function ResumedNote() {
  const { t } = useTranslation();
  return (
    <Banner
      variant="plain"
      title={t('office.kept.resumed')}
    />
  );
}

/** Warns before anything is typed that the device is offline. It does not block Save. */
export function OfflineWarning() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      title={t('office.form.offline')}
      detail={t('office.form.kept')}
    />
  );
}
