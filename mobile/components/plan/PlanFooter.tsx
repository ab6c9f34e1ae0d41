import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { useDirections } from '@/components/jobs/useDirections';
import { Button } from '@/components/ui/Button';
import { nextStopText } from '@/lib/plan/planText';
import type { StopAhead } from '@/lib/plan/stops';

import { FooterNote } from './FooterNote';
import { AttemptButton } from './StopJobRow';

/** The next stop's two actions, under the thumb wherever the list is scrolled. */
export function NextStopFooter({ stop }: { stop: StopAhead }) {
  const { t } = useTranslation();
  const directions = useDirections();
  const [job] = stop.waiting;
  return (
    <>
      {directions.failure}
      <FooterNote
        tone="strong"
        text={nextStopText(stop)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('jobs.detail.directions')}
          variant="outline"
          className="grow"
          onPress={() => directions.open(stop.door.address)}
        />
        <AttemptButton
          job={job}
          spokenLabel={undefined}
          className="grow"
        />
      </View>
    </>
  );
}

export function FinishedFooter({ onEnd }: { onEnd: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('plan.menu.add')}
        variant="outline"
        className="grow"
        onPress={() => navigation.navigate('AddToPlan')}
      />
      <Button
        label={t('plan.menu.end')}
        className="grow"
        onPress={onEnd}
      />
    </View>
  );
}
