import { useTranslation } from 'react-i18next';

import type { User } from '@psf/core';

import { Tag } from '@/components/ui/Tag';
import { useSession } from '@/lib/hooks/useSession';

/** Marks the reader's own account, and one that is deactivated. */
export function UserTags({ user }: { user: User }) {
  const { t } = useTranslation();
  const isSelf = useSession().user?.id === user.id;
  return (
    <>
      {isSelf && <Tag label={t('office.users.you')} />}
      {!user.active && (
        <Tag
          label={t('office.users.deactivatedTag')}
          variant="warning"
        />
      )}
    </>
  );
}
