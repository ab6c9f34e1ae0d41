import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Proof } from '@psf/core';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { shownStateOfProof, signingText } from '@/lib/proofs/proofText';

import { ProofStateTag } from './ProofStateTag';

/** Every signed version that a later one, signed or not, stands in front of. */
export function EarlierVersions({ proof }: { proof: Proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const last = proof.versions.at(-1);
  const earlier = proof.versions
    .filter((it) => it !== last || shownStateOfProof(proof) === 'outdated')
    .reverse();
  if (earlier.length === 0) return null;
  return (
    <Section title={t('proofs.versions.title')}>
      <View className="border-t border-line">
        {earlier.map((version) => {
          const state = version === last ? 'outdated' : 'superseded';
          return (
            <ListRow
              key={version.id}
              title={version.title}
              lines={[signingText(version)]}
              onPress={() =>
                navigation.navigate('EarlierProof', { version, state })
              }
            >
              <ProofStateTag state={state} />
            </ListRow>
          );
        })}
      </View>
    </Section>
  );
}
