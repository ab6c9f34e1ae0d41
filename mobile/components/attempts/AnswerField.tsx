import type { ReactNode } from 'react';

import type { TextInputProps } from 'react-native';

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  type CatalogueField,
  choicesFor,
  isCatalogueField,
  specOf,
} from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { NAME_FIELD } from '@/lib/attempts/nameTyping';
import { choiceLabel, fieldLabel } from '@/lib/attempts/wording';

import {
  useAnswer,
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';
import { WarningsBeside } from './WarningBanners';

// Autocorrect would turn an unusual name into a common word.
const NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };

const textInputProps = (
  t: TFunction
): Partial<Record<CatalogueField, TextInputProps>> => ({
  personServed: {
    ...NAME,
    placeholder: t('attempts.placeholder.personServed'),
  },
  personTitle: { ...NAME, placeholder: t('attempts.placeholder.personTitle') },
  newAddress: { ...NAME, placeholder: t('attempts.placeholder.newAddress') },
  spokeWith: NAME,
  features: { placeholder: t('attempts.placeholder.features') },
  vehicles: { placeholder: t('attempts.placeholder.vehicles') },
  description: {
    multiline: true,
    placeholder: t('attempts.placeholder.description'),
  },
  notes: { multiline: true, placeholder: t('attempts.placeholder.notes') },
});

function inputPropsOf(field: string, t: TFunction): TextInputProps | undefined {
  const spec = specOf(field);
  if (spec.kind === 'number') {
    // The number pad has no minus sign.
    return { inputMode: spec.range.min < 0 ? 'text' : 'numeric' };
  }
  return isCatalogueField(field) ? textInputProps(t)[field] : undefined;
}

interface AnswerFieldProps {
  field: string;
  hint?: string;
  /** Shown above the field, and scrolled into view with it. */
  above?: ReactNode;
}

/** One field of the catalogue, or a coordinator's own question. */
export function AnswerField({ field, hint, above }: AnswerFieldProps) {
  const { t } = useTranslation();
  const { name, value, onChange } = useAnswer(field);
  const error = useFieldError(name);
  const { controller } = useAttemptContext();
  const recipientKind = useAttemptState(
    ({ draft }) => draft.basis.recipientKind
  );
  const isName = field === NAME_FIELD;
  const isForBusiness = isName && recipientKind === 'business';
  const recipient = useAttemptState(({ draft }) =>
    isName && !isForBusiness && draft.outcome === 'personal'
      ? draft.basis.recipientName
      : null
  );
  const label = fieldLabel(field);
  const choices = choicesFor(field, { recipientKind });

  return (
    <ScrollTarget name={name}>
      {above}
      {choices.length > 0 ? (
        <Field
          label={label}
          hint={hint}
          error={error}
        >
          <ChipGroup label={label}>
            {choices.map((choice) => (
              <Chip
                key={choice}
                label={choiceLabel(choice)}
                isChosen={choice === value}
                hasError={error !== undefined}
                // A second tap takes back an answer given by mistake.
                onPress={() => onChange(choice === value ? '' : choice)}
              />
            ))}
          </ChipGroup>
        </Field>
      ) : (
        <Input
          label={label}
          hint={hint}
          error={error}
          value={value}
          onChangeText={onChange}
          autoComplete="off"
          onBlur={isName ? controller.leaveName : undefined}
          {...inputPropsOf(field, t)}
          {...(isForBusiness && {
            placeholder: t('attempts.placeholder.takenForBusiness'),
          })}
        />
      )}
      <WarningsBeside field={field} />
      {recipient !== null && value === '' && (
        <Button
          label={t('attempts.fillRecipient', { name: recipient })}
          variant="secondary"
          size="small"
          icon="plus"
          className="self-start"
          onPress={() => onChange(recipient)}
        />
      )}
    </ScrollTarget>
  );
}
