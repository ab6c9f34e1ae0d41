import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { CorrectionFields } from '@/components/amendments/CorrectionFields';
import { CorrectionFooter } from '@/components/amendments/CorrectionFooter';
import { CorrectionSummary } from '@/components/amendments/CorrectionSummary';
import { FieldTargetContext } from '@/components/amendments/FieldTarget';
import { News } from '@/components/amendments/News';
import { useCorrectionScrolling } from '@/components/amendments/useCorrectionScrolling';
import { LeaveGuardContext } from '@/components/office/EditorLayout';
import { OfflineWarning, ResumedNote } from '@/components/office/FormBanners';
import { FormInput } from '@/components/ui/FormInput';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { attemptHeading } from '@/lib/history/attemptView';
import { useCorrection } from '@/lib/hooks/useCorrection';

// A child's effects run first, so the guard is down before a saved form leaves.
function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  return useLeaveGuard(isDirty);
}

export default function CorrectAttemptScreen({
  route: { params },
  navigation,
}: ScreenProps<'CorrectAttempt'>) {
  const { t } = useTranslation();
  const state = useCorrection(
    params.original,
    () => {
      showConfirmation(t('amendments.correct.done'));
      navigation.goBack();
    },
    params.field
  );
  const { scroll, body, target } = useCorrectionScrolling(state);
  const { attempt, job } = state.subject;

  return (
    <LeaveGuardContext value={state.hasUnsavedChanges}>
      <Screen
        title={t('amendments.correct.title')}
        subtitle={attemptHeading(attempt, job) || undefined}
        scrollRef={scroll}
        footer={<CorrectionFooter state={state} />}
      >
        <View
          ref={body}
          collapsable={false}
          className="gap-5"
        >
          <OfflineWarning />
          {state.isResumed && <ResumedNote />}
          <News news={state.sender.news} />
          <Text
            variant="caption"
            tone="muted"
          >
            {t('amendments.correct.detail')}
          </Text>
          <FieldTargetContext value={target}>
            <CorrectionFields state={state} />
          </FieldTargetContext>
          <CorrectionSummary state={state} />
          <FormInput
            control={state.control}
            name="reason"
            label={t('amendments.correct.reason')}
            hint={t('attempts.required')}
            placeholder={t('amendments.correct.example')}
            multiline
          />
        </View>
        <DiscardGuard isDirty={state.hasUnsavedChanges} />
      </Screen>
    </LeaveGuardContext>
  );
}
