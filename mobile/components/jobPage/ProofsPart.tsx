import { useTranslation } from 'react-i18next';

import { ProofCard } from '@/components/proofs/ProofCard';
import { ProofListNotices } from '@/components/proofs/ProofListNotices';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { useProofs } from '@/lib/hooks/proofs/useProofs';
import { groupProofs } from '@/lib/proofs/proofText';

import { PartNotice } from './PartNotice';

export function ProofsPart({
  proofs,
}: {
  proofs: ReturnType<typeof useProofs>;
}) {
  const { t } = useTranslation();
  const { needed, optional } = groupProofs(proofs.data ?? []);
  return (
    <Section title={t('proofs.list.title')}>
      <ProofListNotices
        proofs={proofs}
        emptyDetail={t('jobPage.noProofs')}
        Shape={PartNotice}
      />
      {needed.map((proof) => (
        <ProofCard
          key={`${proof.userId} ${proof.kind}`}
          proof={proof}
        />
      ))}
      {optional.length > 0 && (
        <Text
          variant="caption"
          tone="muted"
        >
          {t('proofs.list.optionalDetail')}
        </Text>
      )}
      {optional.map((proof) => (
        <ProofCard
          key={`${proof.userId} ${proof.kind}`}
          isOptional
          proof={proof}
        />
      ))}
    </Section>
  );
}
