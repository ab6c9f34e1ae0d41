import { View } from 'react-native';

import { t } from 'i18next';

import type { UserWithWorkload } from '@psf/core';

import { CellText } from '@/components/table/CellText';
import type { Column } from '@/components/table/Table';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { lastCallOf } from '@/lib/office/lastCall';

import { UserTags } from './UserTags';
import { type WorkloadProps, useWorkloadLink } from './useWorkloadLink';

function JobCount(props: WorkloadProps) {
  const { count, spokenLabel, open } = useWorkloadLink(props);
  if (count === 0) return <CellText tone="muted">0</CellText>;
  return (
    <Pressable
      role="link"
      aria-label={spokenLabel}
      onPress={open}
      className="flex-1 items-end justify-center self-stretch active:opacity-70 web:-outline-offset-2"
    >
      <CellText
        variant="tag"
        tone={props.kind === 'overdue' ? 'danger' : 'accent'}
        className="underline"
      >
        {count}
      </CellText>
    </Pressable>
  );
}

/** `now` is when the list was read. */
export const userColumns = (now: number): Column<UserWithWorkload>[] => [
  {
    key: 'name',
    title: t('office.users.label.name'),
    share: 5,
    cell: (user) => (
      <>
        <CellText variant="label">{user.name}</CellText>
        <View className="flex-row gap-1">
          <UserTags user={user} />
        </View>
      </>
    ),
  },
  {
    key: 'email',
    title: t('office.users.label.email'),
    share: 4,
    cell: ({ email }) => email,
  },
  {
    key: 'role',
    title: t('office.users.label.role'),
    width: 104,
    cell: ({ role }) => t(`office.users.role.${role}`),
  },
  {
    key: 'lastCall',
    title: t('workloads.column.lastCall'),
    width: 172,
    cell(user) {
      const { text, isSilent } = lastCallOf(user, now);
      return isSilent ? (
        <View>
          <Tag
            label={text}
            variant="danger"
          />
        </View>
      ) : (
        text
      );
    },
  },
  ...(['open', 'overdue'] as const).map((kind): Column<UserWithWorkload> => ({
    key: kind,
    title: t(`workloads.column.${kind}`),
    width: 88,
    isRightAligned: true,
    hasControls: true,
    cell: (user) => (
      <JobCount
        user={user}
        kind={kind}
      />
    ),
  })),
];
