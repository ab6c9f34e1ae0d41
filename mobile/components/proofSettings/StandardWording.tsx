import { useState } from 'react';

import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Wording } from '@psf/core';

import { FormSection } from '@/components/office/FormSection';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import {
  type WordingValues,
  differsFromStandard,
  followsGeneral,
} from '@/lib/office/wordingForm';

interface StandardWordingProps {
  form: UseFormReturn<WordingValues>;
  wording: Wording;
}

/** Where the standard wording comes from, and the way back to it. */
export function StandardWording({ form, wording }: StandardWordingProps) {
  const { t } = useTranslation();
  const { law, standard } = wording;
  const [closing, hasNotaryBlock] = useWatch({
    control: form.control,
    name: ['closing', 'hasNotaryBlock'],
  });
  const [isAsking, setIsAsking] = useState(false);
  const source = followsGeneral(wording) ? 'followsGeneral' : 'general';
  const close = () => setIsAsking(false);

  const putBack = () => {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('closing', standard.closing, asTyped);
    form.setValue('hasNotaryBlock', standard.hasNotaryBlock, asTyped);
    close();
  };

  return (
    <FormSection title={t('wordings.standard.title')}>
      <Text tone="muted">
        {law
          ? t('wordings.standard.law', { law })
          : t(`wordings.standard.${source}`)}
      </Text>
      {differsFromStandard({ closing, hasNotaryBlock }, wording) && (
        <Button
          label={t('wordings.standard.putBack')}
          variant="outline"
          size="small"
          className="self-start"
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Dialog
          title={t('wordings.standard.confirmTitle')}
          message={t(
            standard.hasNotaryBlock
              ? 'wordings.standard.confirmWithNotary'
              : 'wordings.standard.confirmWithoutNotary'
          )}
          onDismiss={close}
          actions={[
            { label: t('office.goBack'), onPress: close },
            {
              label: t('wordings.standard.confirm'),
              variant: 'primary',
              onPress: putBack,
            },
          ]}
        >
          <Text
            variant="caption"
            tone="strong"
          >
            {standard.closing}
          </Text>
        </Dialog>
      )}
    </FormSection>
  );
}
