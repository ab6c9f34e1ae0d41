import { startTransition, useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import type { Picking } from '@/lib/hooks/plan/usePicking';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { dayText } from '@/lib/jobs/jobText';
import { waitingJobsOf } from '@/lib/plan/stops';

interface ChooserHeaderProps {
  planner: Planner;
  picking: Picking;
  onSearch: (query: string) => void;
}

function QuickChoices({ picking }: { picking: Picking }) {
  const { t } = useTranslation();
  const { jobs, picks, suggested, isSuggestion, choose } = picking;
  const isSuggested = isSuggestion && suggested.length > 0;
  if (suggested.length === 0 && !picking.canChooseAll) return null;
  return (
    <ChipGroup label={t('plan.pick.choices')}>
      {suggested.length > 0 && (
        <Chip
          isStretched
          label={t('plan.pick.choice.suggested')}
          isChosen={isSuggested}
          onPress={picking.chooseSuggestion}
        />
      )}
      {picking.canChooseAll && (
        <Chip
          isStretched
          label={t('plan.pick.choice.all')}
          isChosen={!isSuggested && picks.length === jobs.length}
          onPress={() => choose(jobs.map(({ id }) => id))}
        />
      )}
      <Chip
        isStretched
        label={t('plan.pick.choice.none')}
        isChosen={picks.length === 0}
        onPress={() => choose([])}
      />
    </ChipGroup>
  );
}

export function ChooserHeader(props: ChooserHeaderProps) {
  const { planner, picking, onSearch } = props;
  const { t } = useTranslation();
  // Kept here, so that a keystroke shows before the list is filtered.
  const [typed, setTyped] = useState('');
  const { earlier, view } = planner;
  const leftOver = earlier ? waitingJobsOf(earlier.view) : [];
  return (
    <View className="gap-3 pb-3">
      {earlier && leftOver.length > 0 && (
        <Banner
          variant="plain"
          icon="history"
          title={t('plan.pick.leftOver', {
            count: leftOver.length,
            day: dayText(earlier.day),
          })}
          actionLabel={t('plan.pick.chooseLeftOver')}
          onPress={() =>
            picking.chooseFirst(leftOver.map((it) => it.planned.jobId))
          }
        />
      )}
      <SearchBox
        label={t('jobs.search')}
        placeholder={t('jobs.searchPlaceholder')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          startTransition(() => onSearch(text));
        }}
      />
      <QuickChoices picking={picking} />
      {!view && picking.suggested.length === 0 && (
        <Text tone="muted">{t('plan.pick.nothingSuggested')}</Text>
      )}
    </View>
  );
}
