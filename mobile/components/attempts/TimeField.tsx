import { useEffect, useEffectEvent } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasEditedTime } from '@psf/core';

import { DateField } from '@/components/ui/DateField';
import { wallClockOf } from '@/lib/attempts/entries';
import { recordedTime } from '@/lib/utils/timeText';

import { Anchor } from './Anchor';
import { useAttemptState, useErrorAt, useOpenAttempt } from './AttemptContext';

export function TimeField() {
  const { t } = useTranslation();
  const { control } = useOpenAttempt();
  const { field } = useController({ control, name: 'wallClock' });
  const changedFrom = useAttemptState(({ draft }) =>
    hasEditedTime(draft) ? draft.createdAt : null
  );
  const error = useErrorAt('time');

  // The app changes its own time when the server takes that of the fix.
  const filledIn = useAttemptState(({ draft }) =>
    hasEditedTime(draft) ? null : wallClockOf(draft.attemptedAt)
  );
  const show = useEffectEvent((wallClock: string) => {
    if (wallClock !== field.value) field.onChange(wallClock);
  });
  useEffect(() => {
    if (filledIn) show(filledIn);
  }, [filledIn]);

  return (
    <Anchor place="time">
      <DateField
        mode="datetime"
        label={t('attempts.time')}
        hint={
          changedFrom === null
            ? undefined
            : t('attempts.timeChanged', {
                time: recordedTime(changedFrom, 'time'),
              })
        }
        error={error}
        value={field.value}
        onChange={field.onChange}
      />
    </Anchor>
  );
}
