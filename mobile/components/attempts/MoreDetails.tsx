import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { answerTo } from '@psf/core';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

import { AnswerField } from './AnswerField';
import { useAttemptState } from './AttemptContext';
import { CAUSE } from './CauseField';

/** An answer that will be sent is never out of sight. */
function OptionalField({ field, isOpen }: { field: string; isOpen: boolean }) {
  const isFilled = useAttemptState(({ draft }) => !!answerTo(draft, field));
  // It stays while its text is being cleared and typed again.
  const [wasFilled, setWasFilled] = useState(isFilled);
  if (isFilled && !wasFilled) setWasFilled(true);
  return isOpen || wasFilled ? <AnswerField field={field} /> : null;
}

/** The fields that suit the outcome and that no rule requires. */
export function MoreDetails() {
  const { t } = useTranslation();
  const fields = useAttemptState(({ plan }) => plan.optionalFields).filter(
    (field) => field !== 'notes' && field !== CAUSE
  );
  const filledCount = useAttemptState(
    ({ draft }) => fields.filter((field) => answerTo(draft, field)).length
  );
  const [isOpen, setIsOpen] = useState(false);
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
      {fields.map((field) => (
        <OptionalField
          key={field}
          field={field}
          isOpen={isOpen}
        />
      ))}
    </>
  );
}
