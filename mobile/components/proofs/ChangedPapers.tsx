import { useState } from 'react';

import { View } from 'react-native';

import { useRoute } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { ProofNotice } from '@psf/core';

import { ReasonDialog } from '@/components/office/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { reasonResolver } from '@/lib/amendments/reasonResolver';
import { useKeptReason } from '@/lib/hooks/office/useUnsavedForms';
import { useAmendAttempt } from '@/lib/hooks/useAmendAttempt';
import { randomId } from '@/lib/services/ids/randomId';

type Corrections = NonNullable<ProofNotice['corrections']>;

const resolver = reasonResolver('correct');

const keptIdOf = ([first]: Corrections) => `papers of ${first?.attemptId}`;

function OfficePapers({ corrections }: { corrections: Corrections }) {
  const { t } = useTranslation();
  const papers = corrections[0]?.papers;
  return (
    <View>
      <Text
        variant="caption"
        tone="muted"
      >
        {t('proofs.papers.office')}
      </Text>
      <Text variant="strong">{papers?.recipientName}</Text>
      {papers?.documents.map((name, index) => (
        <Text key={index}>{`• ${name}`}</Text>
      ))}
    </View>
  );
}

interface PapersProps {
  corrections: Corrections;
  /** Reads the proof again. */
  onCorrected: () => Promise<void>;
}

function PapersDialog({
  corrections,
  onCorrected,
  onClose,
}: PapersProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const screen = useRoute();
  const amend = useAmendAttempt();
  // What is sent is what the dialog opened with, each under one id.
  const [opened] = useState(() =>
    corrections.map((correction) => ({ ...correction, id: randomId() }))
  );
  const isLeft = (attemptId: string) =>
    corrections.some((it) => it.attemptId === attemptId);
  const change = useMutation({
    async mutationFn(reason: string) {
      for (const { id, attemptId, papers } of opened) {
        if (!isLeft(attemptId)) continue;
        const changes = { papers };
        await amend(attemptId, { id, kind: 'correct', reason, changes });
      }
    },
    // Also after a failure: some may have gone through.
    async onSettled(_, error) {
      await onCorrected();
      if (error) return;
      showConfirmation(t('proofs.papers.done'));
      onClose();
    },
    gcTime: 0,
  });
  return (
    <ReasonDialog
      title={t('proofs.papers.title')}
      message={t('proofs.papers.detail')}
      saveLabel={t('proofs.papers.confirm')}
      field={{ label: t('amendments.correct.reason') }}
      keptAs={{ id: keptIdOf(opened), question: 'correct', screen }}
      resolver={resolver}
      change={change}
      onClose={onClose}
    >
      <OfficePapers corrections={opened} />
    </ReasonDialog>
  );
}

/** Offers the office's recipient and documents in place of those at the door. */
export function ChangedPapers({
  message,
  ...papers
}: PapersProps & { message: string }) {
  const { t } = useTranslation();
  const kept = useKeptReason(keptIdOf(papers.corrections));
  const [isAsking, setIsAsking] = useState(kept !== undefined);
  return (
    <Card>
      <Text
        variant="label"
        tone="warning"
      >
        {message}
      </Text>
      <OfficePapers corrections={papers.corrections} />
      <Button
        label={t('proofs.papers.takeUp')}
        variant="outline"
        size="small"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <PapersDialog
          {...papers}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
