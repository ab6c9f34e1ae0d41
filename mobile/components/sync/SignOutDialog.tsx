import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useUnsentCount } from '@/lib/hooks/useOutbox';
import { useSession } from '@/lib/hooks/useSession';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const count = useUnsentCount();
  return (
    <Dialog
      title={t('settings.signOutTitle')}
      message={t('settings.signOutDetail')}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('settings.signOut'),
          variant: count > 0 ? 'danger' : 'primary',
          onPress: () => {
            onClose();
            void signOut();
          },
        },
      ]}
    >
      {count > 0 && (
        <Banner
          title={t('settings.pending', { count })}
          detail={t('settings.pendingDetail')}
        />
      )}
    </Dialog>
  );
}
