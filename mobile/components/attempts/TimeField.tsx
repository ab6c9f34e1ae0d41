import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasEditedTime } from '@psf/core';

import { DateField } from '@/components/ui/DateField';
import { toLocalTime } from '@/lib/attempts/attemptTime';
import { recordedTime } from '@/lib/utils/timeText';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';

export function TimeField() {
  const { t } = useTranslation();
  const { controller } = useAttemptContext();
  const [attemptedAt, partialTime] = useWatch({
    control: controller.form.control,
    name: ['attemptedAt', 'partialTime'],
  });
  const changedFrom = useAttemptState(({ draft }) =>
    hasEditedTime(draft) ? draft.createdAt : null
  );
  const error = useFieldError('attemptedAt');

  return (
    <ScrollTarget name="attemptedAt">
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
        value={partialTime ?? toLocalTime(attemptedAt)}
        onChange={controller.setLocalTime}
      />
    </ScrollTarget>
  );
}
