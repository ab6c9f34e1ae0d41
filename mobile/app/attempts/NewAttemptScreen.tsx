import { t } from 'i18next';

import type { ScreenProps } from '@/app/routes';
import { AttemptForm } from '@/components/attempts/AttemptForm';
import { ResumePrompt } from '@/components/attempts/ResumePrompt';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useInitialDraft } from '@/lib/hooks/useInitialDraft';
import { useOwnsOutbox } from '@/lib/hooks/useOwnsOutbox';

function AttemptScreen({ route }: ScreenProps<'NewAttempt'>) {
  const { initial, formKey, jobClientName, resume, reopen, discard } =
    useInitialDraft(route.params);

  switch (initial.mode) {
    case 'resumable':
      return (
        <ResumePrompt
          draft={initial.draft}
          onResume={resume}
          onDiscard={() => discard(initial.draft)}
        />
      );
    case 'loading':
      return (
        <Screen title={t('attempts.editTitle')}>
          <Spinner />
        </Screen>
      );
    case 'jobGone':
    case 'locked':
      return (
        <Screen>
          <Notice
            message={t(`attempts.${initial.mode}`)}
            detail={t(`attempts.${initial.mode}Detail`)}
          />
        </Screen>
      );
    default:
      return (
        <AttemptForm
          key={formKey}
          initial={initial}
          jobClientName={jobClientName}
          onReopen={reopen}
        />
      );
  }
}

/** No form opens in a tab that could not store it. */
export default function NewAttemptScreen(props: ScreenProps<'NewAttempt'>) {
  if (useOwnsOutbox()) return <AttemptScreen {...props} />;
  return (
    <Screen title={t('jobs.detail.newAttempt')}>
      <Notice
        message={t('tabs.attempt')}
        detail={t('tabs.attemptDetail')}
      />
    </Screen>
  );
}
