import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { FlaggedAttempt } from '@psf/core';

import { FlagTags } from '@/components/history/FlagTags';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

export function FlaggedAttempts({ flagged }: { flagged: FlaggedAttempt[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (flagged.length === 0) return null;
  return (
    <Section title={t('proofs.flagged', { count: flagged.length })}>
      <View className="border-t border-line">
        {flagged.map(({ attemptId, when, flags }) => (
          <ListRow
            key={attemptId}
            title={when}
            onPress={() =>
              navigation.navigate('AttemptRecord', { remoteId: attemptId })
            }
          >
            <FlagTags flags={flags} />
          </ListRow>
        ))}
      </View>
    </Section>
  );
}
