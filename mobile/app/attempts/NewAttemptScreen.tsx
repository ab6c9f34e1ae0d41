import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AttemptForm } from '@/components/attempts/AttemptForm';
import { ResumeOffer } from '@/components/attempts/ResumeOffer';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAttemptOpening } from '@/lib/hooks/useAttemptOpening';

export default function NewAttemptScreen({ route }: ScreenProps<'NewAttempt'>) {
  const { t } = useTranslation();
  const { stage, clientName, resume, discard } = useAttemptOpening(
    route.params
  );

  switch (stage.as) {
    case 'offered':
      return (
        <ResumeOffer
          draft={stage.draft}
          onResume={() => resume(stage.draft)}
          onDiscard={() => discard(stage.draft)}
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
            message={t(`attempts.${stage.as}`)}
            detail={t(`attempts.${stage.as}Detail`)}
          />
        </Screen>
      );
    default:
      return (
        <AttemptForm
          opening={stage}
          clientName={clientName}
        />
      );
  }
}
