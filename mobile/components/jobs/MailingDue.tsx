import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { mailingDueOf } from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';

interface MailingDueProps {
  job: PhoneJob;
  /** It may come from a service that only this phone has yet. */
  dueDate: string;
}

export function MailingDue({ job, dueDate }: MailingDueProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, variant } = mailingDueOf(dueDate, useToday(job.zoneOffsets));
  if (job.isNoLongerAssigned) return null;
  const isServiceSent = job.mailingDueDate !== null;
  return (
    <View className="gap-3">
      <Banner
        variant={variant}
        title={text}
        detail={t(
          isServiceSent ? 'mailings.dueDetail' : 'mailings.waitsForService'
        )}
      />
      {isServiceSent && (
        <Button
          label={t('mailings.record')}
          icon="mail"
          variant="outline"
          onPress={() =>
            navigation.navigate('RecordMailing', { jobId: job.id })
          }
        />
      )}
    </View>
  );
}
