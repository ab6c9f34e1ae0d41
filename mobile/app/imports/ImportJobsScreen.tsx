import { useState } from 'react';

import { SheetImportPage } from '@/components/imports/SheetImportPage';
import { SourcePicker } from '@/components/imports/SourcePicker';
import { useSheetSource } from '@/lib/hooks/imports/useSheetSource';
import type { JobValues } from '@/lib/office/jobForm';

export default function ImportJobsScreen() {
  const source = useSheetSource();
  const [kept, setKept] = useState<JobValues>();
  const { reading } = source;
  if (reading.phase !== 'read') return <SourcePicker source={source} />;
  return (
    <SheetImportPage
      source={reading.source}
      kept={kept}
      onReplace={(values, file) => {
        setKept(values);
        if (file) source.readFile(file);
        else source.clear();
      }}
    />
  );
}
