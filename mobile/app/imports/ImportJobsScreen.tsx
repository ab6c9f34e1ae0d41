import { useState } from 'react';

import { SheetImportPage } from '@/components/imports/SheetImportPage';
import { SourcePicker } from '@/components/imports/SourcePicker';
import { unfinishedIn } from '@/lib/hooks/imports/useSheetImport';
import { useSheetSource } from '@/lib/hooks/imports/useSheetSource';
import { useUnsavedForm } from '@/lib/hooks/office/useUnsavedForms';
import type { JobValues } from '@/lib/office/jobForm';

export default function ImportJobsScreen() {
  const unsaved = useUnsavedForm('import');
  const earlierSource = unfinishedIn(unsaved)?.source;
  const source = useSheetSource(earlierSource);
  const [kept, setKept] = useState<JobValues>();
  const { reading } = source;
  if (reading.phase !== 'read') return <SourcePicker source={source} />;
  return (
    <SheetImportPage
      source={reading.source}
      kept={kept}
      resumed={reading.source === earlierSource ? unsaved : undefined}
      onReplace={(values, file) => {
        setKept(values);
        if (file) source.readFile(file);
        else source.clear();
      }}
    />
  );
}
