import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { ProofReader } from '@/components/proofs/ProofReader';
import { ProofTitle } from '@/components/proofs/ProofStanding';
import { ShareButton } from '@/components/proofs/ShareButton';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { signingText } from '@/lib/proofs/proofText';

export default function EarlierProofScreen({
  route,
}: ScreenProps<'EarlierProof'>) {
  const { t } = useTranslation();
  const { version, state } = route.params;
  return (
    <Screen
      isList
      title={t('proofs.versions.one')}
      footer={
        <ShareButton
          variant="outline"
          file={{ path: version.pdfUrl, name: version.fileName }}
        />
      }
    >
      <ProofReader shown={version}>
        <ProofTitle
          title={version.title}
          state={state}
          line={signingText(version)}
        />
        <Banner
          title={t(`proofs.versions.${state}`)}
          detail={t('proofs.versions.kept')}
        />
      </ProofReader>
    </Screen>
  );
}
