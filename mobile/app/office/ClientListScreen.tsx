import { useMemo, useState } from 'react';

import { useLinkBuilder, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Client } from '@psf/core';

import { ClientDialog } from '@/components/office/ClientDialog';
import { ListScreen } from '@/components/office/ListScreen';
import type { Column } from '@/components/table/Table';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useClients } from '@/lib/hooks/office/useClients';
import { byName } from '@/lib/office/people';

function JobsLink({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buildHref } = useLinkBuilder();
  const filter = { clientId: client.id };
  return (
    <Pressable
      href={buildHref('JobList', filter)}
      aria-label={t('navigation.jobsOf', { name: client.name })}
      onPress={() => navigation.navigate('JobList', filter)}
      className="min-h-8 justify-center"
    >
      <Text
        variant="label"
        tone="accent"
        className="underline"
      >
        {t('navigation.seeJobs')}
      </Text>
    </Pressable>
  );
}

export default function ClientListScreen() {
  const { t } = useTranslation();
  const clients = useClients();
  const [editing, setEditing] = useState<{ client?: Client } | null>(null);
  const columns = useMemo(
    (): Column<Client>[] => [
      {
        key: 'name',
        title: t('navigation.column.name'),
        cell: ({ name }) => name,
      },
      {
        key: 'jobs',
        title: t('jobs.title'),
        width: 120,
        hasControls: true,
        cell: (client) => <JobsLink client={client} />,
      },
    ],
    [t]
  );
  return (
    <>
      <ListScreen
        title={t('office.clients.title')}
        table={{ columns, onOpen: (client) => setEditing({ client }) }}
        query={clients}
        rows={[...(clients.data ?? [])].sort(byName)}
        textOf={({ name }) => name}
        renderRow={(client) => (
          <ListRow
            title={client.name}
            onPress={() => setEditing({ client })}
          />
        )}
        addAction={{
          label: t('office.clients.add'),
          onPress: () => setEditing({}),
        }}
        offlineMessage={t('office.clients.offline')}
        emptyMessage={t('office.clients.empty')}
        emptyDetail={t('office.clients.emptyDetail')}
      />
      {editing && (
        <ClientDialog
          client={editing.client}
          onSaved={() => {
            showConfirmation(t('office.clients.saved'));
            setEditing(null);
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
