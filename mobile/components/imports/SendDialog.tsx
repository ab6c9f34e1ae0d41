import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { Spinner } from '@/components/ui/Spinner';

interface SendDialogProps {
  jobCount: number | undefined;
  isUnconfirmed: boolean;
  onRetry: () => void;
  onSeeJobs: () => void;
}

/** Covers the sheet, which must not change until the import's fate is known. */
export function SendDialog(props: SendDialogProps) {
  const { t } = useTranslation();
  if (!props.isUnconfirmed) {
    return (
      <Dialog
        title={t('imports.send.sending', { count: props.jobCount ?? 0 })}
        actions={[]}
      >
        <Spinner />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('common.failure.unconfirmed')}
      message={t('imports.send.unconfirmedDetail')}
      actions={[
        { label: t('imports.send.leave'), onPress: props.onSeeJobs },
        { label: t('imports.send.tryAgain'), onPress: props.onRetry },
      ]}
    />
  );
}
