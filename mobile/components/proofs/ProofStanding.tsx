import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Proof, SignedProof } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shownStateOfProof, signingText } from '@/lib/proofs/proofText';

import { ProofStateTag, type TaggedState } from './ProofStateTag';

interface ProofTitleProps {
  title: string;
  state: TaggedState;
  line?: string;
}

export function ProofTitle({ title, state, line }: ProofTitleProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          className="shrink"
        >
          {title}
        </Text>
        <View>
          <ProofStateTag state={state} />
        </View>
      </View>
      {line !== undefined && (
        <Text
          variant="caption"
          tone="muted"
        >
          {line}
        </Text>
      )}
    </View>
  );
}

function SignedPanel({ signed }: { signed: SignedProof }) {
  const { t } = useTranslation();
  const lines = [
    signingText(signed),
    ...(signed.onPaper ? [t('proofs.signed.paperDetail')] : []),
  ];
  return (
    <View
      accessible
      role="status"
      className="flex-row items-center gap-3 rounded-sm bg-successWash p-3"
    >
      <Icon
        name="tick"
        color="success"
      />
      <View className="flex-1">
        <Text
          variant="strong"
          tone="success"
        >
          {t(`proofs.signed.${signed.onPaper ? 'paperTitle' : 'title'}`)}
        </Text>
        <Text
          variant="caption"
          tone="success"
        >
          {lines.join('\n')}
        </Text>
      </View>
    </View>
  );
}

interface ProofStandingProps {
  proof: Proof;
  isSigner: boolean;
  /** The title of the amended draft that is shown in a current proof's place. */
  amendedTitle?: string;
}

/** A proof's title and state, and what that state means. */
export function ProofStanding({
  proof,
  isSigner,
  amendedTitle,
}: ProofStandingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = shownStateOfProof(proof);
  const last = proof.versions.at(-1);
  const whose = t('proofs.whose', { name: proof.userName });
  const withChanges = (line: string) => [...proof.changes, line].join(' ');

  let line: string | undefined =
    isSigner || state === 'signed' ? undefined : whose;
  if (last && state === 'withdrawn') line = signingText(last);
  const isAmended = amendedTitle !== undefined || state === 'outdated';
  return (
    <>
      <ProofTitle
        title={amendedTitle ?? proof.title}
        state={isAmended ? 'draft' : state}
        line={line}
      />
      {amendedTitle !== undefined && (
        <Banner
          variant="plain"
          title={t('proofs.amending.title')}
          detail={t('proofs.amending.detail')}
        />
      )}
      {last && state === 'signed' && !isAmended && (
        <SignedPanel signed={last} />
      )}
      {last && state === 'outdated' && (
        <Banner
          title={t('proofs.outdated.title')}
          detail={withChanges(t('proofs.outdated.next'))}
          onPress={() =>
            navigation.navigate('EarlierProof', { version: last, state })
          }
        />
      )}
      {state === 'withdrawn' && (
        <Banner
          variant="danger"
          title={t('proofs.withdrawn.title')}
          detail={withChanges(
            t(`proofs.withdrawn.${isSigner ? 'own' : 'office'}`)
          )}
        />
      )}
    </>
  );
}
