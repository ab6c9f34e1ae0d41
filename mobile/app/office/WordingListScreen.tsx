import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Wording } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { OfficeList } from '@/components/office/OfficeList';
import { STATE_OPTIONS } from '@/components/office/PlacePickers';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useWordings } from '@/lib/hooks/office/useWordings';
import { findOptions } from '@/lib/office/choiceSearch';
import {
  byJurisdiction,
  followsGeneral,
  isEdited,
  isListed,
  wordingName,
} from '@/lib/office/wordingForm';

interface WordingRowProps {
  wording: Wording;
  onPress: () => void;
}

function WordingRow({ wording, onPress }: WordingRowProps) {
  const { t } = useTranslation();
  const scope = followsGeneral(wording) ? 'replacesGeneral' : 'generalUse';
  return (
    <ListRow
      title={wordingName(wording.jurisdiction)}
      lines={[wording.law ?? t(`wordings.${scope}`)]}
      onPress={onPress}
    >
      {isEdited(wording) ? (
        <Tag
          label={t('wordings.tag.edited')}
          variant="warning"
        />
      ) : (
        <Tag label={t('wordings.tag.standard')} />
      )}
      {wording.hasNotaryBlock && <Tag label={t('wordings.tag.notary')} />}
    </ListRow>
  );
}

export default function WordingListScreen({
  navigation,
}: ScreenProps<'Wordings'>) {
  const { t } = useTranslation();
  const wordings = useWordings();
  const open = (jurisdiction: string) =>
    navigation.navigate('Wording', { jurisdiction });

  return (
    <Screen
      isList
      title={t('wordings.title')}
    >
      <OfficeList
        query={wordings}
        rows={(wordings.data ?? []).filter(isListed).sort(byJurisdiction)}
        renderRow={(wording) => (
          <WordingRow
            wording={wording}
            onPress={() => open(wording.id)}
          />
        )}
        header={
          <View className="gap-5 pb-2">
            <Text tone="muted">{t('wordings.purpose')}</Text>
            {wordings.data && (
              <Select
                field={{
                  label: t('wordings.anyState'),
                  hint: t('wordings.anyStateHint'),
                  shown: undefined,
                }}
                options={STATE_OPTIONS}
                value=""
                find={findOptions}
                onChange={open}
              />
            )}
          </View>
        }
        offlineMessage={t('wordings.offline')}
      />
    </Screen>
  );
}
