import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ApiError } from '@/lib/api/apiError';
import { type RemoteFile, useSharing } from '@/lib/hooks/proofs/useSharing';
import type { Sharing } from '@/lib/services/sharing/types';

/** Gives the backend's own words, also for a failure of its own. */
export function FileFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  const isUnexplained = error instanceof ApiError && !error.problem;
  return (
    <Banner
      variant="danger"
      title={t('proofs.file.failed')}
      detail={isUnexplained ? t('proofs.file.unreachable') : error.message}
    />
  );
}

interface ShareButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  file: RemoteFile;
  labels?: Record<Sharing['method'], string>;
}

/** Share on a phone, and Download in a browser. */
export function ShareButton({ file, labels, ...look }: ShareButtonProps) {
  const { t } = useTranslation();
  const { method, share, pendingPath, error } = useSharing();
  return (
    <>
      <FileFailure error={error} />
      <Button
        label={labels?.[method] ?? t(`proofs.action.pdf.${method}`)}
        {...look}
        loading={pendingPath !== null}
        onPress={() => share(file)}
      />
    </>
  );
}
