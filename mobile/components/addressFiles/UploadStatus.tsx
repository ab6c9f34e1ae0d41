import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { AddressFiles, AddressUpload } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAddressFileChanges } from '@/lib/hooks/office/useAddressFiles';
import type { Sending } from '@/lib/hooks/office/useAddressUpload';
import {
  grouped,
  outcomeText,
  sizeText,
  uploaderText,
} from '@/lib/office/pinSourceText';

import { ProgressCard } from './ProgressCard';

function SendingStatus({ sending }: { sending: Sending }) {
  const { t } = useTranslation();
  const { name, size, fraction, error, cancel } = sending;
  if (error) {
    return (
      <Banner
        variant="danger"
        title={t('addressFiles.sending.failed', { name })}
        detail={failureText(error)}
      />
    );
  }
  return (
    <ProgressCard
      title={t('addressFiles.sending.title', { name })}
      fraction={fraction}
      detail={t('addressFiles.sending.detail', {
        sent: sizeText(size * fraction),
        size: sizeText(size),
      })}
    >
      <Button
        label={t('addressFiles.sending.cancel')}
        variant="outline"
        size="small"
        onPress={cancel}
      />
    </ProgressCard>
  );
}

function Reading({ upload }: { upload: AddressUpload }) {
  const { t } = useTranslation();
  const { stopReading } = useAddressFileChanges();
  const [isAsking, setIsAsking] = useState(false);
  const { id, fileName: name, fraction, count } = upload;
  const soFar = t('addressFiles.reading.detail', {
    total: grouped(count),
  });
  return (
    <ProgressCard
      title={t('addressFiles.reading.title', { name })}
      fraction={fraction}
      detail={`${soFar}\n${uploaderText(upload)}`}
    >
      <Button
        label={t('addressFiles.reading.stop')}
        variant="outline"
        size="small"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('addressFiles.reading.stopTitle', { name })}
          message={t('addressFiles.reading.stopDetail')}
          label={t('addressFiles.reading.stop')}
          isDestructive
          onConfirm={() => stopReading(id)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ProgressCard>
  );
}

function Outcome({ upload }: { upload: AddressUpload }) {
  const { title, lines } = outcomeText(upload);
  const isFault = ['failed', 'interrupted'].includes(upload.status);
  return (
    <Banner
      variant={isFault ? 'danger' : 'plain'}
      icon={upload.result ? 'tick' : 'warning'}
      title={title}
      detail={[...lines, uploaderText(upload)].join('\n')}
    />
  );
}

interface UploadStatusProps {
  sending: Sending | null;
  files: AddressFiles;
}

/** This device's upload, and the backend's reading of the latest one. */
export function UploadStatus({ sending, files }: UploadStatusProps) {
  const { upload, sources } = files;
  // The backend can have it before its reply is here.
  const unsent = sending?.id === upload?.id ? null : sending;
  const isReading = upload?.status === 'reading';
  const isRemoved =
    !!upload?.result && sources.every(({ id }) => id !== upload.result?.id);
  return (
    <>
      {unsent && <SendingStatus sending={unsent} />}
      {upload && isReading && <Reading upload={upload} />}
      {upload && !isReading && !isRemoved && !unsent && (
        <Outcome upload={upload} />
      )}
    </>
  );
}
