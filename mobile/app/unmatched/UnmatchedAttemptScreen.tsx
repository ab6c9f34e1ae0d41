import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { VoidDialog } from '@/components/office/VoidDialog';
import { Screen } from '@/components/ui/Screen';
import { UnmatchedActions } from '@/components/unmatched/UnmatchedActions';
import { UnmatchedRecord } from '@/components/unmatched/UnmatchedRecord';
import { attemptHeading } from '@/lib/history/attemptView';
import { useUnmatched } from '@/lib/hooks/office/useUnmatched';

export default function UnmatchedAttemptScreen({
  route,
}: ScreenProps<'UnmatchedAttempt'>) {
  const { t } = useTranslation();
  const query = useUnmatched(route.params.unmatchedId, useIsFocused());
  const [isVoiding, setIsVoiding] = useState(false);
  const unmatched = query.data;

  if (!unmatched) {
    return (
      <Screen title={t('unmatched.one')}>
        <QueryPlaceholder
          query={query}
          offlineMessage={t('unmatched.offline')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('unmatched.one')}
      subtitle={attemptHeading(unmatched.attempt) || undefined}
      footer={
        <UnmatchedActions
          unmatched={unmatched}
          onVoid={() => setIsVoiding(true)}
        />
      }
    >
      <UnmatchedRecord unmatched={unmatched} />
      {isVoiding && (
        <VoidDialog
          unmatched={unmatched}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}
