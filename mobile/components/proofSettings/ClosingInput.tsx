import { useImperativeHandle, useRef, useState } from 'react';

import { type TextInput, View } from 'react-native';

import { type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import {
  FIELDS_IN_BRACES,
  type TextRange,
  type WordingValues,
  findUnknownFields,
  insertField,
} from '@/lib/office/wordingForm';

const AT_THE_END = { start: Infinity, end: Infinity };

/** The closing, and a button for each field that can go in it. */
export function ClosingInput({ form }: { form: UseFormReturn<WordingValues> }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'closing' });
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current);
  const selection = useRef<TextRange>(AT_THE_END);
  // Only set just after an insertion: a caret that is always controlled lags behind typing.
  const [placedCaret, setPlacedCaret] = useState<TextRange>();
  const unknown = findUnknownFields(value);

  const insert = (field: string) => {
    const { text, caret } = insertField(value, selection.current, field);
    selection.current = { start: caret, end: caret };
    setPlacedCaret(selection.current);
    onChange(text);
    // The form's own `setFocus` waits for a timer, and a quick typist beats it.
    input.current?.focus();
  };

  return (
    <>
      <Input
        ref={input}
        label={t('wordings.label.closing')}
        hint={t('wordings.closingHint')}
        error={fieldState.error?.message}
        multiline
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        selection={placedCaret}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlacedCaret(undefined);
        }}
      />
      {unknown.length > 0 && (
        <Banner
          title={t('wordings.fields.unknown', { count: unknown.length })}
          detail={unknown.join(' ')}
        />
      )}
      <Field label={t('wordings.fields.title')}>
        <View className="gap-2 pt-1">
          <ChipGroup
            role="group"
            label={t('wordings.fields.title')}
          >
            {FIELDS_IN_BRACES.map((field) => (
              <Button
                key={field}
                label={field}
                spokenLabel={t('wordings.fields.insert', { field })}
                variant="secondary"
                size="snug"
                onPress={() => insert(field)}
              />
            ))}
          </ChipGroup>
          <Text
            variant="caption"
            tone="muted"
          >
            {t('wordings.fields.meaning')}
          </Text>
        </View>
      </Field>
    </>
  );
}
