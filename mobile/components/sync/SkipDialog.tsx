import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ErrorLine } from '@/components/ui/Field';
import { useSession } from '@/lib/hooks/useSession';

export function SkipDialog() {
  const { t } = useTranslation();
  const { skipDialog, hasRetried, skipSync, retrySignIn, editCredentials } =
    useSession();
  if (!skipDialog) return null;

  const { blocker } = skipDialog;
  const retry = { label: t('common.retry'), onPress: () => void retrySignIn() };
  const skip = { label: t('auth.skip.skip'), onPress: () => void skipSync() };
  // Retry repeats what was typed, so a typo needs a way back to the form.
  const goBack = { label: t('auth.skip.back'), onPress: editCredentials };
  const mayBeTypo = blocker === 'otherEmail' || blocker === 'wrongPassword';
  const ways = mayBeTypo ? [retry, goBack] : [goBack, retry];
  const withoutSkip = [{ ...skip, disabled: true }, ...ways].map((action) => ({
    ...action,
    className: 'w-full',
  }));
  return (
    <Dialog
      title={t('auth.skip.title')}
      message={t(`auth.skip.${blocker ?? 'possible'}`)}
      onDismiss={blocker ? editCredentials : undefined}
      actions={blocker ? withoutSkip : [retry, skip]}
    >
      {hasRetried && <ErrorLine>{t('auth.skip.retried')}</ErrorLine>}
    </Dialog>
  );
}
