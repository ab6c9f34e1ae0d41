import { useState } from 'react';

import { View } from 'react-native';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Text } from '@/components/ui/Text';
import {
  isOutcomeShared,
  namesText,
  otherJobDetail,
} from '@/lib/attempts/otherJobWording';
import { type OtherJob, isInDoubt, pickedJobs } from '@/lib/attempts/otherJobs';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** More rows than this would push the form out of sight, so they wait for Choose. */
const MAX_UNASKED_ROWS = 3;

function WhatSaveDoes() {
  const { t } = useTranslation();
  const what = useAttemptState((state) => {
    if (pickedJobs(state).length === 0) return null;
    return isOutcomeShared(state.draft) ? 'shared' : 'confirmed';
  });
  return (
    what && (
      <Text
        variant="caption"
        tone="muted"
      >
        {t(`sameVisit.${what}`)}
      </Text>
    )
  );
}

interface RowProps {
  other: OtherJob;
  isPicked: boolean;
  onPress: () => void;
}

function JobRow({ other, isPicked, onPress }: RowProps) {
  const [name, detail] = [other.job.recipientName, otherJobDetail(other)];
  if (other.hasDraft) return <Text tone="muted">{`${name} · ${detail}`}</Text>;
  return (
    <ChoiceRow
      role="checkbox"
      label={name}
      detail={detail}
      isChosen={isPicked}
      onPress={onPress}
    />
  );
}

function Choices({ others }: { others: readonly OtherJob[] }) {
  const { t } = useTranslation();
  const { control } = useAttemptContext().controller.form;
  const { value, onChange } = useController({
    control,
    name: 'otherJobIds',
  }).field;
  const isPicked = ({ job }: OtherJob) => value.includes(job.id);
  // One tap picks these. Each of the rest has something to be read first.
  const untried = others.filter((it) => !it.hasDraft && !isInDoubt(it));
  const noted = others.filter((it) => !untried.includes(it));
  const [isChoosing, setIsChoosing] = useState(false);
  if (!isChoosing && untried.some(isPicked) && !untried.every(isPicked)) {
    setIsChoosing(true);
  }

  const unasked =
    noted.length > MAX_UNASKED_ROWS ? noted.filter(isPicked) : noted;
  const canChoose = untried.length > 1 || unasked.length < noted.length;

  function toggle(some: readonly OtherJob[]) {
    const ids = some.map(({ job }) => job.id);
    const rest = value.filter((id) => !ids.includes(id));
    onChange(some.every(isPicked) ? rest : [...rest, ...ids]);
  }

  return (
    <View
      role="group"
      aria-label={t('sameVisit.title')}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          {untried.length === 0 ? (
            <Text variant="tag">{t('sameVisit.title')}</Text>
          ) : (
            <ChoiceRow
              role="checkbox"
              label={t('sameVisit.offer', { count: untried.length })}
              detail={namesText(untried)}
              isChosen={untried.every(isPicked)}
              onPress={() => toggle(untried)}
            />
          )}
        </View>
        {canChoose && !isChoosing && (
          <Button
            label={t('sameVisit.choose')}
            spokenLabel={t('sameVisit.chooseJobs')}
            variant="ghost"
            size="snug"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {(isChoosing ? others : unasked).map((other) => (
        <JobRow
          key={other.job.id}
          other={other}
          isPicked={isPicked(other)}
          onPress={() => toggle([other])}
        />
      ))}
      <WhatSaveDoes />
    </View>
  );
}

/** Offers to record the same visit for the other open jobs at this door. */
export function OtherJobChoices() {
  const others = useAttemptState(({ otherJobs }) => otherJobs);
  return others.length > 0 && <Choices others={others} />;
}
