import { useEffect, useRef, useState } from 'react';

import type { ScrollView } from 'react-native';

import { t } from 'i18next';

import { Screen } from '@/components/ui/Screen';
import { formSubtitle } from '@/lib/attempts/addressWording';
import { createAttemptController } from '@/lib/attempts/attemptController';
import type { InitialDraft } from '@/lib/attempts/initialDraft';
import { useUserStore } from '@/lib/hooks/useObservable';
import { randomId } from '@/lib/services/ids/randomId';
import { watchLocation } from '@/lib/services/location/location';

import {
  AttemptContext,
  type AttemptContextValue,
  useAttemptState,
} from './AttemptContext';
import { AttemptFields } from './AttemptFields';
import type { ReopenForm } from './JobChangesQuestion';
import { JobStanding } from './JobStanding';
import { LeaveGuard } from './LeaveGuard';
import { LocationHelp } from './LocationHelp';
import { SaveFooter } from './SaveFooter';
import { SaveQuestions } from './SaveQuestions';

function FormScreen({ onReopen }: Pick<AttemptFormProps, 'onReopen'>) {
  const scroll = useRef<ScrollView>(null);
  const subtitle = useAttemptState(({ draft }) => formSubtitle(draft));
  const isEdit = useAttemptState((state) => state.isEdit);
  const locationIssue = useAttemptState(({ gps: { access }, blockedSaves }) => {
    if (isEdit || access === 'granted') return null;
    // After a blocked Save, the form is shown so that its errors can be seen.
    return access === 'denied' || blockedSaves === 0 ? access : null;
  });
  const [dismissedIssue, setDismissedIssue] =
    useState<typeof locationIssue>(null);

  return (
    <Screen
      title={t(isEdit ? 'attempts.editTitle' : 'attempts.title')}
      subtitle={subtitle}
      scrollRef={scroll}
      footer={<SaveFooter onReopen={onReopen} />}
    >
      {locationIssue === null || locationIssue === dismissedIssue ? (
        <AttemptFields scroll={scroll} />
      ) : (
        <>
          <JobStanding />
          <LocationHelp
            access={locationIssue}
            onContinue={() => setDismissedIssue(locationIssue)}
          />
        </>
      )}
    </Screen>
  );
}

interface AttemptFormProps {
  /** Read once, when the form opens. */
  initial: InitialDraft;
  /** Used for a draft from 1.1.0 or earlier, whose snapshot names no client. */
  jobClientName: string | undefined;
  onReopen: ReopenForm;
}

export function AttemptForm({
  initial,
  jobClientName,
  onReopen,
}: AttemptFormProps) {
  const store = useUserStore();
  const [context] = useState<AttemptContextValue>(() => ({
    controller: createAttemptController(initial, {
      store,
      watchLocation,
      randomId,
    }),
    scrollTargets: new Map(),
    clientName: initial.draft.basis.clientName ?? jobClientName,
  }));
  const { controller } = context;

  useEffect(() => {
    controller.startGps();
    return controller.stopGps;
  }, [controller]);
  useEffect(() => controller.watchOtherJobs(), [controller]);

  return (
    <AttemptContext value={context}>
      <FormScreen onReopen={onReopen} />
      <SaveQuestions />
      <LeaveGuard />
    </AttemptContext>
  );
}
