import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { showConfirmation } from '@/components/ui/toast';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { setSkipped } from '@/lib/plan/planChanges';
import { attemptText, stopTitle } from '@/lib/plan/planText';
import type { PlanView } from '@/lib/plan/stops';

import { ListHeading } from './ListHeading';

interface PassedStopsProps {
  view: PlanView;
  change: Planner['change'];
}

/** The stops that were skipped, and the jobs that are done. */
export function PassedStops({ view, change }: PassedStopsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { skipped, done } = view;
  const finished = [...done, ...skipped].flatMap((stop) => stop.finished);
  return (
    <View className="gap-5 pt-5">
      {skipped.length > 0 && (
        <View>
          <ListHeading title={t('plan.stop.skipped')} />
          {skipped.map((stop) => (
            <ListRow
              key={stop.id}
              title={stopTitle(stop)}
              lines={stop.waiting.map(({ known }) => known.job.recipientName)}
              trailing={
                <Button
                  label={t('plan.stop.putBack')}
                  spokenLabel={t('plan.stop.putBackSpoken', {
                    address: stopTitle(stop),
                  })}
                  variant="secondary"
                  size="small"
                  onPress={() => {
                    change((plan) => setSkipped(plan, stop, false));
                    showConfirmation(t('plan.stop.isPutBack'));
                  }}
                />
              }
            />
          ))}
        </View>
      )}
      {finished.length > 0 && (
        <View>
          <ListHeading title={t('plan.stop.done')} />
          {finished.map(({ known: { job }, door, attempt }) => (
            <ListRow
              key={job.id}
              title={job.recipientName}
              lines={attempt && [attemptText(attempt, door)]}
              icon="tick"
              onPress={() =>
                navigation.navigate('JobDetail', { jobId: job.id })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}
