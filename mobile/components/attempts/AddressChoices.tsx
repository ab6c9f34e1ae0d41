import { View } from 'react-native';

import { t } from 'i18next';

import { addressText, sameAddress } from '@psf/core';

import { isTypingAddress } from '@/lib/attempts/addressState';
import { listedAddressDetail } from '@/lib/attempts/addressWording';

import { AddressChoice } from './AddressChoice';
import { useAttemptContext, useAttemptState } from './AttemptContext';

/** The answers to "Which address?". */
export function AddressChoices() {
  const { controller } = useAttemptContext();
  const { listed, basis, source } = useAttemptState((state) => state.address);
  const fix = useAttemptState(({ draft }) => draft.fix);
  const isElsewhere = isTypingAddress(source);
  const isPicked = !isElsewhere && source !== 'unsure';

  return (
    <View
      role="radiogroup"
      aria-label={t('attempts.address.title')}
      className="gap-2"
    >
      {listed.map((address) => (
        <AddressChoice
          key={addressText(address)}
          label={addressText(address)}
          detail={listedAddressDetail(address, fix)}
          status={address.status}
          isChosen={isPicked && sameAddress(address, basis)}
          onPress={() => void controller.chooseAddress(address)}
        />
      ))}
      <AddressChoice
        label={t('attempts.address.elsewhere')}
        detail={t('attempts.address.elsewhereDetail')}
        isChosen={isElsewhere}
        onPress={() => void controller.chooseAddress(null)}
      />
    </View>
  );
}
