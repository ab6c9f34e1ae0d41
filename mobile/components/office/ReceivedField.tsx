import { useEffect, useRef, useState } from 'react';

import { View } from 'react-native';

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import type { FocusRef } from '@/components/ui/PickerField';
import { useIsStartingField } from '@/components/ui/useIsStartingField';
import type { JobValues } from '@/lib/office/jobForm';
import { INCOMPLETE_TIME } from '@/lib/office/receivedTime';

/** When the papers were received. A phone's picker cannot be emptied, hence the button. */
export function ReceivedField({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'receivedAt' });
  // A browser drops a half-typed time only with its box.
  const [timesCleared, setTimesCleared] = useState(0);
  const isIncomplete = value === INCOMPLETE_TIME;
  const box = useRef<Parameters<FocusRef>[0]>(null);
  const isStartingField = useIsStartingField('receivedAt');
  useEffect(() => {
    if (isStartingField) box.current?.focus();
  }, [isStartingField]);

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <DateField
          key={timesCleared}
          ref={(element) => {
            ref(element);
            box.current = element;
          }}
          mode="datetime"
          label={t('jobs.label.receivedAt')}
          hint={t('jobEditor.received.hint')}
          error={fieldState.error?.message}
          value={isIncomplete ? '' : value}
          onChange={onChange}
          onLeave={(isHalfFilled) => {
            if (isHalfFilled) onChange(INCOMPLETE_TIME);
            else if (isIncomplete) onChange('');
          }}
        />
      </View>
      {value !== '' && (
        <View className="mt-6">
          <IconOnlyButton
            label={t('jobEditor.received.clear')}
            icon="close"
            onPress={() => {
              onChange('');
              setTimesCleared(timesCleared + 1);
            }}
          />
        </View>
      )}
    </View>
  );
}
