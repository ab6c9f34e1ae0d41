import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type DeleteButtonProps = Omit<ConfirmDialogProps, 'isDestructive' | 'onClose'>;

export function DeleteButton({ label, ...question }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="outline"
        className="mt-3"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          {...question}
          label={t('common.delete')}
          isDestructive
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
