import { useCallback, useState } from 'react';

import { View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { LIMITS } from '@psf/core';

import { FileAdvice } from '@/components/addressFiles/FileAdvice';
import { PinDoubtList } from '@/components/addressFiles/PinDoubtList';
import { PinRenewal } from '@/components/addressFiles/PinRenewal';
import { SourceList } from '@/components/addressFiles/SourceList';
import { UploadStatus } from '@/components/addressFiles/UploadStatus';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { FailureBanner, failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { useAddressFiles } from '@/lib/hooks/office/useAddressFiles';
import { useAddressUpload } from '@/lib/hooks/office/useAddressUpload';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { sizeText } from '@/lib/office/pinSourceText';
import { pickFile, watchDrops } from '@/lib/services/filePicker/filePicker';

// A phone goes by MIME types, and none is agreed for GeoJSON, so it offers every file.
const FILE_ENDINGS = ['.zip', '.gz', '.geojson', '.json', '.csv', '.txt'];

export default function AddressFilesScreen() {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const files = useAddressFiles();
  const { sending, send } = useAddressUpload();
  const isSending = !!sending && !sending.error;
  useUnloadWarning(isSending);

  const [isHeldOver, setIsHeldOver] = useState(false);
  useFocusEffect(
    useCallback(
      () => watchDrops({ onFile: send, onHover: setIsHeldOver }),
      [send]
    )
  );
  const pick = useMutation({
    mutationFn: () => pickFile(FILE_ENDINGS),
    onSuccess: (file) => void (file && send(file)),
  });

  const { sources = [], upload = null } = files.data ?? {};
  const isBusy = isSending || upload?.status === 'reading';
  const sourceIds = sources.map(({ id }) => id).join();
  const uploadButton = files.data && (
    <Button
      label={t('addressFiles.upload')}
      icon="plus"
      size={isDesk ? 'small' : 'large'}
      disabled={isBusy}
      onPress={() => pick.mutate()}
    />
  );

  return (
    <Screen
      isWide
      title={t('addressFiles.title')}
      action={isDesk && uploadButton}
      footer={!isDesk && uploadButton}
    >
      {files.data ? (
        <View className={isDesk ? 'flex-row items-start gap-8' : 'gap-6'}>
          <View className={isDesk ? 'flex-1 gap-4' : 'gap-4'}>
            <Text
              variant="caption"
              tone="muted"
            >
              {t('addressFiles.hint', {
                size: sizeText(LIMITS.addressFileBytes),
              })}
            </Text>
            {isHeldOver && !isBusy && (
              <Banner
                variant="plain"
                icon="plus"
                title={t('addressFiles.drop')}
              />
            )}
            {files.error && (
              <Banner
                title={t('addressFiles.offline')}
                detail={failureText(files.error)}
              />
            )}
            <FailureBanner
              error={pick.error}
              title={t('office.notDone')}
            />
            <UploadStatus
              sending={sending}
              files={files.data}
            />
            {sourceIds !== '' && !isBusy && (
              <PinRenewal
                key={sourceIds}
                sourceIds={sourceIds}
              />
            )}
            <PinDoubtList />
            <SourceList sources={sources} />
          </View>
          <View className={isDesk ? 'w-2/5 max-w-[440px]' : undefined}>
            <FileAdvice sources={sources} />
          </View>
        </View>
      ) : (
        <QueryPlaceholder
          query={files}
          offlineMessage={t('addressFiles.offline')}
        />
      )}
    </Screen>
  );
}
