import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { User } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { OfficeList } from '@/components/office/OfficeList';
import { UserActions } from '@/components/office/UserActions';
import { UserDialog } from '@/components/office/UserDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { showConfirmation } from '@/components/ui/toast';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { useSession } from '@/lib/hooks/useSession';
import { serversFirst } from '@/lib/office/people';

export default function UserListScreen({ navigation }: ScreenProps<'Users'>) {
  const { t } = useTranslation();
  const users = useUsers();
  const ownId = useSession().user?.id;
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<User | null>(null);
  return (
    <Screen
      isList
      title={t('office.users.title')}
    >
      <OfficeList
        query={users}
        rows={[...(users.data ?? [])].sort(serversFirst)}
        textOf={({ name, email }) => `${name} ${email}`}
        renderRow={(user) => (
          <ListRow
            title={user.name}
            lines={[user.email]}
            onPress={() => setChosen(user)}
          >
            <Tag label={t(`office.users.role.${user.role}`)} />
            {user.id === ownId && <Tag label={t('office.users.you')} />}
            {!user.active && (
              <Tag
                label={t('office.users.deactivatedTag')}
                variant="warning"
              />
            )}
          </ListRow>
        )}
        addAction={{
          label: t('office.users.add'),
          onPress: () => setIsAdding(true),
        }}
        offlineMessage={t('office.users.offline')}
      />
      {isAdding && (
        <UserDialog
          onSaved={() => {
            showConfirmation(t('office.users.saved'));
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {chosen && (
        <UserActions
          user={chosen}
          isSelf={chosen.id === ownId}
          onProfile={() => {
            setChosen(null);
            navigation.navigate('Profile', { userId: chosen.id });
          }}
          onOwnPassword={() => {
            setChosen(null);
            navigation.navigate('ChangePassword');
          }}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
