import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';

import { PickerField } from './PickerField';
import { type DateFieldProps, showValue, toDate, toValue } from './dateValue';

const openPicker = (
  mode: 'date' | 'time',
  value: Date,
  onPick: (date: Date) => void
) =>
  DateTimePickerAndroid.open({
    mode,
    value,
    onValueChange: (_, date) => onPick(date),
  });

/** Android has one dialog for the day and another for the time. */
export function DateField({ mode, value, onChange, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const finish = (date: Date) => onChange(toValue(date, mode));
  return (
    <PickerField
      {...field}
      shown={showValue(value, t(`common.patterns.${mode}`))}
      onPress={() =>
        openPicker('date', toDate(value), (day) =>
          mode === 'date' ? finish(day) : openPicker('time', day, finish)
        )
      }
    />
  );
}
