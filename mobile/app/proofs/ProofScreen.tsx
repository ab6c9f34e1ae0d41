import { useEffect, useRef, useState } from 'react';

import type { FlatList } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ProofDetail } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { DraftFooter } from '@/components/proofs/DraftFooter';
import { EarlierVersions } from '@/components/proofs/EarlierVersions';
import { FlaggedAttempts } from '@/components/proofs/FlaggedAttempts';
import { MissingItems } from '@/components/proofs/MissingItems';
import { MoreActions } from '@/components/proofs/MoreActions';
import {
  UncheckedBanner,
  UnsentBanner,
} from '@/components/proofs/ProofBanners';
import { ProofNotices } from '@/components/proofs/ProofNotices';
import { ProofReader } from '@/components/proofs/ProofReader';
import { ProofStanding } from '@/components/proofs/ProofStanding';
import { ShareButton } from '@/components/proofs/ShareButton';
import { FailureNotice } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useChangeNotice } from '@/lib/hooks/proofs/useChangeNotice';
import { useProof } from '@/lib/hooks/proofs/useProofs';
import { useSession } from '@/lib/hooks/useSession';
import { hasErrorCode } from '@/lib/office/saveErrors';
import { caseHeadingOf, groupNotices } from '@/lib/proofs/proofText';

interface LoadedProofProps extends Omit<ReturnType<typeof useProof>, 'data'> {
  proof: ProofDetail;
  isSigner: boolean;
}

function LoadedProof({
  proof,
  isSigner,
  unsentCount,
  error,
  reload,
}: LoadedProofProps) {
  const { t } = useTranslation();
  const last = proof.versions.at(-1);
  const isCurrent = proof.state === 'signed';
  // By its id, so that signing the amended one ends the amending.
  const [amendedId, setAmendedId] = useState<string>();
  const isAmending = isCurrent && amendedId === last?.id;
  const draft = isCurrent && !isAmending ? null : proof.draft;
  const shown = draft ?? last;
  const notices = groupNotices(proof, draft !== null);
  const isComplete = draft?.missing.length === 0;
  const change = useChangeNotice(isComplete ? draft.contentHash : undefined);

  const reader = useRef<FlatList<string>>(null);
  const shownName = draft?.contentHash ?? last?.id;
  const [loadedName, setLoadedName] = useState<string>();
  useEffect(() => {
    reader.current?.scrollToOffset({ offset: 0, animated: false });
  }, [shownName, change.hasChanged]);

  const footer = draft ? (
    <>
      <DraftFooter
        {...{ proof, draft, isSigner, unsentCount }}
        isReadable={loadedName === shownName}
        onReadAgain={change.hasChanged ? change.acknowledge : undefined}
      />
      {isAmending && (
        <Button
          label={t('proofs.amending.stop')}
          variant="ghost"
          size="small"
          onPress={() => setAmendedId(undefined)}
        />
      )}
    </>
  ) : (
    last && (
      <ShareButton
        variant={isCurrent ? 'primary' : 'outline'}
        file={{ path: last.pdfUrl, name: last.fileName }}
      />
    )
  );

  return (
    <Screen
      isList
      title={t('proofs.title')}
      subtitle={caseHeadingOf(proof)}
      footer={footer}
      action={
        proof.draft &&
        (!draft || draft.pdfUrl) && (
          <MoreActions
            proof={proof}
            draft={proof.draft}
            isDraftShown={draft !== null}
            canSign={isComplete && unsentCount === 0 && !change.hasChanged}
            onAmend={() => setAmendedId(last?.id)}
          />
        )
      }
    >
      {shown && (
        <ProofReader
          ref={reader}
          shown={shown}
          // They must not push what is to be signed out of sight.
          after={draft && last && <EarlierVersions proof={proof} />}
          onReadable={() => setLoadedName(shownName)}
          onRetry={reload}
        >
          <UncheckedBanner
            error={error}
            onRetry={reload}
          />
          <ProofStanding
            proof={proof}
            isSigner={isSigner}
            amendedTitle={isAmending ? draft?.document.title : undefined}
          />
          {draft && (
            <MissingItems
              {...{ proof, draft, isSigner }}
              onChanged={reload}
            />
          )}
          <ProofNotices
            notices={notices.first}
            onCorrected={reload}
          />
          {draft && <FlaggedAttempts flagged={draft.flagged} />}
          <ProofNotices
            notices={notices.others}
            onCorrected={reload}
          />
          {!draft && <EarlierVersions proof={proof} />}
        </ProofReader>
      )}
    </Screen>
  );
}

export default function ProofScreen({ route }: ScreenProps<'Proof'>) {
  const { t } = useTranslation();
  const { data: proof, error, reload, ...outbox } = useProof(route.params);
  const isSigner = useSession().user?.id === route.params.userId;
  // This phone's attempts belong in its own user's proofs only.
  const unsentCount = isSigner ? outbox.unsentCount : 0;
  if (proof) {
    return <LoadedProof {...{ proof, isSigner, unsentCount, error, reload }} />;
  }

  const isGone = hasErrorCode('notFound', error);
  return (
    <Screen title={t('proofs.title')}>
      <UnsentBanner count={unsentCount} />
      {!error && <Spinner />}
      {isGone && unsentCount === 0 && (
        <Notice
          message={t('proofs.gone')}
          detail={t('proofs.goneDetail')}
        />
      )}
      {error && !isGone && (
        <FailureNotice
          error={error}
          offlineMessage={t('proofs.needsConnection')}
          onRetry={reload}
        />
      )}
    </Screen>
  );
}
