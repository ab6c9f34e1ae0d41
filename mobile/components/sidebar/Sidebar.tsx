import type { ReactNode } from 'react';

import { ScrollView, View } from 'react-native';

import { useQueryClient } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { officeKeys } from '@/lib/hooks/office/officeKeys';
import { useQueueCounts } from '@/lib/hooks/office/useQueueCounts';
import {
  type Place,
  QUEUE_PLACES,
  SETTINGS_PLACE,
  SETUP_PLACES,
  WORK_PLACES,
} from '@/lib/office/places';

import { Account } from './Account';
import { SidebarLink } from './SidebarLink';

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View
      role="group"
      aria-label={title}
    >
      <Text
        variant="caption"
        tone="muted"
        className="px-2.5 pb-1 pt-4"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface SidebarProps {
  current: Place | undefined;
  onOpen: (place: Place) => void;
  /** Moves the keyboard's focus past the sidebar. */
  onSkip: () => void;
}

export function Sidebar({ current, onOpen, onSkip }: SidebarProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const counts = useQueueCounts();

  const handleOpen = (place: Place) => {
    // A queue's count should agree with the list that is about to be read.
    if (place.count) void counts.refetch({ cancelRefetch: false });
    onOpen(place);
  };
  const linkTo = (place: Place) => (
    <SidebarLink
      key={place.id}
      place={place}
      count={place.count && counts.data?.[place.count]}
      isCurrent={place === current}
      onOpen={handleOpen}
    />
  );

  return (
    <View
      role="navigation"
      aria-label={t('navigation.sidebar')}
      className="w-sidebar border-r border-line bg-soft"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-2.5 px-4.5">
        <View className="size-6 items-center justify-center rounded-sm bg-lime">
          <Icon
            name="tick"
            color="onLime"
            size={16}
          />
        </View>
        <Text
          variant="tag"
          className="shrink"
        >
          {t('common.appName')}
        </Text>
      </View>
      <Button
        label={t('navigation.skip')}
        size="compact"
        className="absolute bottom-full left-2 right-2 web:focus:bottom-auto web:focus:top-3"
        onPress={onSkip}
      />
      <ScrollView contentContainerClassName="px-2 pb-2">
        {WORK_PLACES.map(linkTo)}
        <Group title={t('navigation.group.queues')}>
          {QUEUE_PLACES.map(linkTo)}
          {counts.isError && counts.data && (
            <Text
              role="status"
              variant="caption"
              tone="warning"
              className="px-2.5 py-1"
            >
              {t('navigation.countsOutdated')}
            </Text>
          )}
        </Group>
        <Group title={t('navigation.group.setup')}>
          {SETUP_PLACES.map(linkTo)}
        </Group>
      </ScrollView>
      <View className="border-t border-line p-2">
        {linkTo(SETTINGS_PLACE)}
        <Account
          onSynced={() =>
            void queryClient.invalidateQueries({ queryKey: officeKeys.all })
          }
        />
      </View>
    </View>
  );
}
