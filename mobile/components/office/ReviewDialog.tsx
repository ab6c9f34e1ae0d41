import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import {
  type Choices,
  type Side,
  isConflicting,
} from '@/lib/office/merging/merge';
import type { Review, SignedChange } from '@/lib/office/merging/review';
import { listText } from '@/lib/utils/diligenceText';
import { localTime } from '@/lib/utils/timeText';

interface ChangeFieldProps {
  change: SignedChange;
  chosen?: Side;
  onChoose?: (side: Side) => void;
}

function ChangeField({ change, chosen, onChoose }: ChangeFieldProps) {
  const { t } = useTranslation();
  const { label, by, was } = change;
  const names = {
    theirs: by
      ? t('merging.theirs', { name: by.userName })
      : t('merging.theirsUnnamed'),
    mine: t('merging.mine'),
  };
  return (
    <Field
      label={label}
      hint={
        by &&
        t('merging.by', {
          name: by.userName,
          time: localTime(by.at, 'shortDatetime'),
        })
      }
    >
      {onChoose ? (
        <View
          role="radiogroup"
          aria-label={label}
          className="gap-2 py-1"
        >
          {(['theirs', 'mine'] as const).map((side) => (
            <ChoiceRow
              key={side}
              label={names[side]}
              detail={change[side]}
              isChosen={chosen === side}
              onPress={() => onChoose(side)}
            />
          ))}
        </View>
      ) : (
        <Text tone="strong">{change.theirs}</Text>
      )}
      {was !== undefined && (
        <Text
          variant="caption"
          tone="muted"
        >
          {t('merging.was', { value: was })}
        </Text>
      )}
    </Field>
  );
}

/** Says who changed what meanwhile. It cannot save until each conflict is settled. */
export function ReviewDialog({ review }: { review: Review }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Choices>({});
  const conflicts = review.changes.filter(isConflicting);
  const others = review.changes.filter((change) => !isConflicting(change));
  const count = conflicts.length;
  const isSettled = conflicts.every(({ key }) => choices[key]);
  const names = new Set(review.changes.flatMap(({ by }) => by?.userName ?? []));
  const goBack = () => (isSettled ? review.accept(choices) : review.postpone());

  return (
    <Dialog
      title={t('merging.title', {
        names: listText([...names], 'and') || t('merging.someone'),
      })}
      onDismiss={goBack}
      actions={[
        { label: t('merging.back'), onPress: goBack },
        {
          label: t(count > 0 ? 'merging.saveChosen' : 'merging.saveBoth'),
          disabled: !isSettled,
          onPress: () => review.acceptAndSave(choices),
        },
      ]}
    >
      {/* This takes the focus, so that a second Enter presses nothing. */}
      <View
        tabIndex={-1}
        className="web:outline-none"
      >
        <Text tone="muted">
          {count > 0 ? t('merging.choose', { count }) : t('merging.together')}
        </Text>
      </View>
      <View className="gap-5">
        {conflicts.map((change) => (
          <ChangeField
            key={change.key}
            change={change}
            chosen={choices[change.key]}
            onChoose={(side) => setChoices({ ...choices, [change.key]: side })}
          />
        ))}
        {count > 0 && others.length > 0 && (
          <Text variant="strong">{t('merging.alsoKept')}</Text>
        )}
        {others.map((change) => (
          <ChangeField
            key={change.key}
            change={change}
          />
        ))}
      </View>
    </Dialog>
  );
}
