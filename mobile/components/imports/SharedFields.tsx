import { View } from 'react-native';

import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientPicker } from '@/components/office/ClientPicker';
import { FormSelect } from '@/components/office/FormSelect';
import { ReceivedField } from '@/components/office/ReceivedField';
import { UserDialog } from '@/components/office/UserDialog';
import { FormDate } from '@/components/ui/FormDate';
import { FormInput } from '@/components/ui/FormInput';
import { useIsAtDesk } from '@/components/ui/desk';
import { useUsers } from '@/lib/hooks/office/useUsers';
import { type JobValues, UNASSIGNED } from '@/lib/office/jobForm';
import { assigneeOptions } from '@/lib/office/people';

const FIELD = 'max-w-full grow basis-[11.5rem]';

/** What every job of the import gets, or each whose row gives none. */
export function SharedFields({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  const users = useUsers();
  const serverId = useWatch({ control, name: 'assignedUserId' });
  const fallback = t('imports.shared.fallback');
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-4">
      <View className={FIELD}>
        <ClientPicker
          control={control}
          name="clientId"
        />
      </View>
      <View className={FIELD}>
        <FormSelect
          control={control}
          name="assignedUserId"
          label={t('imports.field.server')}
          hint={fallback}
          options={[
            ...assigneeOptions(users.data ?? [], serverId),
            { value: UNASSIGNED, label: t('jobs.unassigned') },
          ]}
          source={users}
          addAction={{ label: t('office.users.add'), Dialog: UserDialog }}
        />
      </View>
      <View className={FIELD}>
        <FormDate
          control={control}
          name="dueDate"
          label={t('jobs.label.dueDate')}
          hint={fallback}
        />
      </View>
      <View className="max-w-full grow basis-[13rem]">
        <FormInput
          control={control}
          name="documents"
          label={t('jobs.label.documents')}
          hint={fallback}
          placeholder={t('office.form.oneEachLine')}
          multiline
          style={{ minHeight: isAtDesk ? 36 : 48 }}
        />
      </View>
      <View className="max-w-full grow basis-[17rem]">
        <ReceivedField control={control} />
      </View>
    </View>
  );
}
