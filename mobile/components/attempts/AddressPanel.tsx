import { View } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import { wasAddedAtTheDoor } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { PickerField } from '@/components/ui/PickerField';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { isAskingAddress, isTypingAddress } from '@/lib/attempts/addressState';
import { addressDetail, addressTitle } from '@/lib/attempts/addressWording';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { TypedAddressFields } from './TypedAddressFields';

/** With only the job's one address, the top of the form is left to the visit. */
const useIsAtTop = () =>
  useAttemptState(
    ({ address: { hasSeveral, source, basis } }) =>
      hasSeveral ||
      source === 'unsure' ||
      isTypingAddress(source) ||
      wasAddedAtTheDoor(basis)
  );

/** The street has the whole width, so that a fix seldom moves the form under the thumb. */
function AddressCard() {
  const { controller } = useAttemptContext();
  const title = useAttemptState(addressTitle);
  const detail = useAttemptState(addressDetail);
  const isUnsure = useAttemptState(
    ({ address }) => address.source === 'unsure'
  );
  const isAsking = useAttemptState(isAskingAddress);
  const tone = isAsking ? 'warning' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={`${t('attempts.address.title')}: ${title}`}
      accessibilityHint={detail}
      onPress={controller.askWhichAddress}
      className={clsx(
        'min-h-14 justify-center rounded-md border-[1.5px] px-3 py-2 active:opacity-70',
        isAsking ? 'border-warning bg-warningWash' : 'border-edge'
      )}
    >
      <Text
        variant="strong"
        tone={tone}
      >
        {title}
      </Text>
      <View className="flex-row items-center gap-3">
        <Text
          variant="caption"
          tone={isAsking ? 'warning' : 'muted'}
          className="flex-1"
        >
          {detail}
        </Text>
        <Text
          variant="tag"
          tone={tone}
          className="underline"
        >
          {t(isUnsure ? 'common.choose' : 'attempts.address.change')}
        </Text>
      </View>
    </Pressable>
  );
}

/** Which address the attempt is at, and the way to change it. */
export function AddressPanel() {
  const isAtTop = useIsAtTop();
  const isTyping = useAttemptState(({ address }) =>
    isTypingAddress(address.source)
  );
  const isRuledOut = useAttemptState(({ address }) => address.isRuledOut);
  return (
    <>
      {isAtTop && <AddressCard />}
      {isTyping && <TypedAddressFields />}
      {isRuledOut && (
        <Banner
          title={t('attempts.address.ruledOut')}
          detail={t('attempts.address.ruledOutDetail')}
        />
      )}
    </>
  );
}

/** At the foot of the form, where it costs a job with one address nothing. */
export function OnlyAddressField() {
  const { controller } = useAttemptContext();
  const title = useAttemptState(addressTitle);
  if (useIsAtTop()) return null;
  return (
    <PickerField
      label={t('attempts.address.title')}
      shown={title}
      onPress={controller.askWhichAddress}
    />
  );
}
