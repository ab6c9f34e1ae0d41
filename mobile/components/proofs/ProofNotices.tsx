import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { ProofNotice } from '@psf/core';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

import { ChangedPapers } from './ChangedPapers';

const STRIP = 'min-h-12 flex-row items-center gap-3 rounded-sm bg-soft p-3';

function NoticeStrip({ message, attemptId }: ProofNotice) {
  const navigation = useNavigation();
  const content = (
    <>
      <Icon name="warning" />
      <Text
        variant="label"
        className="flex-1"
      >
        {message}
      </Text>
    </>
  );
  if (!attemptId) return <View className={STRIP}>{content}</View>;
  return (
    <Pressable
      role="button"
      className={`${STRIP} active:opacity-70`}
      onPress={() =>
        navigation.navigate('AttemptRecord', { remoteId: attemptId })
      }
    >
      {content}
      <Icon
        name="forward"
        size={20}
      />
    </Pressable>
  );
}

interface ProofNoticesProps {
  notices: ProofNotice[];
  onCorrected: () => Promise<void>;
}

export function ProofNotices({ notices, onCorrected }: ProofNoticesProps) {
  if (notices.length === 0) return null;
  return (
    <View className="gap-2">
      {notices.map((notice) => {
        const { code, attemptId, message, corrections = [] } = notice;
        return corrections.length > 0 ? (
          <ChangedPapers
            key={code}
            message={message}
            corrections={corrections}
            onCorrected={onCorrected}
          />
        ) : (
          <NoticeStrip
            key={`${code} ${attemptId}`}
            {...notice}
          />
        );
      })}
    </View>
  );
}
