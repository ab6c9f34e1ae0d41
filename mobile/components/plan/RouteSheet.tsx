import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { legLength, stopTitle } from '@/lib/plan/planText';
import {
  type Leg,
  type PlanView,
  type StopAhead,
  hasRush,
  hazardOf,
  isZipCenter,
} from '@/lib/plan/stops';

import { StopNumber } from './StopNumber';

interface RouteRowProps {
  stop: StopAhead;
  number: number;
  isNext: boolean;
  leg: Leg | null;
  onPress: () => void;
}

function RouteRow({ stop, number, isNext, leg, onPress }: RouteRowProps) {
  const { t } = useTranslation();
  const marks = [
    hasRush(stop) && t('jobs.label.isRush'),
    hazardOf(stop) !== '' && t('jobs.label.hazard'),
  ].filter((mark) => mark !== false);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-line py-1.5 active:opacity-70"
    >
      <StopNumber {...{ number, isNext }} />
      <View className="flex-1">
        <Text
          variant="strong"
          tone="strong"
          numberOfLines={1}
        >
          {stopTitle(stop)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            className="shrink"
          >
            {stop.waiting.map((it) => it.known.job.recipientName).join(', ')}
          </Text>
          <View className="flex-row gap-1">
            {marks.map((mark) => (
              <Tag
                key={mark}
                isSlim
                label={mark}
                variant="danger"
              />
            ))}
          </View>
        </View>
        {isZipCenter(stop.door) && (
          <Tag
            isSlim
            label={t('plan.pick.zipCenter')}
            variant="warning"
          />
        )}
      </View>
      <Text variant="label">{legLength(leg)}</Text>
    </Pressable>
  );
}

interface RouteSheetProps {
  view: PlanView;
  legs: readonly (Leg | null)[];
  onOpen: (stopId: string) => void;
  onClose: () => void;
}

/** The rest of the day at a glance. */
export function RouteSheet({ view, legs, onOpen, onClose }: RouteSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('plan.route.title')}
      onClose={onClose}
    >
      <Text
        variant="caption"
        tone="muted"
      >
        {t('plan.route.hint')}
      </Text>
      <View>
        {view.ahead.map((stop, at) => (
          <RouteRow
            key={stop.id}
            stop={stop}
            number={view.done.length + at + 1}
            isNext={at === 0}
            leg={legs[at] ?? null}
            onPress={() => onOpen(stop.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
