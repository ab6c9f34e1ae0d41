import { View, useWindowDimensions } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import { distanceIfKnown, hasLowAccuracy } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import {
  type GpsStatus,
  gpsStatusOf,
  movedSinceFix,
} from '@/lib/attempts/gpsStatus';
import { isAboutDistance } from '@/lib/attempts/warningWording';
import {
  accuracyText,
  exactLengthText,
  lengthText,
} from '@/lib/attempts/wording';
import { coordinatesText } from '@/lib/jobs/jobText';
import { recordedTime } from '@/lib/utils/timeText';

import {
  useAttemptContext,
  useAttemptState,
  useFieldError,
} from './AttemptContext';
import { ScrollTarget } from './ScrollTarget';

/** With less room than this, the button drops below the status. */
const STATUS_WIDTH = 136;
const MEASUREMENT = 'min-w-[45%] max-w-full grow';

const hasProblem = (status: GpsStatus) =>
  status === 'none' || status === 'poor';

const useIsFar = () =>
  useAttemptState(({ warnings }) => warnings.some(isAboutDistance));

function StatusIcon({ status }: { status: GpsStatus }) {
  if (hasProblem(status) || status === 'excused') {
    return (
      <Icon
        name="warning"
        color="warning"
      />
    );
  }
  if (status !== 'good' && status !== 'recorded') return <Spinner isInline />;
  return (
    <Icon
      name="tick"
      color="success"
    />
  );
}

function FixMeasurements() {
  const fix = useAttemptState(({ draft }) => draft.fix);
  const pinSource = useAttemptState(({ draft }) =>
    draft.addressSource === 'unsure' ? undefined : draft.basis.pinSource
  );
  const plan = useAttemptState((state) => state.plan);
  const distanceM = useAttemptState(({ draft }) =>
    fix && pinSource ? distanceIfKnown(fix, draft.basis) : null
  );
  const maxDistanceM = pinSource ? plan.maxDistanceM?.value : undefined;
  const maxAccuracyM = plan.maxAccuracyM.value;
  const isFar = useIsFar();

  const labelled = (label: string, limitM?: number) =>
    limitM === undefined
      ? label
      : t('attempts.gps.withLimit', { label, limit: exactLengthText(limitM) });
  const origin = pinSource === 'zip' ? 'fromZipCenter' : 'distance';
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2">
      <View className={MEASUREMENT}>
        <LabeledValue
          label={labelled(t('attempts.gps.accuracy'), maxAccuracyM)}
          value={
            fix
              ? accuracyText(fix.accuracyM, maxAccuracyM)
              : t('attempts.gps.unknown')
          }
          tone={hasLowAccuracy({ fix }, plan) ? 'warning' : 'strong'}
        />
      </View>
      <View className={MEASUREMENT}>
        <LabeledValue
          label={labelled(t(`attempts.gps.${origin}`), maxDistanceM)}
          value={
            distanceM === null
              ? t(
                  pinSource === null
                    ? 'attempts.address.noDistance'
                    : 'attempts.gps.unknown'
                )
              : lengthText(distanceM, maxDistanceM)
          }
          tone={isFar ? 'warning' : 'strong'}
        />
      </View>
    </View>
  );
}

function Advice({ status }: { status: GpsStatus }) {
  const { controller } = useAttemptContext();
  const isAccepted = useAttemptState(({ gps }) => gps.isLowAccuracyAccepted);
  const isMocked = useAttemptState(({ draft }) => draft.fix?.isMocked);
  const isFar = useIsFar();
  const movedM = useAttemptState((state) =>
    state.isEdit ? null : movedSinceFix(state)
  );
  const access = useAttemptState(({ gps, isEdit }) =>
    isEdit ? null : gps.access
  );
  const lines = [
    (access === 'off' || access === 'approximate') &&
      `${t(`attempts.access.${access}.title`)}. ${t(`attempts.access.${access}.steps`)}`,
    status === 'none' && access === 'granted' && t('attempts.gps.noneAdvice'),
    status === 'poor' &&
      t(isAccepted ? 'attempts.gps.poorAccepted' : 'attempts.gps.poorAdvice'),
    movedM !== null &&
      t('attempts.gps.moved', { distance: lengthText(movedM) }),
    isFar && movedM === null && t('attempts.gps.tooFar'),
    isMocked && t('attempts.gps.mocked'),
  ].filter(Boolean);

  return (
    <>
      {lines.length > 0 && (
        <Text
          variant="label"
          tone="warning"
        >
          {lines.join(' ')}
        </Text>
      )}
      {status === 'poor' && !isAccepted && (
        <Button
          label={t('attempts.gps.acceptLowAccuracy')}
          variant="outline"
          size="small"
          onPress={controller.acceptLowAccuracy}
        />
      )}
    </>
  );
}

/** The fix that Save would record, against the limits that the rules set. */
export function GpsPanel() {
  const { controller } = useAttemptContext();
  const status = useAttemptState(gpsStatusOf);
  const fix = useAttemptState(({ draft }) => draft.fix);
  const isEdit = useAttemptState((state) => state.isEdit);
  const zone = useAttemptState(({ draft }) => draft.basis.zoneOffsets);
  const error = useFieldError('fix');
  const { fontScale } = useWindowDimensions();
  const time = fix ? recordedTime(fix.at, 'time', zone) : '';

  return (
    <ScrollTarget name="fix">
      <View
        className={clsx(
          'gap-2 rounded-md border-[1.5px] px-3 py-2',
          hasProblem(status) ? 'bg-warningWash' : 'bg-soft',
          error ? 'border-danger' : 'border-transparent'
        )}
      >
        <View className="min-h-12 flex-row flex-wrap items-center gap-2">
          <View
            className="shrink grow basis-[8.5rem] flex-row items-center gap-2"
            style={{ minWidth: STATUS_WIDTH * Math.min(fontScale, 1.75) }}
          >
            <View className="w-6 items-center">
              <StatusIcon status={status} />
            </View>
            <View className="flex-1">
              <Text
                role="status"
                variant="strong"
                tone={hasProblem(status) ? 'warning' : 'ink'}
              >
                {t(`attempts.gps.${status}`, { time })}
              </Text>
              {status !== 'excused' && (
                <Text
                  selectable
                  variant="caption"
                  tone="muted"
                >
                  {fix ? coordinatesText(fix) : t('attempts.gps.noCoordinates')}
                </Text>
              )}
            </View>
          </View>
          {!isEdit && (
            <Button
              label={t(
                hasProblem(status) ? 'common.retry' : 'attempts.gps.refresh'
              )}
              variant="outline"
              size="small"
              onPress={controller.refreshFix}
            />
          )}
        </View>
        <FixMeasurements />
        <Advice status={status} />
      </View>
      <ErrorLine>{error}</ErrorLine>
    </ScrollTarget>
  );
}
