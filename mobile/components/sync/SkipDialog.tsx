import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSession } from '@/lib/hooks/useSession';

export function SkipDialog() {
  const { t } = useTranslation();
  const { skipDialog, skipSync, retrySignIn, editCredentials } = useSession();
  if (!skipDialog) return null;

  const { blocker } = skipDialog;
  // Retry repeats what was typed, so a typo needs a way back to the form.
  const goBack = blocker ? editCredentials : undefined;
  return (
    <Dialog
      title={t('auth.skip.title')}
      message={t(`auth.skip.${blocker ?? 'possible'}`)}
      onDismiss={goBack}
      actions={[
        { label: t('common.retry'), onPress: () => void retrySignIn() },
        {
          label: t('auth.skip.skip'),
          disabled: blocker !== null,
          onPress: () => void skipSync(),
        },
      ]}
    >
      {goBack && (
        <Button
          label={t('auth.skip.back')}
          variant="secondary"
          size="small"
          onPress={goBack}
        />
      )}
    </Dialog>
  );
}
