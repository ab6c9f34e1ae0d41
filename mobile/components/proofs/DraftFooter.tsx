import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Proof, ProofDraft } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

import { UnsentBanner } from './ProofBanners';

interface DraftFooterProps {
  proof: Proof;
  draft: ProofDraft;
  isSigner: boolean;
  unsentCount: number;
  /** Its first page or its text has arrived. */
  isReadable: boolean;
  /** Given while a change to the draft has yet to be acknowledged. */
  onReadAgain?: () => void;
}

/** The way to the signature pad, or what stands in it. */
export function DraftFooter({
  proof,
  draft,
  isSigner,
  unsentCount,
  isReadable,
  onReadAgain,
}: DraftFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { jobId, userId, kind, userName, versions } = proof;

  if (unsentCount > 0) return <UnsentBanner count={unsentCount} />;
  if (onReadAgain) {
    return (
      <>
        <Banner
          title={t('proofs.changed.title')}
          detail={t('proofs.changed.detail')}
        />
        <Button
          label={t('proofs.changed.read')}
          variant="outline"
          onPress={onReadAgain}
        />
      </>
    );
  }
  if (!isSigner || draft.missing.length > 0) {
    return (
      <Text
        variant="caption"
        tone="muted"
        className="text-center"
      >
        {isSigner
          ? t('proofs.action.incomplete')
          : t('proofs.action.signerOnly', { name: userName })}
      </Text>
    );
  }
  if (isOffline) return <Banner title={t('proofs.action.offline')} />;
  return (
    <Button
      key="sign"
      label={t(`proofs.action.${versions.length > 0 ? 'signAmended' : 'sign'}`)}
      icon="arrow"
      loading={!isReadable}
      onPress={() =>
        navigation.navigate('SignProof', {
          proof: { jobId, userId, kind },
          draft,
        })
      }
    />
  );
}
