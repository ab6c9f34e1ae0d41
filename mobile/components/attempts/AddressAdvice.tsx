import { View } from 'react-native';

import { t } from 'i18next';

import { wasAddedAtTheDoor } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** The way out when the fix is far off because the attempt is at another place. */
export function WrongAddressButton() {
  const { controller } = useAttemptContext();
  const mayBeAnother = useAttemptState(
    ({ address }) => address.hasSeveral && !address.isFarFromAll
  );
  return (
    <Button
      label={t(
        `attempts.address.${mayBeAnother ? 'changeAddress' : 'elsewhere'}`
      )}
      variant="outline"
      size="small"
      className="self-start"
      onPress={
        mayBeAnother
          ? controller.askWhichAddress
          : () => void controller.chooseAddress(null)
      }
    />
  );
}

/** Speaks up when the fix is not at the attempt's address. */
export function AddressAdvice() {
  const { controller } = useAttemptContext();
  const atFix = useAttemptState(({ address }) => address.atFix?.addressLine);
  const question = useAttemptState(({ address }) => {
    if (!address.isFarFromAll || wasAddedAtTheDoor(address.basis)) return null;
    if (address.source === 'recognized') return null;
    return address.hasSeveral ? 'farFromAll' : 'far';
  });

  if (atFix !== undefined) {
    return (
      <Banner
        title={t('attempts.address.atFix', { address: atFix })}
        actionLabel={t('attempts.address.change')}
        onPress={controller.askWhichAddress}
      />
    );
  }
  if (!question) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
      <Text
        variant="value"
        className="shrink grow basis-32"
      >
        {t(`attempts.address.${question}`)}
      </Text>
      <WrongAddressButton />
    </View>
  );
}
