import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { Client } from '@psf/core';

import { ClientDialog } from '@/components/office/ClientDialog';
import { OfficeList } from '@/components/office/OfficeList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { showConfirmation } from '@/components/ui/toast';
import { useClients } from '@/lib/hooks/office/useClients';
import { byName } from '@/lib/office/people';

export default function ClientListScreen() {
  const { t } = useTranslation();
  const clients = useClients();
  const [editing, setEditing] = useState<{ client?: Client } | null>(null);
  return (
    <Screen
      isList
      title={t('office.clients.title')}
    >
      <OfficeList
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
    </Screen>
  );
}
