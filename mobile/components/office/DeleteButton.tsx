import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  type ConfirmDialogProps,
} from '@/components/sync/ConfirmDialog';
import { Button } from '@/components/ui/Button';

type DeleteButtonProps = Omit<ConfirmDialogProps, 'isDestructive' | 'onClose'>;

export function DeleteButton({ label, ...dialog }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="outline"
        className="mt-3"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          label={t('common.delete')}
          isDestructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
