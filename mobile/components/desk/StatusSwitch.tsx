import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { JOB_STATUSES } from '@psf/core';

import { asChoice } from '@/components/ui/ChoiceRow';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

import type { ListProps } from './types';

/** The desk's filter of status, one click for each. */
export function StatusSwitch({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('jobs.filterLabel')}
      className="flex-row rounded-full bg-soft"
    >
      {[undefined, ...JOB_STATUSES].map((status) => {
        const label = t(status ? `jobs.status.${status}` : 'jobs.filter.all');
        const isChosen = status === filter.status;
        return (
          <Pressable
            key={label}
            {...asChoice({
              label,
              isChosen,
              onPress: () => setFilter({ status }),
            })}
            className={clsx(
              'min-h-8 min-w-11 items-center justify-center rounded-full border px-2.5 active:opacity-70',
              isChosen
                ? 'border-accent bg-chosen'
                : 'border-transparent web:hover:bg-hover'
            )}
          >
            <Text
              variant="label"
              tone={isChosen ? 'strong' : 'muted'}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
