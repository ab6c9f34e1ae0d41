import { type FieldPathByValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VERBATIM } from '@/components/office/inputPresets';
import { FormInput } from '@/components/ui/FormInput';
import type { Editor } from '@/lib/hooks/office/useEditor';
import { type ParsedDay, dayInWords } from '@/lib/office/parseDay';
import type { ProfileValues } from '@/lib/office/profileForm';

interface DayInputProps {
  editor: Editor<ProfileValues>;
  name: FieldPathByValue<ProfileValues, string>;
  label: string;
  /** Shown until there is a day to read back. */
  hint: string;
  parse: (typed: string) => ParsedDay;
}

/** A day that is years away, which is quicker to type than to find in a calendar. */
export function DayInput({ editor, name, label, hint, parse }: DayInputProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const { day } = parse(useWatch({ control, name }) ?? '');
  return (
    <FormInput
      control={control}
      name={name}
      label={label}
      hint={day ? dayInWords(day) : hint}
      placeholder={t('profile.day.placeholder')}
      inputMode="numeric"
      {...VERBATIM}
      onBlur={editor.normalizeValues}
    />
  );
}
