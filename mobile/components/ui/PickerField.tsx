import { Pressable } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Field, type FieldProps, underline } from './Field';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as people read it. */
  shown: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** An underlined value that opens a picker. */
export function PickerField({
  shown,
  placeholder,
  onPress,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = shown ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text}`}
        accessibilityHint={field.error}
        onPress={() => onPress()}
        className={`${underline(field.error)} min-h-12.5 active:opacity-70`}
      >
        <Text
          variant="large"
          tone={shown === undefined ? 'muted' : 'strong'}
          className="flex-1 py-2"
        >
          {text}
        </Text>
        <Glyph
          name="down"
          color="muted"
          size={20}
        />
      </Pressable>
    </Field>
  );
}
