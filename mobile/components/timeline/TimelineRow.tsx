import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { clsx } from 'clsx';

import { ValueChanges } from '@/components/history/ValueChanges';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { TimelineEntry } from '@/lib/timeline/timelineEntries';

interface TimelineRowProps {
  jobId: string;
  entry: TimelineEntry;
  isLast: boolean;
}

/** Undefined for an entry that opens nothing. */
function useOpener(
  jobId: string,
  { attemptId: remoteId, proof }: TimelineEntry
) {
  const navigation = useNavigation();
  if (remoteId) return () => navigation.navigate('AttemptRecord', { remoteId });
  if (!proof) return undefined;
  const { userId, kind } = proof;
  return () => navigation.navigate('Proof', { jobId, userId, kind });
}

export function TimelineRow({ jobId, entry, isLast }: TimelineRowProps) {
  const onOpen = useOpener(jobId, entry);
  const { lines = [], changes = [], marks = [], attemptId } = entry;
  const content = (
    <View className="flex-1 gap-1">
      <Text
        variant="strong"
        tone="strong"
        isStruckOut={entry.isStruckOut}
      >
        {entry.title}
      </Text>
      <Text
        variant="caption"
        tone="muted"
      >
        {entry.byline}
      </Text>
      {lines.length > 0 && <Text variant="label">{lines.join('\n')}</Text>}
      {marks.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {marks.map((mark) => (
            <Tag
              key={mark}
              label={mark}
            />
          ))}
        </View>
      )}
      {changes.length > 0 && (
        <View className="mt-1 gap-3 rounded-md bg-soft px-4 py-3">
          <ValueChanges changes={changes} />
        </View>
      )}
    </View>
  );

  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <View
          className={clsx(
            'size-3.5 rounded-full border-2',
            attemptId ? 'border-accent bg-lime' : 'border-edge'
          )}
        />
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className="flex-1 flex-row pb-5">
        {onOpen ? (
          <Pressable
            role="button"
            onPress={onOpen}
            className="min-h-12 flex-1 flex-row gap-2 active:opacity-70"
          >
            {content}
            <Icon
              name="forward"
              color="muted"
              size={20}
            />
          </Pressable>
        ) : (
          content
        )}
      </View>
    </View>
  );
}
