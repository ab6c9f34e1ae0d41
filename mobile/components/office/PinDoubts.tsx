import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { usePinDoubts } from '@/lib/hooks/office/usePinDoubts';
import { pinDoubtText } from '@/lib/office/pinSourceText';

/** Warns of each of a job's pins that lies outside its county or time zone. */
export function PinDoubts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return usePinDoubts(job).map((doubt, index) => (
    <Banner
      key={index}
      title={pinDoubtText(doubt)}
      detail={t(`addressFiles.doubts.${doubt.field}`)}
      actionLabel={t('addressFiles.doubts.action')}
      onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
    />
  ));
}
