import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Input } from '@/components/ui/Input';
import { errorAt, statementLabel } from '@/lib/amendments/correctionCheck';
import {
  recordedStatements,
  valueOf,
  withAnswer,
} from '@/lib/amendments/correctionValues';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { FieldTarget } from './FieldTarget';

/** The statement of each exception that the attempt claimed. */
export function CorrectionStatements({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, errors, subject } = state;
  const typed = useController({ control, name: 'statements' }).field;
  return recordedStatements(subject.attempt).map(
    ({ field, value: recorded }) => (
      <FieldTarget
        key={field}
        part="statement"
        field={field}
      >
        <Input
          multiline
          label={statementLabel(field)}
          hint={t('attempts.required')}
          error={errorAt(errors, 'statement', field)}
          value={valueOf(typed.value, field) ?? recorded}
          onChangeText={(value) =>
            typed.onChange(withAnswer(typed.value, { field, value }))
          }
          autoComplete="off"
        />
      </FieldTarget>
    )
  );
}
