import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { type Picking, usePicking } from '@/lib/hooks/plan/usePicking';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { MAX_STOPS, addJobs } from '@/lib/plan/planChanges';

import { ChooserHeader } from './ChooserHeader';
import { FooterNote } from './FooterNote';
import { JobChoice } from './JobChoice';
import { ListHeading } from './ListHeading';
import { LocationWait } from './LocationWait';

interface JobChooserProps {
  planner: Planner;
  onDone?: () => void;
}

function ChooserFooter(props: JobChooserProps & { picking: Picking }) {
  const { planner, picking, onDone } = props;
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);
  const { view } = planner;
  const { picks, stopCount, leftOutCount } = picking;
  const excess = stopCount - MAX_STOPS;
  const isReady = picks.length > 0 && excess <= 0;
  // Jobs that join a route under way are fitted into it, with no new reading.
  const needsLocation = !view?.ahead.length;

  if (isLocating && !isReady) setIsLocating(false);
  if (isLocating) {
    return (
      <LocationWait
        onRead={(reading) => {
          setIsLocating(false);
          planner.orderFrom(reading, 'shortest', picks);
          onDone?.();
        }}
      />
    );
  }

  function handlePress() {
    if (needsLocation) return setIsLocating(true);
    planner.change((plan, workload) => addJobs(plan, workload, picks));
    onDone?.();
  }

  return (
    <>
      {excess > 0 && (
        <FooterNote
          tone="danger"
          text={t('plan.pick.overLimit', { count: excess, limit: MAX_STOPS })}
        />
      )}
      {excess <= 0 && !view && leftOutCount > 0 && (
        <FooterNote
          tone="warning"
          text={t('plan.pick.leftOut', { count: leftOutCount })}
        />
      )}
      <Button
        label={
          view
            ? t('plan.pick.add', { count: picks.length })
            : t('plan.pick.plan', { count: stopCount })
        }
        disabled={!isReady}
        onPress={handlePress}
      />
      {needsLocation && <FooterNote text={t('plan.pick.privacy')} />}
    </>
  );
}

/** Chooses the jobs of a new plan or, when today has one, more jobs for it. */
export function JobChooser({ planner, onDone }: JobChooserProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const picking = usePicking(planner, query);
  const { workload, now, view } = planner;
  const { jobs, listed, suggested, chosen } = picking;
  const title = t(view ? 'plan.pick.addTitle' : 'plan.pick.title');
  const suggestedCount = query
    ? 0
    : listed.filter(({ id }) => suggested.includes(id)).length;

  if (jobs.length === 0) {
    return (
      <Screen title={title}>
        <Notice
          message={t(view ? 'plan.pick.noOtherJobs' : 'plan.pick.noJobs')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isList
      title={title}
      subtitle={t('plan.pick.limit', { limit: MAX_STOPS })}
      footer={<ChooserFooter {...{ planner, picking, onDone }} />}
    >
      <CardList
        data={listed}
        isSearching={query !== ''}
        renderItem={({ item: job, index }) => (
          <>
            {suggestedCount > 0 && index === 0 && (
              <ListHeading
                title={t('plan.pick.suggested')}
                detail={t('plan.pick.suggestedDetail')}
              />
            )}
            {suggestedCount > 0 && index === suggestedCount && (
              <ListHeading title={t('plan.pick.others')} />
            )}
            <JobChoice
              {...{ job, workload, now }}
              isChosen={chosen.has(job.id)}
              onToggle={picking.toggle}
            />
          </>
        )}
        ListHeaderComponent={
          <ChooserHeader
            {...{ planner, picking }}
            onSearch={setQuery}
          />
        }
        ListEmptyComponent={<Notice message={t('jobs.noMatch')} />}
      />
    </Screen>
  );
}
