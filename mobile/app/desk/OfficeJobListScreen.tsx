import { useState } from 'react';

import type { ScreenProps } from '@/app/routes';
import { BulkDialog, type BulkQuestion } from '@/components/desk/BulkDialog';
import type { BulkAction } from '@/lib/desk/bulkActions';
import { useOfficeList } from '@/lib/hooks/desk/useOfficeList';
import { useIsDesk } from '@/lib/hooks/useIsDesk';

import { JobCardsPage } from './JobCardsPage';
import { JobTablePage } from './JobTablePage';

/** All of the company's jobs: a table at the desk, and cards on a phone. */
export default function OfficeJobListScreen({ route }: ScreenProps<'JobList'>) {
  const list = useOfficeList(route);
  const [question, setQuestion] = useState<BulkQuestion>();
  const Page = useIsDesk() ? JobTablePage : JobCardsPage;
  const handleAsk = (action: BulkAction) =>
    setQuestion({ action, selected: list.selection.jobs });
  const handleClose = () => {
    setQuestion(undefined);
    void list.refresh();
  };
  return (
    <>
      <Page
        list={list}
        onAsk={handleAsk}
      />
      {question && (
        <BulkDialog
          {...question}
          onClose={handleClose}
          onDone={() => {
            list.selection.clear();
            handleClose();
          }}
        />
      )}
    </>
  );
}
