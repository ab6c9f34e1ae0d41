import { type ReactNode, type Ref, useRef } from 'react';

import { ScrollView, View } from 'react-native';

import {
  CommonActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { JOB_QUEUES } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { asChoice } from '@/components/ui/ChoiceRow';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { NO_FILTERS } from '@/lib/desk/listFilter';
import { useQueueCounts } from '@/lib/hooks/office/useQueueCounts';
import {
  type Place,
  QUEUE_PLACES,
  SETUP_PLACES,
  WORK_PLACES,
} from '@/lib/office/places';

import type { ListProps } from './types';

// This screen is Jobs, and has its own New job.
const OTHER_PLACES = [...WORK_PLACES, ...SETUP_PLACES].filter(
  ({ id }) => id !== 'jobs' && id !== 'newJob'
);

function useOpenPlace() {
  const navigation = useNavigation();
  return ({ target }: Place) =>
    navigation.dispatch(CommonActions.navigate(target.name, target.params));
}

interface StripProps {
  ref?: Ref<ScrollView>;
  label: string;
  className: string;
  children: ReactNode;
}

/** One line that runs past the screen's edge, and scrolls sideways. */
function Strip({ ref, label, className, children }: StripProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      className="-mx-6 web:[scrollbar-width:thin]"
    >
      <View
        role="group"
        aria-label={label}
        className={clsx('flex-row', className)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

export function PlaceStrip() {
  const { t } = useTranslation();
  const open = useOpenPlace();
  return (
    <Strip
      label={t('desk.filter.places')}
      className="px-3.5"
    >
      {OTHER_PLACES.map((place) => (
        <Button
          key={place.id}
          label={t(`navigation.place.${place.id}`)}
          variant="ghost"
          size="snug"
          onPress={() => open(place)}
        />
      ))}
    </Strip>
  );
}

/** A queue of jobs narrows this list until it is tapped again. One of attempts opens its own. */
export function QueueStrip({ list: { filter, setFilter } }: ListProps) {
  const { t } = useTranslation();
  const open = useOpenPlace();
  const counts = useQueueCounts(useIsFocused()).data;
  const strip = useRef<ScrollView>(null);

  function pressOf(place: Place, label: string) {
    const queue = JOB_QUEUES.find((name) => name === place.count);
    if (!queue) {
      const onPress = () => open(place);
      return { role: 'button' as const, 'aria-label': label, onPress };
    }
    const isChosen = queue === filter.queue;
    const onPress = () =>
      setFilter({
        ...NO_FILTERS,
        sort: undefined,
        queue: isChosen ? undefined : queue,
      });
    return asChoice({ role: 'checkbox', label, isChosen, onPress });
  }

  return (
    <Strip
      ref={strip}
      label={t('navigation.group.queues')}
      className="gap-2 px-6"
    >
      {QUEUE_PLACES.map((place) => {
        const name = t(`navigation.place.${place.id}`);
        const count = place.count && counts?.[place.count];
        const total = count?.toLocaleString('en-US') ?? '–';
        const isLate = place.id === 'overdue';
        const isChosen =
          filter.queue !== undefined && place.count === filter.queue;
        return (
          <Pressable
            key={place.id}
            {...pressOf(place, t('navigation.counted', { place: name, total }))}
            // After a link or a reload, nothing else says which queue this is.
            onLayout={({ nativeEvent: { layout } }) => {
              const x = layout.x - GUTTER;
              if (isChosen) strip.current?.scrollTo({ x, animated: false });
            }}
            className={clsx(
              'min-h-12 justify-center rounded-md border px-3 active:opacity-70',
              isChosen
                ? 'border-accent bg-chosen'
                : 'border-transparent bg-soft'
            )}
          >
            <Text variant="label">
              {name}
              {'  '}
              <Text
                variant="strong"
                tone={count ? (isLate ? 'danger' : 'strong') : 'muted'}
              >
                {total}
              </Text>
            </Text>
          </Pressable>
        );
      })}
    </Strip>
  );
}
