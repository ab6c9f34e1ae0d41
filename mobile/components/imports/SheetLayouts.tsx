// The same parts, as a page with a table at the desk and as one list on a phone.
import { ScrollView, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Screen } from '@/components/ui/Screen';
import type { SheetImport } from '@/lib/hooks/imports/useSheetImport';

import { ColumnCards } from './ColumnCards';
import { ImportNotices, OutOfSight } from './ImportNotices';
import { NoRows } from './NoRows';
import { PreviewBar } from './PreviewBar';
import { RowCard } from './RowCard';
import { RowTable } from './RowTable';
import { SharedFields } from './SharedFields';
import { SheetQuestions } from './SheetQuestions';
import { SourceBar } from './SourceBar';

interface LayoutProps {
  work: SheetImport;
  onReplace: () => void;
}

function ImportButton({ work, size }: { work: SheetImport; size?: 'small' }) {
  const { t } = useTranslation();
  const hasFailed = Boolean(work.failure);
  return (
    <Button
      label={t('imports.send.button', { count: work.groups.ready.length })}
      size={size}
      loading={!work.isCurrent && !hasFailed}
      disabled={hasFailed}
      onPress={work.submit}
    />
  );
}

function SheetSettings({ work, onReplace }: LayoutProps) {
  const preview = work.answer?.preview;
  return (
    <View className="gap-4">
      <SourceBar
        work={work}
        onReplace={onReplace}
      />
      {preview && (
        <SheetQuestions
          work={work}
          preview={preview}
        />
      )}
      <SharedFields control={work.form.control} />
      {preview && (
        <ColumnCards
          work={work}
          preview={preview}
        />
      )}
    </View>
  );
}

export function DeskLayout({ work, onReplace }: LayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isWide
      isList
      title={t('imports.title')}
      action={
        <ImportButton
          work={work}
          size="small"
        />
      }
    >
      <View className="gap-2 px-6 pt-2">
        <ImportNotices work={work} />
      </View>
      {/* In a low window a browser scrolls the page, and a tablet the settings. */}
      <View className="flex-1 gap-2 px-6 pt-1 web:overflow-y-auto">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="-mx-1 shrink grow-0 web:shrink-0"
          contentContainerClassName="p-1"
        >
          <SheetSettings
            work={work}
            onReplace={onReplace}
          />
        </ScrollView>
        {work.answer && <PreviewBar work={work} />}
        <RowTable work={work} />
      </View>
    </Screen>
  );
}

export function PhoneLayout({ work, onReplace }: LayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isList
      title={t('imports.title')}
      footer={
        <>
          <ImportNotices work={work} />
          <OutOfSight work={work} />
          <ImportButton work={work} />
        </>
      }
    >
      <CardList
        automaticallyAdjustKeyboardInsets
        data={work.groups[work.filter]}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <SheetSettings
              work={work}
              onReplace={onReplace}
            />
            {work.answer && <PreviewBar work={work} />}
          </View>
        }
        ListEmptyComponent={<NoRows work={work} />}
        renderItem={({ item }) => (
          <RowCard
            row={item}
            sheetRow={work.sheetRows.get(item.number)}
            onOpen={work.setOpenRow}
            onEdit={work.edit}
          />
        )}
      />
    </Screen>
  );
}
