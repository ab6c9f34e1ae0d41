import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job, Rule } from '@psf/core';

import { Section } from '@/components/ui/Section';
import { type JobPlace, placesToTry } from '@/lib/jobs/jobPlaces';
import { groupByRules, placeNames } from '@/lib/jobs/placeRules';

import { RulesSummary } from './RulesSummary';

interface JobRulesProps {
  job: Job;
  places: JobPlace[];
  rules: readonly Rule[];
}

/** One summary, or one for each set of addresses whose rules differ. */
export function JobRules({ job, places, rules }: JobRulesProps) {
  const { t } = useTranslation();
  const groups = groupByRules(job, rules, placesToTry(places));
  const { clientId, clientName, recipientKind } = job;
  return (
    <View className="gap-5">
      {groups.map((group) => {
        const [{ key, address }] = group;
        const { state, county = '' } = address;
        const title =
          groups.length === 1
            ? t('jobs.rules.title')
            : t('jobs.address.rulesAt', { addresses: placeNames(group) });
        return (
          <Section
            key={key}
            title={title}
          >
            <RulesSummary
              rules={rules}
              job={{ state, county, clientId, clientName, recipientKind }}
            />
          </Section>
        );
      })}
    </View>
  );
}
