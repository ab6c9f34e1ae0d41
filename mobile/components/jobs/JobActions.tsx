import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { AwaitedProof, Job } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { SignProofButton } from './SignProofButton';

interface JobActionsProps {
  job: Job;
  /** It takes New Attempt's place as the main action. */
  proof: AwaitedProof | undefined;
  waitsForService: boolean;
}

/** Job Detail's footer. */
export function JobActions({ job, proof, waitsForService }: JobActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isServed = job.status === 'served';
  const notes = [
    isServed && t('jobs.detail.done'),
    waitsForService && t('awaitedProofs.waitsForService'),
    proof?.kind === 'diligence' && t('awaitedProofs.diligenceNeeded'),
  ].filter(Boolean);

  return (
    <View className="gap-2">
      {notes.length > 0 && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {notes.join('\n')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('jobs.detail.newAttempt')}
          variant={isServed || proof ? 'outline' : 'primary'}
          className="grow"
          onPress={() => navigation.navigate('NewAttempt', { jobId: job.id })}
        />
        {proof && (
          <SignProofButton
            proof={proof}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
