import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Papers } from '@psf/core';

import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { errorAt } from '@/lib/amendments/correctionCheck';
import type { CorrectionState } from '@/lib/hooks/useCorrection';

import { FieldTarget } from './FieldTarget';
import { FoldedPart } from './FoldedPart';

interface PapersInputProps extends Omit<InputProps, 'label'> {
  state: CorrectionState;
  name: keyof Papers;
}

function PapersInput({ state, name, ...props }: PapersInputProps) {
  const { t } = useTranslation();
  const { control, plan, errors } = state;
  const { onChange } = useController({ control, name }).field;
  return (
    <FieldTarget
      part="papers"
      field={name}
    >
      <Input
        label={t(`jobs.label.${name}`)}
        error={errorAt(errors, 'papers', name)}
        value={plan.papers.shown[name]}
        onChangeText={onChange}
        autoComplete="off"
        autoCorrect={false}
        {...props}
      />
    </FieldTarget>
  );
}

export function CorrectionPapers({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  return (
    <FoldedPart
      state={state}
      part="papers"
      label={t('amendments.correct.papers.title')}
    >
      <Text
        variant="caption"
        tone="muted"
      >
        {t('amendments.correct.papers.detail')}
      </Text>
      <PapersInput
        state={state}
        name="recipientName"
        autoCapitalize="words"
      />
      <PapersInput
        state={state}
        name="documents"
        hint={t(
          state.plan.papers.hasDocuments
            ? 'office.form.oneEachLine'
            : 'amendments.correct.papers.unknown'
        )}
        multiline
      />
    </FoldedPart>
  );
}
