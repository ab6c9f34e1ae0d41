import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Decision, Job, Mailing } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useKeptReason } from '@/lib/hooks/office/useUnsavedForms';
import { useSession } from '@/lib/hooks/useSession';
import { dayText } from '@/lib/jobs/jobText';
import { mailingLines, mailingTitle } from '@/lib/mailings/mailingText';
import type { ServiceToMail } from '@/lib/mailings/serviceToMail';
import { timeOnJob } from '@/lib/utils/timeText';

import { TooEarlyBanner } from './TooEarlyBanner';
import { VoidMailingDialog } from './VoidMailingDialog';

interface MailingCardProps {
  mailing: Mailing;
  job: Job;
  service: ServiceToMail | null;
  onVoid: (reason: string) => Promise<unknown>;
}

export function MailingCard({
  mailing,
  job,
  service,
  onVoid,
}: MailingCardProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isVoiding, setIsVoiding] = useState(
    Boolean(useKeptReason(mailing.id))
  );
  const { date, recording, voiding } = mailing;
  const mayVoid = user?.role === 'coordinator' || user?.id === recording.userId;
  const whoAndWhen = ({ userName, at }: Decision) => ({
    name: userName,
    time: timeOnJob(at, job.zoneOffsets),
  });
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row flex-wrap justify-between gap-2">
          <Text
            variant="heading"
            tone={voiding ? 'muted' : 'strong'}
            isStruckOut={voiding !== null}
            className="shrink"
          >
            {mailingTitle(mailing)}
          </Text>
          {voiding && (
            <Tag
              label={t('amendments.mark.void')}
              variant="neutral"
            />
          )}
        </View>
        <Text
          selectable
          tone={voiding ? 'muted' : 'ink'}
        >
          {mailingLines(mailing).join('\n')}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {t('mailings.summary.recording', whoAndWhen(recording))}
        </Text>
        {voiding && (
          <Text
            variant="label"
            tone="strong"
          >
            {t('mailings.summary.voiding', {
              ...whoAndWhen(voiding),
              reason: voiding.reason,
            })}
          </Text>
        )}
      </View>
      {!voiding && job.mailingDueDate && (
        <TooEarlyBanner
          date={date}
          service={service}
        />
      )}
      {!voiding && mayVoid && (
        <Button
          label={t('mailings.void.action')}
          spokenLabel={t('mailings.void.spoken', { date: dayText(date) })}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => setIsVoiding(true)}
        />
      )}
      {isVoiding && (
        <VoidMailingDialog
          mailing={mailing}
          onVoid={onVoid}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Card>
  );
}
