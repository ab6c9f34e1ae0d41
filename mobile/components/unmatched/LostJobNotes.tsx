import { useState } from 'react';

import { View } from 'react-native';

import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type UnmatchedDetail, agreementWith } from '@psf/core';

import { ClientDialog } from '@/components/office/ClientDialog';
import { Banner } from '@/components/ui/Banner';
import { useLikelyJobs } from '@/lib/hooks/office/useUnmatched';
import type { JobValues } from '@/lib/office/jobForm';

import { DecisionBanner } from './DecisionBanner';

interface LostJobNotesProps {
  unmatched: UnmatchedDetail;
  form: UseFormReturn<JobValues>;
}

/** What to know before making a job from an attempt's snapshot. */
export function LostJobNotes({ unmatched, form }: LostJobNotesProps) {
  const { t } = useTranslation();
  const { basis } = unmatched.attempt;
  const { clientName = '' } = basis;
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const [isAddingClient, setIsAddingClient] = useState(false);
  // The office may have typed the lost job in again already.
  const twin = useLikelyJobs(unmatched.id).data?.find((job) => {
    const { caseNumber, recipient } = agreementWith(basis, job);
    return caseNumber && recipient && job.id !== unmatched.lostJob.id;
  });

  if (unmatched.status !== 'waiting') {
    return <DecisionBanner unmatched={unmatched} />;
  }
  return (
    <View className="gap-2">
      <Banner
        variant="plain"
        title={t('unmatched.make.note', { count: unmatched.siblingCount + 1 })}
        detail={t('unmatched.make.noteDetail')}
      />
      {twin && (
        <Banner
          title={t('unmatched.make.twin', {
            caseNumber: twin.caseNumber,
            recipientName: twin.recipientName,
          })}
          detail={t('unmatched.make.twinDetail')}
        />
      )}
      {clientName !== '' && clientId === '' && (
        <Banner
          title={t('unmatched.make.clientGone', { name: clientName })}
          actionLabel={t('unmatched.make.addClient')}
          onPress={() => setIsAddingClient(true)}
        />
      )}
      {isAddingClient && (
        <ClientDialog
          suggestedName={clientName}
          onSaved={({ id }) => {
            form.setValue('clientId', id, {
              shouldDirty: true,
              shouldValidate: true,
            });
            setIsAddingClient(false);
          }}
          onClose={() => setIsAddingClient(false)}
        />
      )}
    </View>
  );
}
