import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { SearchBox } from '@/components/ui/SearchBox';
import type { Option } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { findOptions } from '@/lib/office/choiceSearch';
import { UNASSIGNED } from '@/lib/office/jobForm';
import { assigneeOptions } from '@/lib/office/people';

import { QueryPlaceholder } from './QueryPlaceholder';

const MAX_SHOWN = 8;

export const assigneeIdOf = (choice: string) =>
  choice === UNASSIGNED ? null : choice;

interface AssigneeChoicesProps {
  label: string;
  /** Whoever has the jobs now, and so is not offered. Null for nobody. */
  holderId: string | null;
  /** Offered last. */
  otherChoice?: Option;
  value: string | undefined;
  onChange: (choice: string) => void;
  /** The user has tried to go on without choosing. */
  isMissed: boolean;
}

/** Who can take jobs, with what each has. It opens no sheet, so it fits in a dialog. */
export function AssigneeChoices({
  label,
  holderId,
  otherChoice,
  value,
  onChange,
  isMissed,
}: AssigneeChoicesProps) {
  const { t } = useTranslation();
  const query = useUsers();
  const [search, setSearch] = useState('');
  const users = query.data ?? [];
  const people = assigneeOptions(users).filter((it) => it.value !== holderId);
  const found = search.trim() ? findOptions(people, search) : people;
  const first = found.slice(0, MAX_SHOWN);
  const chosen = people.filter(
    (it) => it.value === value && !first.includes(it)
  );
  const withJobs = ({ value: id, label: name }: Option) => ({
    value: id,
    label: t('workloads.assignee.withJobs', {
      name,
      total: users.find((it) => it.id === id)?.openJobs ?? 0,
    }),
  });
  const options = [
    ...[...first, ...chosen].map(withJobs),
    ...(holderId ? [{ value: UNASSIGNED, label: t('jobs.unassigned') }] : []),
    ...(otherChoice ? [otherChoice] : []),
  ];

  if (!query.data) {
    return (
      <QueryPlaceholder
        query={query}
        offlineMessage={t('office.form.choicesOffline')}
      />
    );
  }
  return (
    <Field
      label={label}
      error={isMissed && !value ? t('workloads.assignee.choose') : undefined}
    >
      <View className="gap-2 pt-1">
        {people.length > MAX_SHOWN && (
          <SearchBox
            label={t('workloads.assignee.search')}
            value={search}
            onChangeText={setSearch}
            onSubmitEditing={() =>
              search.trim() && first[0] && onChange(first[0].value)
            }
          />
        )}
        <ChipGroup label={label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isChosen={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipGroup>
        {found.length !== first.length && (
          <Text
            variant="caption"
            tone="muted"
          >
            {t('common.searchForMore', { count: found.length - first.length })}
          </Text>
        )}
      </View>
    </Field>
  );
}
