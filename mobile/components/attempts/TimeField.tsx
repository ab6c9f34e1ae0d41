import { t } from 'i18next';
import { useWatch } from 'react-hook-form';

import { zoneNameOf } from '@psf/core';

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
  const { controller } = useAttemptContext();
  const { control } = controller.form;
  const partialTime = useWatch({ control, name: 'partialTime' });
  const attemptedAt = useAttemptState(({ draft }) => draft.attemptedAt);
  const zone = useAttemptState(({ draft }) => draft.basis.zoneOffsets);
  const changedFrom = useAttemptState(({ draft, recordedAt }) =>
    draft.isTimeEdited ? recordedAt : null
  );
  const error = useFieldError('editedTime');

  return (
    <ScrollTarget name="editedTime">
      <DateField
        mode="datetime"
        label={t('attempts.time')}
        hint={
          changedFrom === null
            ? zone && zoneNameOf(attemptedAt, zone)
            : t('attempts.timeChanged', {
                time: recordedTime(changedFrom, 'time', zone),
              })
        }
        error={error}
        value={partialTime ?? toLocalTime(attemptedAt)}
        onChange={controller.setLocalTime}
      />
    </ScrollTarget>
  );
}
