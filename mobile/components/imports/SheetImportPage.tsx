import { useState } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { LeaveGuardContext } from '@/components/office/EditorLayout';
import { DiscardDialog, useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useDrops } from '@/lib/hooks/imports/useDrops';
import {
  type ImportStart,
  useSheetImport,
} from '@/lib/hooks/imports/useSheetImport';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import type { JobValues } from '@/lib/office/jobForm';
import type { PickedFile } from '@/lib/services/filePicker/types';

import { ImportDone } from './ImportDone';
import { RowDialog } from './RowDialog';
import { SendDialog } from './SendDialog';
import { DeskLayout, PhoneLayout } from './SheetLayouts';

interface SheetImportPageProps extends ImportStart {
  onReplace: (kept: JobValues | undefined, file?: PickedFile) => void;
}

/** From a sheet that has been read to its jobs. */
export function SheetImportPage({ onReplace, ...start }: SheetImportPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Layout = useIsDesk() ? DeskLayout : PhoneLayout;
  const work = useSheetImport(start);
  const { sending } = work;
  const isDone = sending.phase === 'done';
  const isUnsettled = !isDone && sending.phase !== 'editing';

  const leaveDialog = useLeaveGuard(!isDone, {
    title: t(isUnsettled ? 'imports.leave.unsureTitle' : 'imports.leave.title'),
    message: t(
      isUnsettled ? 'imports.leave.unsureDetail' : 'imports.leave.detail'
    ),
  });

  const [replacing, setReplacing] = useState<{ file?: PickedFile }>();
  const replace = (file?: PickedFile) =>
    onReplace(isDone ? undefined : work.form.getValues(), file);
  const askToReplace = (file?: PickedFile) =>
    work.isTouched && !isDone ? setReplacing({ file }) : replace(file);
  useDrops({ onFile: (file) => isUnsettled || askToReplace(file) });

  const seeJobsOf = (clientId: string) =>
    navigation.dispatch(
      StackActions.popTo('JobList', { clientId, sort: 'newest' })
    );

  if (isDone) {
    const { clientId } = sending.body;
    return (
      <ImportDone
        work={work}
        clientId={clientId}
        result={sending.result}
        onSeeJobs={() => seeJobsOf(clientId)}
        onAnother={() => replace()}
      />
    );
  }

  // One at a time, because iOS cannot show two.
  function dialog() {
    if (leaveDialog) return leaveDialog;
    if (sending.phase !== 'editing') {
      return (
        <SendDialog
          jobCount={sending.body.jobCount}
          isUnconfirmed={sending.phase === 'unconfirmed'}
          onRetry={work.retry}
          onSeeJobs={() => seeJobsOf(sending.body.clientId)}
        />
      );
    }
    if (replacing) {
      return (
        <DiscardDialog
          title={t('imports.source.replaceTitle')}
          message={t('imports.source.replaceDetail')}
          onStay={() => setReplacing(undefined)}
          onDiscard={() => replace(replacing.file)}
        />
      );
    }
    return work.openRow !== null && <RowDialog work={work} />;
  }

  return (
    <LeaveGuardContext value={true}>
      <Layout
        work={work}
        onReplace={() => askToReplace()}
      />
      {dialog()}
    </LeaveGuardContext>
  );
}
