import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { EvidenceButton } from '@/components/proofs/EvidenceButton';
import { ProofCard } from '@/components/proofs/ProofCard';
import { ProofListNotices } from '@/components/proofs/ProofListNotices';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useProofs } from '@/lib/hooks/proofs/useProofs';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { groupProofs } from '@/lib/proofs/proofText';

interface EvidenceProps {
  jobId: string;
  caseNumber?: string;
}

function Evidence({ jobId, caseNumber }: EvidenceProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text
        variant="caption"
        tone="muted"
        className="text-center"
      >
        {t('proofs.list.evidenceDetail')}
      </Text>
      <EvidenceButton
        jobId={jobId}
        caseNumber={caseNumber}
      />
    </>
  );
}

export default function ProofListScreen({ route }: ScreenProps<'Proofs'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useProofs(jobId);
  const proofs = query.data;
  const heading = useJobDetail(jobId).job ?? proofs?.[0];
  const isCoordinator = useIsCoordinator();
  const { needed, optional } = groupProofs(proofs ?? []);

  return (
    <Screen
      title={t('proofs.list.title')}
      subtitle={heading?.recipientName}
      footer={
        isCoordinator &&
        proofs && (
          <Evidence
            jobId={jobId}
            caseNumber={heading?.caseNumber}
          />
        )
      }
    >
      <ProofListNotices
        proofs={query}
        emptyDetail={t('proofs.list.emptyDetail')}
      />
      {needed.length > 0 && (
        <View className="gap-3">
          {needed.map((proof) => (
            <ProofCard
              key={`${proof.userId} ${proof.kind}`}
              proof={proof}
            />
          ))}
        </View>
      )}
      {optional.length > 0 && (
        <Section title={t('proofs.list.optional')}>
          <Text
            variant="caption"
            tone="muted"
          >
            {t('proofs.list.optionalDetail')}
          </Text>
          {optional.map((proof) => (
            <ProofCard
              key={`${proof.userId} ${proof.kind}`}
              proof={proof}
              isOptional
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
