import type { ReactNode } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { FILLS } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';
import { editText } from '@/lib/imports/rowText';
import { countZipPins, numbersOf } from '@/lib/imports/rows';

import { RowFilters } from './RowFilters';
import { SmallButton } from './SmallButton';

interface StripProps {
  text: string;
  variant: 'danger' | 'plain';
  children: ReactNode;
}

function Strip({ text, variant, children }: StripProps) {
  const { fill, tone } = FILLS[variant];
  return (
    <View
      className={clsx(
        'max-w-full grow flex-row flex-wrap items-center gap-2 rounded-sm px-3 py-1.5',
        fill
      )}
    >
      <Text
        role="status"
        variant="label"
        tone={tone}
        className="shrink grow"
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

/** The counts of the rows, and what can be done about many of them at once. */
export function PreviewBar({ work }: { work: SheetImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups, lastEdit } = work;
  const zipPins = countZipPins(groups.ready);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {groups.fault.length > 0 && (
          <Strip
            variant="danger"
            text={t('imports.preview.faults', { count: groups.fault.length })}
          >
            <SmallButton
              label={t('imports.preview.mend')}
              onPress={work.openFirstFault}
            />
            <SmallButton
              label={t('imports.preview.leaveOutFaults')}
              onPress={() =>
                work.edit({ kind: 'leaveOut', rows: numbersOf(groups.fault) })
              }
            />
          </Strip>
        )}
        {zipPins > 0 && (
          <Strip
            variant="plain"
            text={t('imports.preview.zipPins', { count: zipPins })}
          >
            <SmallButton
              label={t('imports.preview.addAddresses')}
              onPress={() => navigation.navigate('AddressFiles')}
            />
          </Strip>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <RowFilters
            groups={groups}
            filter={work.filter}
            onChange={work.setFilter}
          />
        </View>
        {lastEdit && (
          <View className="shrink flex-row items-center gap-2">
            <Text
              role="status"
              variant="caption"
              tone="muted"
              className="shrink"
            >
              {editText(lastEdit)}
            </Text>
            <SmallButton
              label={t('imports.action.undo')}
              onPress={work.undo}
            />
          </View>
        )}
      </View>
    </View>
  );
}
