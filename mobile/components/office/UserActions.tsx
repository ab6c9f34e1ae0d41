import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { User } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showConfirmation } from '@/components/ui/toast';
import { useUserMutations } from '@/lib/hooks/office/useUsers';

import { PasswordDialog } from './PasswordDialog';
import { UserDialog } from './UserDialog';

interface UserActionsProps {
  user: User;
  /** Coordinators cannot lock themselves out here: another one must do it. */
  isSelf: boolean;
  onProfile: () => void;
  onOwnPassword: () => void;
  onClose: () => void;
}

/** A sheet of what can be done to a user, and the dialog that each opens. */
export function UserActions({
  user,
  isSelf,
  onProfile,
  onOwnPassword,
  onClose,
}: UserActionsProps) {
  const { t } = useTranslation();
  const mutations = useUserMutations();
  const [step, setStep] = useState<'edit' | 'password' | 'access' | null>(null);
  const access = user.active ? 'deactivate' : 'reactivate';
  const finish = (message: string) => {
    showConfirmation(message);
    onClose();
  };

  switch (step) {
    case 'edit':
      return (
        <UserDialog
          user={user}
          onSaved={() => finish(t('office.users.saved'))}
          onClose={onClose}
        />
      );
    case 'password':
      return (
        <PasswordDialog
          user={user}
          onSaved={() => finish(t('office.users.resetDone'))}
          onClose={onClose}
        />
      );
    case 'access':
      return (
        <ConfirmDialog
          title={t(`office.users.${access}.title`, { name: user.name })}
          message={t(`office.users.${access}.detail`)}
          label={t(`office.users.${access}.action`)}
          isDestructive={user.active}
          onConfirm={() => mutations.change(user, { active: !user.active })}
          doneMessage={t(`office.users.${access}.done`)}
          onClose={onClose}
        />
      );
    default:
      return (
        <Sheet
          title={user.name}
          onClose={onClose}
        >
          <View>
            <ListRow
              title={t('office.users.edit')}
              onPress={() => setStep('edit')}
            />
            <ListRow
              title={t('profile.title')}
              lines={[t('profile.contents')]}
              onPress={onProfile}
            />
            {isSelf ? (
              <ListRow
                title={t('office.users.ownPassword')}
                onPress={onOwnPassword}
              />
            ) : (
              <>
                <ListRow
                  title={t('office.users.reset')}
                  onPress={() => setStep('password')}
                />
                <ListRow
                  title={t(`office.users.${access}.action`)}
                  onPress={() => setStep('access')}
                />
              </>
            )}
          </View>
        </Sheet>
      );
  }
}
