import type { TextInputProps } from 'react-native';

import { t } from 'i18next';

import {
  type CatalogueField,
  type RecipientKind,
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

// Autocorrect would turn an unusual name into a common word.
const NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };

const textInputProps = (): Partial<Record<CatalogueField, TextInputProps>> => ({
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

function inputPropsOf(field: string): TextInputProps | undefined {
  const spec = specOf(field);
  if (spec.kind === 'number') {
    // The number pad has no minus sign.
    return { inputMode: spec.range.min < 0 ? 'text' : 'numeric' };
  }
  return isCatalogueField(field) ? textInputProps()[field] : undefined;
}

interface AnswerInputProps {
  field: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  hint?: string;
  error?: string;
  /** Offered as the answer while it is blank, unless it is a business's. */
  recipientName?: string | null;
  recipientKind?: RecipientKind;
}

/** One field of the catalogue, or a coordinator's own question. */
export function AnswerInput(props: AnswerInputProps) {
  const { field, value, onChange, onBlur, hint, error } = props;
  const { recipientName, recipientKind } = props;
  const label = fieldLabel(field);
  const choices = choicesFor(field, { recipientKind });
  const isForBusiness = field === NAME_FIELD && recipientKind === 'business';

  return (
    <>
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
          onBlur={onBlur}
          {...inputPropsOf(field)}
          {...(isForBusiness && {
            placeholder: t('attempts.placeholder.takenForBusiness'),
          })}
        />
      )}
      {!!recipientName && !isForBusiness && value === '' && (
        <Button
          label={t('attempts.fillRecipient', { name: recipientName })}
          variant="secondary"
          size="small"
          icon="plus"
          className="self-start"
          onPress={() => onChange(recipientName)}
        />
      )}
    </>
  );
}
