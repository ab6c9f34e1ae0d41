import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { type BulkAction, STATUS_ACTIONS } from '@/lib/desk/bulkActions';
import { NO_SERVER } from '@/lib/desk/listFilter';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { assigneeOptions } from '@/lib/office/people';

import { MissingOptions } from './ListFilters';
import { Menu } from './Menu';

interface BulkButtonsProps {
  isDisabled: boolean;
  onAsk: (action: BulkAction) => void;
}

export function BulkButtons({ isDisabled, onAsk }: BulkButtonsProps) {
  const { t } = useTranslation();
  const users = useUsers();
  const button = (label: string, onPress: () => void, isMain = false) => (
    <Button
      label={label}
      variant={isMain ? 'primary' : 'outline'}
      size="snug"
      disabled={isDisabled}
      onPress={onPress}
    />
  );
  const optionFor = <Kind extends BulkAction['kind']>(value: Kind) => ({
    value,
    label: t(`desk.bulk.${value as BulkAction['kind']}.confirm`),
  });
  function askToAssign(userId: string) {
    const user = users.data?.find(({ id }) => id === userId);
    onAsk(
      user ? { kind: 'assign', userId, name: user.name } : { kind: 'unassign' }
    );
  }
  return (
    <>
      <Menu
        title={t('desk.bulk.reassign')}
        options={[
          ...assigneeOptions(users.data ?? []),
          { value: NO_SERVER, label: t('jobs.unassigned') },
        ]}
        isSearchable
        notice={<MissingOptions source={users} />}
        onChoose={askToAssign}
      >
        {(open) => button(t('desk.bulk.reassign'), open, true)}
      </Menu>
      {button(t('jobs.label.dueDate'), () => onAsk({ kind: 'dueDate' }))}
      <Menu
        title={t('jobs.label.isRush')}
        options={(['rush', 'unrush'] as const).map(optionFor)}
        onChoose={(kind) => onAsk({ kind })}
      >
        {(open) => button(t('jobs.label.isRush'), open)}
      </Menu>
      <Menu
        title={t('jobs.filterLabel')}
        options={STATUS_ACTIONS.map(optionFor)}
        onChoose={(kind) => onAsk({ kind })}
      >
        {(open) => button(t('jobs.filterLabel'), open)}
      </Menu>
    </>
  );
}
