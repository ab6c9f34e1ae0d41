import type { ComponentType } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import type { Edit } from '@/lib/imports/edits';
import {
  existingJobId,
  quickFixesOf,
  switchOf,
} from '@/lib/imports/rowActions';
import type { ShownRow } from '@/lib/imports/rows';

/** With more, one of them would seem to be recommended, so the row is opened instead. */
const MAX_QUICK_FIXES = 2;

interface RowButtonsProps {
  row: ShownRow;
  Button: ComponentType<ButtonProps>;
  onOpen: (number: number) => void;
  onEdit: (edit: Edit) => void;
}

/** What one click can do about a row. */
export function RowButtons({ row, Button, onOpen, onEdit }: RowButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobId = existingJobId(row);
  const fixes = quickFixesOf(row);
  const offered = fixes.length <= MAX_QUICK_FIXES ? fixes : [];
  const needsOpening = row.standing === 'fault' && offered.length === 0;
  const button = (label: string, onPress: () => void) => (
    <Button
      key={label}
      label={label}
      spokenLabel={t('imports.action.ofRow', {
        action: label,
        row: row.number,
      })}
      onPress={onPress}
    />
  );
  return (
    <>
      {jobId !== undefined &&
        button(t('imports.action.openJob'), () =>
          navigation.navigate('JobDetail', { jobId })
        )}
      {needsOpening &&
        button(t('imports.preview.mend'), () => onOpen(row.number))}
      {[...offered, switchOf(row)].map(({ label, edit }) =>
        button(label, () => onEdit(edit))
      )}
    </>
  );
}
