import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { UnmatchedDetail } from '@psf/core';

import { AttemptLines } from '@/components/history/AttemptLines';
import { FlagTags } from '@/components/history/FlagTags';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Metrics } from '@/components/ui/Metrics';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { attemptSections } from '@/lib/history/attemptSections';
import { attemptTimeText } from '@/lib/history/attemptView';
import {
  causeText,
  snapshotLines,
  toPartialView,
  unmatchedTitle,
} from '@/lib/office/unmatched';

import { DecisionBanner } from './DecisionBanner';
import { UnmatchedPhotos } from './UnmatchedPhotos';

/** Lines of an attempt's trail that the snapshot's own section shows here. */
const SNAPSHOT_LINES = ['recipient', 'caseNumber', 'documents'];

interface RecordProps {
  unmatched: UnmatchedDetail;
}

function Cause({ unmatched }: RecordProps) {
  const { t } = useTranslation();
  const { name, detail } = causeText(unmatched);
  const problems = Object.entries(unmatched.problems);
  return (
    <>
      <Card variant="soft">
        <View>
          <Text variant="strong">{name}</Text>
          <Text>{detail}</Text>
        </View>
        {unmatched.refusal ? (
          <LabeledValue
            label={t('unmatched.refusal')}
            value={unmatched.refusal}
          />
        ) : null}
      </Card>
      {problems.length > 0 && (
        <Banner
          variant="danger"
          title={t('unmatched.cannotFile')}
          detail={problems.map((problem) => problem.join(': ')).join('\n')}
        />
      )}
    </>
  );
}

function SentBody({ unmatched }: RecordProps) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      <Button
        label={t(isShown ? 'unmatched.hideBody' : 'unmatched.showBody')}
        variant="outline"
        size="small"
        className="self-start"
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && (
        <Text
          selectable
          variant="caption"
        >
          {JSON.stringify(unmatched.body, null, 2)}
        </Text>
      )}
    </>
  );
}

/** Why an attempt is unmatched, and all that can be read of it. */
export function UnmatchedRecord({ unmatched }: RecordProps) {
  const { t } = useTranslation();
  const { attempt } = unmatched;
  const { place, exceptions, answers, trail } = attemptSections(
    toPartialView(unmatched)
  );
  const snapshot = snapshotLines(attempt.basis);
  const photoCount = attempt.photoIds?.length ?? 0;
  return (
    <>
      <DecisionBanner unmatched={unmatched} />
      <View className="gap-2">
        <Text
          variant="title"
          tone="strong"
        >
          {unmatchedTitle(unmatched)}
        </Text>
        <Text variant="large">{attemptTimeText(attempt)}</Text>
        <View className="flex-row flex-wrap gap-1">
          <FlagTags flags={attempt.flags} />
        </View>
      </View>
      <Cause unmatched={unmatched} />
      {place.length > 0 && <Metrics items={place} />}
      <AttemptLines lines={exceptions} />
      <AttemptLines lines={answers} />
      {photoCount > 0 && (
        <Section title={t('history.record.photos')}>
          <UnmatchedPhotos
            id={unmatched.id}
            namedCount={photoCount}
          />
        </Section>
      )}
      <Section title={t('unmatched.snapshot')}>
        <AttemptLines lines={snapshot} />
        {snapshot.length === 0 && (
          <Text tone="muted">{t('unmatched.noSnapshot')}</Text>
        )}
      </Section>
      <Section title={t('history.record.trail')}>
        <AttemptLines
          lines={trail.filter(({ id }) => !SNAPSHOT_LINES.includes(id))}
        />
        <SentBody unmatched={unmatched} />
      </Section>
    </>
  );
}
