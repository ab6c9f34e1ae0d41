import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { copyDetail, suggestionText } from '@/lib/attempts/otherJobWording';
import { waitingCopiesOf } from '@/lib/attempts/otherJobs';
import { useOutboxValue } from '@/lib/hooks/useOutbox';

import { useAttemptContext, useAttemptState } from './AttemptContext';

function Panel() {
  const { t } = useTranslation();
  const { controller } = useAttemptContext();
  const basis = useAttemptState(({ draft }) => draft.basis);
  const suggestion = useAttemptState(({ draft }) => suggestionText(draft));
  const detail = useAttemptState(({ draft }) => copyDetail(draft));
  const count = useOutboxValue(
    (kept) => waitingCopiesOf(controller.getState().draft, kept).length
  );
  const [isLeavingOut, setIsLeavingOut] = useState(false);
  const papers = [basis.caseNumber, ...(basis.documents ?? [])].filter(Boolean);

  return (
    <Card variant="soft">
      <View className="gap-1">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          tone="strong"
        >
          {t('sameVisit.copyTitle', { name: basis.recipientName })}
        </Text>
        <Text variant="value">{papers.join(' · ')}</Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {detail}
        </Text>
        {count > 0 && (
          <Text variant="tag">{t('sameVisit.waiting', { count })}</Text>
        )}
      </View>
      {suggestion !== '' && (
        <Field label={t('sameVisit.suggested')}>
          <Button
            label={suggestion}
            variant="outline"
            onPress={controller.takeSuggestion}
          />
        </Field>
      )}
      <Button
        label={t('sameVisit.leaveOut')}
        variant="ghost"
        size="small"
        onPress={() => setIsLeavingOut(true)}
      />
      {isLeavingOut && (
        <ConfirmDialog
          title={t('sameVisit.leaveOutTitle')}
          message={t('sameVisit.leaveOutDetail')}
          label={t('sameVisit.leaveOutAction')}
          cancelLabel={t('common.cancel')}
          onConfirm={controller.discard}
          onClose={() => setIsLeavingOut(false)}
        />
      )}
    </Card>
  );
}

/** Heads a form that is a copy of another job's visit, and names its own papers. */
export function SameVisitPanel() {
  const isCopy = useAttemptState(
    ({ draft, isEdit }) => !isEdit && !!draft.sameVisit
  );
  return isCopy && <Panel />;
}
