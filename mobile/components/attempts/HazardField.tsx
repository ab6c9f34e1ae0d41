import { useState } from 'react';

import { t } from 'i18next';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';

import { useAttemptContext, useFieldError } from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';

/** A warning for whoever goes next. One that will be sent is never out of sight. */
export function HazardField() {
  const { control } = useAttemptContext().controller.form;
  const { value, onChange } = useController({ control, name: 'hazard' }).field;
  const error = useFieldError('hazard');
  const [openedBy, setOpenedBy] = useState<'draft' | 'tap' | null>(
    value ? 'draft' : null
  );

  if (!openedBy) {
    return (
      <Button
        label={t('attempts.hazard.report')}
        variant="secondary"
        size="small"
        icon="warning"
        className="self-start"
        onPress={() => setOpenedBy('tap')}
      />
    );
  }
  return (
    <ScrollTarget name="hazard">
      <Input
        multiline
        autoFocus={openedBy === 'tap'}
        label={t('attempts.hazard.label')}
        hint={t('attempts.hazard.hint')}
        placeholder={t('attempts.hazard.placeholder')}
        error={error}
        value={value}
        onChangeText={onChange}
        autoComplete="off"
      />
    </ScrollTarget>
  );
}
