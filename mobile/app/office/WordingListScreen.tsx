import { useState } from 'react';

import { View } from 'react-native';

import { useLinkBuilder } from '@react-navigation/native';

import { t } from 'i18next';

import type { Wording } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { ListScreen } from '@/components/office/ListScreen';
import { STATE_OPTIONS } from '@/components/office/PlacePickers';
import type { Column } from '@/components/table/Table';
import { ListRow } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';
import { useWordings } from '@/lib/hooks/office/useWordings';
import { findOptions } from '@/lib/office/choiceSearch';
import {
  byJurisdiction,
  followsGeneral,
  isEdited,
  isListed,
  wordingName,
} from '@/lib/office/wordingForm';

const basisOf = (wording: Wording) =>
  wording.law ??
  t(`wordings.${followsGeneral(wording) ? 'replacesGeneral' : 'generalUse'}`);

function WordingTags({ wording }: { wording: Wording }) {
  return (
    <View className="flex-row flex-wrap gap-1">
      {isEdited(wording) ? (
        <Tag
          label={t('wordings.tag.edited')}
          variant="warning"
        />
      ) : (
        <Tag label={t('wordings.tag.standard')} />
      )}
      {wording.hasNotaryBlock && <Tag label={t('wordings.tag.notary')} />}
    </View>
  );
}

const wordingColumns = (): Column<Wording>[] => [
  {
    key: 'place',
    title: t('navigation.column.jurisdiction'),
    cell: ({ jurisdiction }) => wordingName(jurisdiction),
  },
  {
    key: 'basis',
    title: t('navigation.column.basis'),
    share: 2,
    cell: basisOf,
  },
  {
    key: 'tags',
    title: t('wordings.title'),
    width: 260,
    cell: (wording) => <WordingTags wording={wording} />,
  },
];

export default function WordingListScreen({
  navigation,
}: ScreenProps<'Wordings'>) {
  const { buildHref } = useLinkBuilder();
  const isAtDesk = useIsAtDesk();
  const [columns] = useState(wordingColumns);
  const wordings = useWordings();
  const open = (jurisdiction: string) =>
    navigation.navigate('Wording', { jurisdiction });

  return (
    <ListScreen
      title={t('wordings.title')}
      table={{
        columns,
        onOpen: ({ id }) => open(id),
        hrefOf: ({ id }) => buildHref('Wording', { jurisdiction: id }) ?? '',
      }}
      query={wordings}
      rows={(wordings.data ?? []).filter(isListed).sort(byJurisdiction)}
      renderRow={(wording) => (
        <ListRow
          title={wordingName(wording.jurisdiction)}
          lines={[basisOf(wording)]}
          onPress={() => open(wording.id)}
        >
          <WordingTags wording={wording} />
        </ListRow>
      )}
      header={
        <View className={isAtDesk ? 'max-w-column gap-3' : 'gap-5 pb-2'}>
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
  );
}
