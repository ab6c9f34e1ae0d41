import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { JobChooser } from '@/components/plan/JobChooser';
import { StopList } from '@/components/plan/StopList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePlan } from '@/lib/hooks/plan/usePlan';
import { useOwnsOutbox } from '@/lib/hooks/useOwnsOutbox';

function TodaysPlan() {
  const planner = usePlan();
  const { view } = planner;
  if (!view) return <JobChooser planner={planner} />;
  return <StopList {...{ planner, view }} />;
}

/** Today's stops or, until there are any, the choice of jobs. */
export function PlanScreen() {
  const { t } = useTranslation();
  if (useOwnsOutbox()) return <TodaysPlan />;
  return (
    <Screen title={t('plan.title')}>
      <Notice
        message={t('plan.otherTab')}
        detail={t('plan.otherTabDetail')}
      />
    </Screen>
  );
}

export function AddToPlanScreen({ navigation }: ScreenProps<'AddToPlan'>) {
  return (
    <JobChooser
      planner={usePlan()}
      onDone={navigation.goBack}
    />
  );
}
