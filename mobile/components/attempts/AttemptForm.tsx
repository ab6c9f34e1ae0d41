import { useEffect, useRef, useState } from 'react';

import type { ScrollView } from 'react-native';

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { type Opening, createAttemptStore } from '@/lib/attempts/attemptStore';
import { answerSlots, entriesOf } from '@/lib/attempts/entries';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { randomId } from '@/lib/services/ids/randomId';
import { watchLocation } from '@/lib/services/location/location';

import {
  AttemptContext,
  type OpenAttempt,
  useAttemptState,
} from './AttemptContext';
import { AttemptFields } from './AttemptFields';
import { LeaveGuard } from './LeaveGuard';
import { LocationHelp } from './LocationHelp';
import { SaveFooter } from './SaveFooter';
import { SaveQuestions } from './SaveQuestions';

function FormScreen() {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const basis = useAttemptState(({ draft }) => draft.basis);
  const isEdit = useAttemptState((state) => state.isEdit);
  const obstacle = useAttemptState(({ gps: { access }, blockedSaves }) => {
    if (isEdit || access === 'granted') return null;
    // A blocked Save has fields to point at, so it needs the form.
    return access === 'denied' || blockedSaves === 0 ? access : null;
  });
  const [waived, setWaived] = useState<typeof obstacle>(null);

  return (
    <Screen
      title={t(isEdit ? 'attempts.editTitle' : 'attempts.title')}
      subtitle={`${basis.recipientName} · ${basis.addressLine}`}
      scrollRef={scroll}
      footer={<SaveFooter />}
    >
      {obstacle === null || obstacle === waived ? (
        <AttemptFields scroll={scroll} />
      ) : (
        <LocationHelp
          access={obstacle}
          onCarryOn={() => setWaived(obstacle)}
        />
      )}
    </Screen>
  );
}

interface AttemptFormProps {
  /** Read once, when the form opens. */
  opening: Opening;
  clientName: string | undefined;
}

export function AttemptForm({ opening, clientName }: AttemptFormProps) {
  const outbox = useOutbox();
  const { control, subscribe } = useForm({
    defaultValues: entriesOf(opening.draft),
  });
  const [attempt] = useState<OpenAttempt>(() => ({
    store: createAttemptStore(opening, { outbox, watchLocation, randomId }),
    control,
    slots: answerSlots(opening.draft),
    anchors: new Map(),
    clientName,
  }));
  const { store } = attempt;

  useEffect(() => {
    store.startWatching();
    return store.stopWatching;
  }, [store]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A field that merely appears is no input, and must start no draft.
        callback: ({ type, values }) =>
          type === 'change' && store.enter(values),
      }),
    [subscribe, store]
  );

  return (
    <AttemptContext value={attempt}>
      <FormScreen />
      <SaveQuestions />
      <LeaveGuard />
    </AttemptContext>
  );
}
