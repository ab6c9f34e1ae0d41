import { useEffect, useId } from 'react';

import { useLinkBuilder } from '@react-navigation/native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { bringIntoView } from '@/components/ui/webFocus';
import type { Place } from '@/lib/office/places';

interface SidebarLinkProps {
  place: Place;
  count?: number;
  isCurrent: boolean;
  onOpen: (place: Place) => void;
}

export function SidebarLink({
  place,
  count,
  isCurrent,
  onOpen,
}: SidebarLinkProps) {
  const { t } = useTranslation();
  const { buildHref } = useLinkBuilder();
  const name = t(`navigation.place.${place.id}`);
  const total = count?.toLocaleString('en-US');
  const id = useId();
  useEffect(() => bringIntoView(isCurrent ? id : undefined), [isCurrent, id]);
  const isLate = place.id === 'overdue';
  return (
    <Pressable
      id={id}
      href={buildHref(place.target.name, place.target.params)}
      aria-label={
        total ? t('navigation.counted', { place: name, total }) : name
      }
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => onOpen(place)}
      className={clsx(
        'min-h-8 flex-row items-center gap-2 rounded-sm border px-2.5 active:opacity-70 web:-outline-offset-2',
        isCurrent
          ? 'border-line bg-page'
          : 'border-transparent web:hover:bg-hover'
      )}
    >
      <Text
        variant={isCurrent ? 'tag' : 'label'}
        tone={isCurrent ? 'accent' : 'ink'}
        className="flex-1"
      >
        {name}
      </Text>
      {total !== undefined && (
        <Text
          variant={count ? 'tag' : 'caption'}
          tone={count ? (isLate ? 'danger' : 'strong') : 'muted'}
          className="tabular-nums"
        >
          {total}
        </Text>
      )}
    </Pressable>
  );
}
