import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { EditedWhileSavingError, hasErrorCode } from '@/lib/office/saveErrors';

export function SaveFailure({ failure }: { failure: unknown }) {
  const { t } = useTranslation();
  const cause =
    failure instanceof EditedWhileSavingError
      ? 'typedSince'
      : hasErrorCode('stale', failure) && 'stale';
  if (!cause) return <FailureBanner error={failure} />;
  return (
    <Banner
      title={t(`office.form.${cause}`)}
      detail={t(`office.form.${cause}Detail`)}
    />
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
