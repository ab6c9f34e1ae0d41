import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { sameAddress } from '@psf/core';

import { type ChoiceProps, asChoice } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ListedAddress } from '@/lib/attempts/addressProposal';
import { isTypingAddress } from '@/lib/attempts/addressTracker';
import { listedAddressDetail } from '@/lib/attempts/addressWording';
import { addressText } from '@/lib/utils/addressText';

import { useAttemptContext, useAttemptState } from './AttemptContext';

interface AddressChoiceProps extends ChoiceProps {
  detail: string;
  status?: ListedAddress['status'];
}

function AddressChoice({
  detail,
  status = 'toTry',
  ...choice
}: AddressChoiceProps) {
  const { t } = useTranslation();
  const tag = status !== 'toTry' && t(`attempts.address.status.${status}`);
  return (
    <Pressable
      {...asChoice(choice)}
      aria-label={tag ? `${choice.label}, ${tag}` : choice.label}
      accessibilityHint={detail}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-md border-[1.5px] px-4 py-3 active:opacity-70',
        choice.isChosen ? 'border-accent bg-chosen' : 'border-edge'
      )}
    >
      <View className="flex-1 gap-1">
        <Text variant="strong">{choice.label}</Text>
        {detail !== '' && (
          <Text
            variant="caption"
            tone="muted"
          >
            {detail}
          </Text>
        )}
        {tag && (
          <Tag
            label={tag}
            variant={status === 'unsent' ? 'plain' : 'warning'}
          />
        )}
      </View>
      {choice.isChosen && (
        <Icon
          name="tick"
          color="accent"
        />
      )}
    </Pressable>
  );
}

/** The answers to "Which address is this attempt at?". */
export function AddressChoices() {
  const { t } = useTranslation();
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
