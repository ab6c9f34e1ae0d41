import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

import { PasswordDialog } from '@/components/office/PasswordDialog';
import { UserDialog } from '@/components/office/UserDialog';
import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showConfirmation } from '@/components/ui/toast';
import { useUserMutations } from '@/lib/hooks/office/useUsers';

import { HandOverDialog } from './HandOverDialog';

type Step = 'edit' | 'password' | 'deactivate' | 'reactivate' | 'move';

interface UserActionsProps {
  user: UserWithWorkload;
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
  const [step, setStep] = useState<Step>();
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
    case 'deactivate':
    case 'move':
      return (
        <HandOverDialog
          user={user}
          deactivates={step === 'deactivate'}
          onClose={onClose}
        />
      );
    case 'reactivate':
      return (
        <ConfirmDialog
          title={t('office.users.reactivate.title', { name: user.name })}
          message={t('office.users.reactivate.detail')}
          label={t('office.users.reactivate.action')}
          onConfirm={() => mutations.change(user, { active: true })}
          doneMessage={t('office.users.reactivate.done')}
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
            {user.openJobs > 0 && (
              <ListRow
                title={t('workloads.move.action')}
                lines={[t('workloads.open', { count: user.openJobs })]}
                onPress={() => setStep('move')}
              />
            )}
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
                  onPress={() => setStep(access)}
                />
              </>
            )}
          </View>
        </Sheet>
      );
  }
}
