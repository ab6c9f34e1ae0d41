import { useState } from 'react';

import { Pressable, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { answerTo } from '@psf/core';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { AnswerField } from './AnswerField';
import { useAttemptState } from './AttemptContext';

/** The fields that suit the outcome and that no rule requires. */
export function MoreDetails() {
  const { t } = useTranslation();
  const fields = useAttemptState(({ plan }) => plan.optionalFields).filter(
    (field) => field !== 'notes'
  );
  const filledCount = useAttemptState(
    ({ draft }) => fields.filter((field) => answerTo(draft, field)).length
  );
  const hasProblem = useAttemptState(({ problems }) =>
    problems.some((found) => 'field' in found && fields.includes(found.field))
  );
  const [isOpen, setIsOpen] = useState(filledCount > 0);
  if (hasProblem && !isOpen) setIsOpen(true);
  if (fields.length === 0) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-14 flex-row items-center gap-3 rounded-md bg-soft px-4 py-2 active:opacity-70"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">{t('attempts.moreDetails')}</Text>
          <Text
            variant="caption"
            tone="muted"
          >
            {filledCount > 0
              ? t('attempts.moreFilled', { count: filledCount })
              : t('attempts.optional')}
          </Text>
        </View>
        <View style={{ transform: [{ scaleY: isOpen ? -1 : 1 }] }}>
          <Icon
            name="down"
            size={20}
          />
        </View>
      </Pressable>
      {isOpen &&
        fields.map((field) => (
          <AnswerField
            key={field}
            field={field}
          />
        ))}
    </>
  );
}
