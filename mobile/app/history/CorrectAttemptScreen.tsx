import { useEffect, useRef } from 'react';

import { type ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { CorrectionFields } from '@/components/amendments/CorrectionFields';
import { CorrectionFooter } from '@/components/amendments/CorrectionFooter';
import { CorrectionSummary } from '@/components/amendments/CorrectionSummary';
import { FirstErrorContext } from '@/components/amendments/FirstError';
import { News } from '@/components/amendments/News';
import { LeaveGuardContext } from '@/components/office/EditorLayout';
import { OfflineWarning } from '@/components/office/FormBanners';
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
  const state = useCorrection(params.original, () => {
    showConfirmation(t('amendments.correct.done'));
    navigation.goBack();
  });
  const scroll = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const firstError = useRef<View>(null);
  const {
    sender: { news },
    subject: { attempt, job },
    submitCount,
  } = state;
  useEffect(() => {
    if (news) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [news]);
  useEffect(() => {
    if (!body.current) return;
    firstError.current?.measureLayout(body.current, (_, y) =>
      scroll.current?.scrollTo({ y })
    );
  }, [submitCount]);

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
          <News news={news} />
          <Text
            variant="caption"
            tone="muted"
          >
            {t('amendments.correct.detail')}
          </Text>
          <FirstErrorContext
            value={{ error: state.errors[0], view: firstError }}
          >
            <CorrectionFields state={state} />
          </FirstErrorContext>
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
