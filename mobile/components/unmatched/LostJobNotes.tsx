import { useState } from 'react';

import { View } from 'react-native';

import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UnmatchedDetail } from '@psf/core';

import { ClientDialog } from '@/components/office/ClientDialog';
import { Banner } from '@/components/ui/Banner';
import { useLikelyJobs } from '@/lib/hooks/office/useUnmatched';
import type { JobValues } from '@/lib/office/jobForm';
import { hasDoorAddress, isTwin } from '@/lib/office/unmatched';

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
  const twin = useLikelyJobs(unmatched.id).data?.find(
    (job) => isTwin(basis, job) && job.id !== unmatched.lostJob.id
  );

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
      {hasDoorAddress(basis) && (
        <Banner
          title={t('unmatched.make.doorAddress')}
          detail={t('unmatched.make.doorAddressDetail')}
        />
      )}
      {twin && (
        <Banner
          title={t(
            `unmatched.make.${twin.caseNumber ? 'twin' : 'twinWithoutCase'}`,
            {
              caseNumber: twin.caseNumber,
              recipientName: twin.recipientName,
            }
          )}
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
