import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showConfirmation } from '@/components/ui/toast';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { type Order, setSkipped } from '@/lib/plan/planChanges';
import { progressText } from '@/lib/plan/planText';
import { type PlanView, type StopAhead, legsOf } from '@/lib/plan/stops';

import { ListHeading } from './ListHeading';
import { LocationWait } from './LocationWait';
import { PassedStops } from './PassedStops';
import { FinishedFooter, NextStopFooter } from './PlanFooter';
import { PlanMenu } from './PlanMenu';
import { PlanNotices } from './PlanNotices';
import { RouteSheet } from './RouteSheet';
import { StopCard } from './StopCard';
import { StopSheet } from './StopSheet';
import { useScrollToTop } from './useScrollToTop';

interface StopListProps {
  planner: Planner;
  view: PlanView;
}

/** Today's plan: the next stop, those after it, and what is skipped or done. */
export function StopList({ planner, view }: StopListProps) {
  const { t } = useTranslation();
  const { workload, now, start, change } = planner;
  const { ahead, skipped, done, departures, moved } = view;
  const [sheet, setSheet] = useState<'menu' | 'route' | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [wantedOrder, setWantedOrder] = useState<Order | null>(null);
  const [next] = ahead;
  const opened = ahead.find(({ id }) => id === openedId);
  if (openedId && !opened) setOpenedId(null);
  if (sheet === 'route' && !next) setSheet(null);
  const legs = legsOf(view, workload, start);
  const scrolling = useScrollToTop<StopAhead>(
    [next?.id, departures.length, moved.length].join()
  );

  function handleSkip(stop: StopAhead) {
    change((plan) => setSkipped(plan, stop, true));
    showConfirmation(t('plan.stop.isSkipped'));
  }

  function handleEnd() {
    planner.end();
    showConfirmation(t('plan.end.done'));
  }

  const actions = next ? (
    <NextStopFooter stop={next} />
  ) : (
    <FinishedFooter onEnd={handleEnd} />
  );
  const locating = wantedOrder && (
    <LocationWait
      onRead={(reading) => {
        setWantedOrder(null);
        planner.orderFrom(reading, wantedOrder);
        showConfirmation(t('plan.menu.reordered'));
      }}
    />
  );
  const isAllDone = done.length > 0 && skipped.length === 0;

  return (
    <Screen
      isList
      title={t('plan.title')}
      subtitle={progressText(view, legs)}
      action={
        <IconOnlyButton
          label={t('plan.menu.title')}
          icon="more"
          onPress={() => setSheet('menu')}
        />
      }
      footer={locating ?? actions}
    >
      <CardList
        {...scrolling}
        data={ahead}
        renderItem={({ item: stop, index }) => (
          <>
            {index === 0 && (
              <ListHeading
                title={t('plan.stop.next')}
                detail={t('plan.straightLines')}
                action={
                  ahead.length > 1 && (
                    <Button
                      label={t('plan.route.title')}
                      variant="secondary"
                      size="compact"
                      onPress={() => setSheet('route')}
                    />
                  )
                }
              />
            )}
            {index === 1 && <ListHeading title={t('plan.stop.later')} />}
            <StopCard
              {...{ stop, workload, now }}
              number={done.length + index + 1}
              leg={legs[index] ?? null}
              isNext={index === 0}
              onSkip={() => handleSkip(stop)}
              onOptions={() => setOpenedId(stop.id)}
            />
          </>
        )}
        ListHeaderComponent={
          <View
            aria-live="polite"
            className="gap-2 pb-1"
          >
            <PlanNotices {...{ planner, view }} />
          </View>
        }
        ListEmptyComponent={
          <Notice
            message={t(`plan.finished.${isAllDone ? 'done' : 'noneLeft'}`)}
          />
        }
        ListFooterComponent={<PassedStops {...{ view, change }} />}
      />
      {opened && (
        <StopSheet
          stop={opened}
          {...{ view, change }}
          onSkip={() => handleSkip(opened)}
          onClose={() => setOpenedId(null)}
        />
      )}
      {sheet === 'route' && !opened && (
        <RouteSheet
          {...{ view, legs }}
          onOpen={setOpenedId}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'menu' && (
        <PlanMenu
          view={view}
          onReorder={setWantedOrder}
          onEnd={handleEnd}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
