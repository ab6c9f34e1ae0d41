import { useState } from 'react';

import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@psf/core';

import { VERBATIM } from '@/components/office/inputPresets';
import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useDrops } from '@/lib/hooks/imports/useDrops';
import {
  MAX_MEGABYTES,
  type SheetSource,
} from '@/lib/hooks/imports/useSheetSource';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { canDropFiles } from '@/lib/services/filePicker/filePicker';

/** Takes a file, chosen or dropped, or pasted rows. */
export function SourcePicker({ source }: { source: SheetSource }) {
  const { t } = useTranslation();
  const { reading, readFile, readText, chooseFile } = source;
  const [pasted, setPasted] = useState('');
  const [isAskedEmpty, setIsAskedEmpty] = useState(false);
  const isEmpty = pasted.trim() === '';
  const isOver = useDrops({ onFile: readFile, onText: readText });
  const invitesDrop = useIsDesk() && canDropFiles;
  const discardDialog = useLeaveGuard(!isEmpty, {
    title: t('imports.leave.title'),
    message: t('imports.leave.detail'),
  });

  return (
    <Screen title={t('imports.title')}>
      {reading.phase === 'failed' && (
        <Banner
          variant="danger"
          title={t('imports.source.failed', { name: reading.name })}
          detail={failureText(reading.failure)}
        />
      )}
      <View
        className={clsx(
          'min-h-60 items-center justify-center gap-2 rounded-lg border-[1.5px] border-dashed p-6',
          isOver ? 'border-accent bg-chosen' : 'border-edge bg-soft'
        )}
      >
        <Text
          role="status"
          variant="heading"
          className="max-w-full text-center"
        >
          {reading.phase === 'reading'
            ? t('imports.source.reading', { name: reading.name })
            : t(invitesDrop ? 'imports.source.drop' : 'imports.source.choose')}
        </Text>
        {reading.phase === 'reading' ? (
          <Spinner />
        ) : (
          <>
            <Text
              variant="caption"
              tone="muted"
              className="text-center"
            >
              {t('imports.source.kinds', {
                rows: LIMITS.jobsPerImport,
                size: MAX_MEGABYTES,
              })}
            </Text>
            <Button
              label={t('imports.source.chooseFile')}
              className="mt-3"
              onPress={chooseFile}
            />
          </>
        )}
      </View>
      <Text tone="muted">{t('imports.source.needs')}</Text>
      <Input
        label={t('imports.source.paste')}
        hint={t('imports.source.pasteHint')}
        error={
          isAskedEmpty && isEmpty
            ? t('imports.source.nothingPasted')
            : undefined
        }
        value={pasted}
        onChangeText={setPasted}
        multiline
        style={{ maxHeight: 160 }}
        {...VERBATIM}
      />
      <Button
        label={t('imports.source.readPasted')}
        variant="outline"
        size="small"
        className="self-start"
        disabled={reading.phase === 'reading'}
        onPress={() => (isEmpty ? setIsAskedEmpty(true) : readText(pasted))}
      />
      {discardDialog}
    </Screen>
  );
}
