import { useMemo, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { ListScreen } from '@/components/office/ListScreen';
import { UserDialog } from '@/components/office/UserDialog';
import { showConfirmation } from '@/components/ui/toast';
import { HandOverDialog } from '@/components/users/HandOverDialog';
import { StrandedJobs } from '@/components/users/StrandedJobs';
import { UserActions } from '@/components/users/UserActions';
import { UserRow } from '@/components/users/UserRow';
import { userColumns } from '@/components/users/userColumns';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { useSession } from '@/lib/hooks/useSession';
import { serversFirst } from '@/lib/office/people';

export default function UserListScreen({ navigation }: ScreenProps<'Users'>) {
  const { t } = useTranslation();
  const query = useUsers(useIsFocused());
  const users = [...(query.data ?? [])].sort(serversFirst);
  const ownId = useSession().user?.id;
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<UserWithWorkload | null>(null);
  const [stranded, setStranded] = useState<UserWithWorkload | null>(null);
  const now = query.dataUpdatedAt;
  const columns = useMemo(() => userColumns(now), [now]);
  const departed = users.filter(
    ({ active, openJobs }) => !active && openJobs > 0
  );

  return (
    <>
      <ListScreen
        title={t('office.users.title')}
        query={query}
        rows={users}
        textOf={({ name, email }) => `${name} ${email}`}
        header={
          departed.length > 0 ? (
            <StrandedJobs
              users={departed}
              onMove={setStranded}
            />
          ) : undefined
        }
        table={{ columns, onOpen: setChosen }}
        renderRow={(user) => (
          <UserRow
            user={user}
            now={now}
            onOpen={setChosen}
          />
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
      {stranded && (
        <HandOverDialog
          user={stranded}
          deactivates={false}
          onClose={() => setStranded(null)}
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
    </>
  );
}
