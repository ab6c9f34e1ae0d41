import { useTranslation } from 'react-i18next';

import {
  UncheckedBanner,
  UnsentBanner,
} from '@/components/proofs/ProofBanners';
import { ProofCard } from '@/components/proofs/ProofCard';
import { failureText, isUnreachable } from '@/components/sync/Failure';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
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
  const { data, error, unsentCount, reload } = proofs;
  const { needed, optional } = groupProofs(data ?? []);
  return (
    <Section title={t('proofs.list.title')}>
      <UnsentBanner count={unsentCount} />
      {!data && !error && <Spinner />}
      {!data && error && (
        <PartNotice
          message={
            isUnreachable(error)
              ? t('proofs.list.needsConnection')
              : failureText(error)
          }
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {data && (
        <UncheckedBanner
          error={error}
          onRetry={reload}
        />
      )}
      {data?.length === 0 && (
        <PartNotice
          message={t('proofs.list.empty')}
          detail={t('jobPage.noProofs')}
        />
      )}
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
