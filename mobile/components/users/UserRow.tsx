import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { lastCallOf } from '@/lib/office/lastCall';

import { UserTags } from './UserTags';
import { type WorkloadProps, useWorkloadLink } from './useWorkloadLink';

function JobsButton(props: WorkloadProps) {
  const { count, label, spokenLabel, open } = useWorkloadLink(props);
  if (count === 0) return null;
  return (
    <Button
      label={label}
      spokenLabel={spokenLabel}
      icon={props.kind === 'overdue' ? 'warning' : undefined}
      variant="secondary"
      size="small"
      onPress={open}
    />
  );
}

interface UserRowProps {
  user: UserWithWorkload;
  /** When the list was read. */
  now: number;
  onOpen: (user: UserWithWorkload) => void;
}

/** A user in a phone's list. */
export function UserRow({ user, now, onOpen }: UserRowProps) {
  const { t } = useTranslation();
  const { text, isSilent } = lastCallOf(user, now);
  const call = t('workloads.call.label', { when: text });
  return (
    <View>
      <ListRow
        title={user.name}
        lines={isSilent ? [user.email] : [user.email, call]}
        onPress={() => onOpen(user)}
      >
        <Tag label={t(`office.users.role.${user.role}`)} />
        <UserTags user={user} />
        {isSilent && (
          <Tag
            label={text}
            variant="danger"
          />
        )}
      </ListRow>
      {user.openJobs > 0 && (
        // It covers the row's divider, and draws its own below the buttons.
        <View className="-mt-0.5 flex-row flex-wrap gap-2 border-b border-line bg-page pb-3">
          <JobsButton
            user={user}
            kind="open"
          />
          <JobsButton
            user={user}
            kind="overdue"
          />
        </View>
      )}
    </View>
  );
}
