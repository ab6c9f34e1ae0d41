import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';

/** Why the list of rows is empty. A failure has a banner of its own. */
export function NoRows({ work }: { work: SheetImport }) {
  const { t } = useTranslation();
  if (!work.answer) return work.failure ? null : <Spinner />;
  if (work.groups.all.length === 0)
    return <Notice message={t('imports.preview.noRows')} />;
  return (
    <Notice
      message={t(
        work.filter === 'fault'
          ? 'imports.preview.noFaults'
          : 'imports.preview.noneHere'
      )}
      action={{
        label: t('imports.preview.showAll'),
        onPress: () => work.setFilter('all'),
      }}
    />
  );
}
