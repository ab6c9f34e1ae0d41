import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { Proof } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/hooks/useSession';
import { proofLines, shownStateOfProof } from '@/lib/proofs/proofText';

import { ProofStateTag } from './ProofStateTag';

interface ProofCardProps {
  proof: Proof;
  isOptional?: boolean;
}

export function ProofCard({ proof, isOptional }: ProofCardProps) {
  const navigation = useNavigation();
  const { jobId, userId, kind } = proof;
  const isSigner = useSession().user?.id === userId;
  // The tag is of the signed one, and not of the amended one that waits.
  const { title } = proof.versions.at(-1) ?? proof;
  return (
    <Card onPress={() => navigation.navigate('Proof', { jobId, userId, kind })}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <ProofStateTag
            state={shownStateOfProof(proof)}
            isQuiet={isOptional}
          />
          <Text variant={isOptional ? 'value' : 'heading'}>{title}</Text>
          {proofLines(proof, isSigner).map((line) => (
            <Text
              key={line}
              variant="caption"
              tone="muted"
            >
              {line}
            </Text>
          ))}
        </View>
        <Icon
          name="forward"
          color="muted"
          size={20}
        />
      </View>
    </Card>
  );
}
