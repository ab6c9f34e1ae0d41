import { useTranslation } from 'react-i18next';

import { LocalAttemptCard } from '@/components/sync/LocalAttemptCard';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { isInReview } from '@/lib/history/shownState';
import { useLocalAttempts } from '@/lib/hooks/useOutbox';

export default function UnsentScreen() {
  const { t } = useTranslation();
  const attempts = useLocalAttempts();
  const unsent = attempts.filter(({ syncState }) => syncState !== 'synced');
  const inReview = attempts.filter(isInReview);
  const isAllInReview = unsent.length === 0 && inReview.length > 0;
  return (
    <Screen
      isList
      title={t(isAllInReview ? 'sync.state.inReview' : 'sync.unsent.title')}
    >
      <CardList
        data={[...unsent, ...inReview]}
        renderItem={({ item }) => (
          <LocalAttemptCard
            attempt={item}
            showsJob
          />
        )}
        ListEmptyComponent={<Notice message={t('sync.unsent.empty')} />}
      />
    </Screen>
  );
}
