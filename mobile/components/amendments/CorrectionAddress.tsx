import { useEffect } from 'react';

import { View } from 'react-native';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressChoice } from '@/components/attempts/AddressChoice';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { addressChoices } from '@/lib/amendments/correctionAddress';
import { errorAt } from '@/lib/amendments/correctionCheck';
import type { CorrectionState } from '@/lib/hooks/useCorrection';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobChanged } from '@/lib/hooks/useJobChanged';

import { FoldedPart } from './FoldedPart';

function Choices({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  const { control, plan, errors, subject } = state;
  const { hasJob, others, address = null, isGone } = plan.place;
  const { onChange } = useController({ control, name: 'address' }).field;
  const isLeftToOffice = !useIsCoordinator() && !hasJob;
  const label = t('amendments.move.where');

  // The office may have only just put the job right.
  const reloadJob = useJobChanged();
  const { jobId } = subject.attempt;
  useEffect(() => void reloadJob(jobId), [reloadJob, jobId]);

  return (
    <Field
      label={label}
      error={errorAt(errors, 'address')}
    >
      <View
        role="radiogroup"
        aria-label={label}
        className="gap-2"
      >
        {addressChoices(subject.attempt, others).map((choice, index) => (
          <AddressChoice
            key={index}
            label={choice.label}
            detail={choice.detail}
            isChosen={!isGone && choice.address === address}
            onPress={() => onChange(choice.address)}
          />
        ))}
      </View>
      <Text
        variant="caption"
        tone="muted"
      >
        {t(
          `amendments.correct.address.${isLeftToOffice ? 'noJob' : 'notListed'}`
        )}
      </Text>
    </Field>
  );
}

export function CorrectionAddress({ state }: { state: CorrectionState }) {
  const { t } = useTranslation();
  return (
    <FoldedPart
      state={state}
      part="address"
      label={t('amendments.correct.address.title')}
    >
      <Choices state={state} />
    </FoldedPart>
  );
}
