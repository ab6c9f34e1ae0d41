import { View } from 'react-native';

import { t } from 'i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openDeviceSettings } from '@/lib/services/linking/deviceSettings';
import type { LocationAccess } from '@/lib/services/location/types';

import { useAttemptContext, useAttemptState } from './AttemptContext';

interface LocationHelpProps {
  access: Exclude<LocationAccess, 'granted'>;
  onContinue: () => void;
}

/** Shown in place of the form while the phone cannot give a precise position. */
export function LocationHelp({ access, onContinue }: LocationHelpProps) {
  const { controller } = useAttemptContext();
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
        {hasInput && <Text tone="muted">{t('attempts.access.inputKept')}</Text>}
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
          onPress={controller.startGps}
        />
        {access !== 'denied' && (
          <Button
            label={t('attempts.access.continueAnyway')}
            variant="ghost"
            onPress={onContinue}
          />
        )}
      </View>
    </>
  );
}
