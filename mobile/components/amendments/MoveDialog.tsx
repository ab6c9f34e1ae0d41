import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type Job, applyAmendments, isService } from '@psf/core';

import { AddressChoice } from '@/components/attempts/AddressChoice';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { serviceGainedText, serviceLostText } from '@/lib/amendments/jobEffect';
import { type MoveChoice, moveChoices } from '@/lib/amendments/moveChoices';
import { jobHeadingText } from '@/lib/history/amendmentText';
import type { AmendmentSender } from '@/lib/hooks/useAmendmentSender';
import { useJobDetail } from '@/lib/hooks/useJobDetail';

import { AmendmentPrompt } from './AmendmentPrompt';

interface MoveDialogProps {
  sender: AmendmentSender;
  job: Job;
  onClose: () => void;
  onSettled: () => void;
}

/** Confirms a move to this job, and at which address the attempt was made. */
export function MoveDialog({ sender, job, ...exits }: MoveDialogProps) {
  const { t } = useTranslation();
  const attempt = applyAmendments(sender.seen);
  const { job: from } = useJobDetail(attempt.jobId);
  const { choices, likelyId } = moveChoices(sender.seen, job);
  const [chosen, setChosen] = useState<MoveChoice>();
  const stillOffered = choices.find(({ label }) => label === chosen?.label);
  const addressId = stillOffered ? stillOffered.id : likelyId;
  const where = t('amendments.move.where');

  return (
    <AmendmentPrompt
      sender={sender}
      request={{ kind: 'move', jobId: job.id, addressId }}
      {...exits}
    >
      <LabeledValue
        label={t('amendments.move.to')}
        value={jobHeadingText(job)}
      />
      <Field label={where}>
        <View
          role="radiogroup"
          aria-label={where}
          className="gap-2"
        >
          {choices.map((choice) => (
            <AddressChoice
              key={choice.id ?? 'main'}
              label={choice.label}
              detail={choice.detail}
              isChosen={choice.id === addressId}
              onPress={() => setChosen(choice)}
            />
          ))}
        </View>
      </Field>
      {isService(attempt) && (
        <View className="gap-2">
          <Banner
            title={t('amendments.move.leaves')}
            detail={serviceLostText(attempt, from)}
          />
          <Banner
            title={t('amendments.move.joins')}
            detail={serviceGainedText(job)}
          />
        </View>
      )}
    </AmendmentPrompt>
  );
}
