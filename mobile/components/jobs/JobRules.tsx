import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job, Rule } from '@psf/core';

import { Section } from '@/components/ui/Section';
import { rulesForVisit } from '@/lib/attempts/doorAddress';
import { type JobPlace, placesToTry } from '@/lib/jobs/jobPlaces';
import { groupByRules, placeNames } from '@/lib/jobs/placeRules';

import { FittingRules } from './RulesSummary';

interface JobRulesProps {
  job: Job;
  places: JobPlace[];
  rules: readonly Rule[];
}

/** One summary, or one for each set of addresses whose rules differ. */
export function JobRules({ job, places, rules }: JobRulesProps) {
  const { t } = useTranslation();
  const groups = groupByRules(job, rules, placesToTry(places));
  return (
    <View className="gap-5">
      {groups.map((group) => {
        const [{ key, address }] = group;
        const title =
          groups.length === 1
            ? t('jobs.rules.title')
            : t('jobs.address.rulesAt', { addresses: placeNames(group) });
        return (
          <Section
            key={key}
            title={title}
          >
            <FittingRules
              rules={rulesForVisit(rules, job, address)}
              job={job}
            />
          </Section>
        );
      })}
    </View>
  );
}
