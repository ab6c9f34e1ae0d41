import { useState } from 'react';

import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { type DateFieldProps, showValue, toDate, toValue } from './dateValue';

/** On iOS: a wheel in a sheet. */
export function DateField({ mode, value, onChange, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const [wheel, setWheel] = useState<Date | null>(null);
  return (
    <>
      <PickerField
        {...field}
        shown={showValue(value, t(`common.patterns.${mode}`))}
        onPress={() => setWheel(toDate(value))}
      />
      {wheel && (
        <Sheet
          title={field.label}
          isDraggable={false}
          onClose={() => setWheel(null)}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={wheel}
            onValueChange={(_, date) => setWheel(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              onChange(toValue(wheel, mode));
              setWheel(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
