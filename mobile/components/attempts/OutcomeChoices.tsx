import { View, useWindowDimensions } from 'react-native';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NON_SERVICE_REASONS, OUTCOMES } from '@psf/core';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';

import { Anchor } from './Anchor';
import { useErrorAt, useOpenAttempt } from './AttemptContext';

interface RowsProps<Value> {
  place: 'outcome' | 'reason';
  options: readonly Value[];
  chosen: Value | null;
  labelOf: (option: Value) => string;
  onChoose: (option: Value) => void;
}

function Rows<Value extends string>({
  place,
  options,
  chosen,
  labelOf,
  onChoose,
}: RowsProps<Value>) {
  const { t } = useTranslation();
  const error = useErrorAt(place);
  // Two to a line spares a scroll, until larger text would split a word.
  const isCompact = useWindowDimensions().fontScale <= 1.1;
  const label = t(`attempts.${place}`);
  return (
    <Anchor place={place}>
      <Field
        label={label}
        error={error}
      >
        <View
          role="radiogroup"
          aria-label={label}
          className={isCompact ? 'flex-row flex-wrap gap-2' : 'gap-2'}
        >
          {options.map((option) => (
            <ChoiceRow
              key={option}
              isCompact={isCompact}
              label={labelOf(option)}
              isChosen={option === chosen}
              hasError={error !== undefined}
              onPress={() => onChoose(option)}
            />
          ))}
        </View>
      </Field>
    </Anchor>
  );
}

export function OutcomeChoices() {
  const { t } = useTranslation();
  const { control } = useOpenAttempt();
  const outcome = useController({ control, name: 'outcome' }).field;
  const reason = useController({ control, name: 'nonServiceReason' }).field;
  return (
    <>
      <Rows
        place="outcome"
        options={OUTCOMES}
        chosen={outcome.value}
        labelOf={(option) => t(`fields.outcome.${option}`)}
        onChoose={outcome.onChange}
      />
      {outcome.value === 'nonservice' && (
        <Rows
          place="reason"
          options={NON_SERVICE_REASONS}
          chosen={reason.value}
          labelOf={(option) => t(`fields.reason.${option}`)}
          onChoose={reason.onChange}
        />
      )}
    </>
  );
}
