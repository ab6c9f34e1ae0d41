import { FlatList } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AttemptRow } from '@/components/history/AttemptRow';
import { FetchNotice } from '@/components/history/FetchNotice';
import { SyncStateTag } from '@/components/sync/SyncStateTag';
import { SCROLL_CONTENT, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { amendmentsOpenTo } from '@/lib/amendments/amendmentRights';
import { toAttemptView } from '@/lib/history/attemptView';
import { useAttemptHistory } from '@/lib/hooks/useAttemptHistory';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useSession } from '@/lib/hooks/useSession';

export default function AttemptHistoryScreen({
  route,
  navigation,
}: ScreenProps<'AttemptHistory'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { rows, status, reload } = useAttemptHistory(jobId);
  const { user } = useSession();
  const canCorrect = rows.some(
    ({ attempt }) =>
      attempt && amendmentsOpenTo(user, attempt).includes('correct')
  );

  return (
    <Screen
      isList
      title={t('jobs.detail.attemptHistory')}
      subtitle={useJobDetail(jobId).job?.recipientName}
    >
      <FlatList
        data={rows}
        tabIndex={0}
        contentContainerStyle={SCROLL_CONTENT}
        ListHeaderComponent={
          <FetchNotice
            subject="attempts"
            status={status}
            isEmpty={rows.length === 0}
            onRetry={reload}
          />
        }
        ListFooterComponent={
          canCorrect ? (
            <Text
              variant="caption"
              tone="muted"
              className="pt-4"
            >
              {t('amendments.listHint')}
            </Text>
          ) : null
        }
        renderItem={({ item: { id, attempt, local, syncState } }) => {
          const facts = local ? toAttemptView(local) : attempt;
          return (
            facts && (
              <AttemptRow
                original={facts}
                tag={<SyncStateTag state={syncState} />}
                onPress={() =>
                  navigation.navigate(
                    'AttemptRecord',
                    attempt ? { attempt } : { attemptId: id }
                  )
                }
              />
            )
          );
        }}
      />
    </Screen>
  );
}
