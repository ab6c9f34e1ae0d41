import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { SheetRow } from '@psf/core';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { DiscardDialog } from '@/components/ui/useLeaveGuard';
import { useFocusReturn } from '@/components/ui/webFocus';
import { useRowDraft } from '@/lib/hooks/imports/useRowDraft';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import type { Columns } from '@/lib/imports/cells';
import { existingJobId, switchOf } from '@/lib/imports/rowActions';
import {
  STANDING_FILLS,
  reasonText,
  standingText,
} from '@/lib/imports/rowText';
import { type ShownRow, rowAfter } from '@/lib/imports/rows';

import { PreviewFailure } from './ImportNotices';
import { RowFields } from './RowFields';
import { RowSummary } from './RowSummary';
import { SmallButton } from './SmallButton';

interface OpenRowProps {
  work: SheetImport;
  row: ShownRow;
  sheetRow: SheetRow;
  columns: Columns;
}

function OpenRow({ work, row, sheetRow, columns }: OpenRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useRowDraft(work, row, sheetRow, columns);
  const [isConfirming, setIsConfirming] = useState(false);
  const close = () => work.setOpenRow(null);
  const cancel = () => (draft.isDirty ? setIsConfirming(true) : close());
  const jobId = existingJobId(row);
  const reason = reasonText(row);
  const rowSwitch = switchOf(row);
  const nextFault = rowAfter(work.groups.fault, row.number);

  function lastActions(): ButtonProps[] {
    if (draft.isDirty) {
      return [
        { label: t('common.cancel'), onPress: cancel },
        { label: t('imports.row.apply'), onPress: () => draft.apply() },
      ];
    }
    if (!nextFault) return [{ label: t('common.done'), onPress: close }];
    return [
      { label: t('common.close'), onPress: close },
      {
        label: t('imports.row.nextFault'),
        onPress: () => work.setOpenRow(nextFault.number),
      },
    ];
  }

  if (isConfirming) {
    return (
      <DiscardDialog
        onStay={() => setIsConfirming(false)}
        onDiscard={close}
      />
    );
  }
  return (
    <Dialog
      title={t('imports.row.title', { row: row.number })}
      onDismiss={cancel}
      actions={[
        {
          label: rowSwitch.label,
          onPress() {
            draft.apply();
            work.edit(rowSwitch.edit);
          },
        },
        ...lastActions(),
      ]}
    >
      <View role="status">
        <Tag
          variant={work.isCurrent ? STANDING_FILLS[row.standing] : 'plain'}
          label={
            work.isCurrent ? standingText(row) : t('imports.preview.checking')
          }
        />
      </View>
      <RowSummary
        row={row}
        sheetRow={sheetRow}
      />
      {reason !== undefined && <Text variant="label">{reason}</Text>}
      {jobId !== undefined && (
        <View className="items-start">
          <SmallButton
            label={t('imports.action.openJob')}
            onPress={() => {
              draft.apply();
              close();
              navigation.navigate('JobDetail', { jobId });
            }}
          />
        </View>
      )}
      <PreviewFailure work={work} />
      <RowFields draft={draft} />
    </Dialog>
  );
}

/** The open row: its job, and every field of it to mend. */
export function RowDialog({ work }: { work: SheetImport }) {
  useFocusReturn();
  const row = work.groups.all.find(({ number }) => number === work.openRow);
  const sheetRow = row && work.sheetRows.get(row.number);
  if (!work.answer || !row || !sheetRow) return null;
  return (
    <OpenRow
      key={row.number}
      work={work}
      row={row}
      sheetRow={sheetRow}
      columns={work.answer.preview.columns}
    />
  );
}
