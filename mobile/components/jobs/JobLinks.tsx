import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { ListRow } from '@/components/ui/ListRow';
import { useHasProofs } from '@/lib/hooks/useJobs';

/** The lists that are fetched only when someone opens them. */
export function JobLinks({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProofs = useHasProofs();
  const jobId = job.id;
  return (
    <View className="border-t border-line">
      {hasProofs && job.hasAttempts && (
        <ListRow
          icon="pen"
          title={t('awaitedProofs.link')}
          lines={[t('awaitedProofs.about')]}
          onPress={() => navigation.navigate('Proofs', { jobId })}
        />
      )}
      <ListRow
        icon="timeline"
        title={t('timeline.title')}
        lines={[t('timeline.about')]}
        onPress={() => navigation.navigate('Timeline', { jobId })}
      />
      {(job.status === 'served' || job.isServiceSetAside) && (
        <ListRow
          icon="mail"
          title={t('mailings.title')}
          lines={[t('mailings.about')]}
          onPress={() => navigation.navigate('Mailings', { jobId })}
        />
      )}
    </View>
  );
}
