import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openDeviceSettings } from '@/lib/services/linking/deviceSettings';
import type { LocationAccess } from '@/lib/services/location/types';

import { useAttemptState, useOpenAttempt } from './AttemptContext';

interface LocationHelpProps {
  access: Exclude<LocationAccess, 'granted'>;
  onCarryOn: () => void;
}

/** Stands in for the form while the phone will not give a precise position. */
export function LocationHelp({ access, onCarryOn }: LocationHelpProps) {
  const { t } = useTranslation();
  const { store } = useOpenAttempt();
  const hasInput = useAttemptState((state) => state.hasInput);
  return (
    <>
      <View className="grow justify-center gap-3">
        <View className="size-16 items-center justify-center rounded-full bg-warningWash">
          <Icon
            name="directions"
            color="warning"
            size={32}
          />
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          tone="strong"
        >
          {t(`attempts.access.${access}.title`)}
        </Text>
        <Text tone="muted">{t(`attempts.access.${access}.detail`)}</Text>
        <Text variant="strong">
          {openDeviceSettings
            ? t(`attempts.access.${access}.steps`)
            : t('attempts.access.browserSteps')}
        </Text>
        {hasInput && (
          <Text tone="muted">{t('attempts.access.entriesKept')}</Text>
        )}
      </View>
      <View className="gap-3">
        {openDeviceSettings && (
          <Button
            label={t('attempts.access.openSettings')}
            onPress={openDeviceSettings}
          />
        )}
        <Button
          label={t('attempts.access.checkAgain')}
          variant={openDeviceSettings ? 'outline' : 'primary'}
          onPress={store.startWatching}
        />
        {access !== 'denied' && (
          <Button
            label={t('attempts.access.carryOn')}
            variant="ghost"
            onPress={onCarryOn}
          />
        )}
      </View>
    </>
  );
}
