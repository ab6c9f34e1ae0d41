import { useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type Proof, type ProofDraft, copyReferenceOf } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useSharing } from '@/lib/hooks/proofs/useSharing';
import { usePaperSigning } from '@/lib/hooks/proofs/useSigning';

import { FileFailure } from './ShareButton';

interface DraftProps {
  proof: Proof;
  draft: ProofDraft;
}

function PaperDialog({
  proof,
  draft,
  onClose,
}: DraftProps & { onClose: () => void }) {
  const { t } = useTranslation();
  // What is confirmed must not change under the open dialog.
  const [contentHash] = useState(draft.contentHash);
  return (
    <ConfirmDialog
      title={t('proofs.paper.title')}
      message={t('proofs.paper.detail', {
        name: proof.userName,
        reference: copyReferenceOf(contentHash),
      })}
      label={t('proofs.paper.confirm')}
      onConfirm={usePaperSigning(proof, contentHash)}
      doneMessage={t('proofs.paper.done')}
      onClose={onClose}
    />
  );
}

interface DraftRowsProps {
  draft: ProofDraft;
  canSign: boolean;
  onPaper: () => void;
}

function DraftRows({ draft, canSign, onPaper }: DraftRowsProps) {
  const { t } = useTranslation();
  const { method, share, pendingPath, error } = useSharing();
  const fileRow = (copy: 'draft' | 'unsigned', path: string) => ({
    lines: [t(`proofs.more.${copy}Detail`)],
    trailing: pendingPath === path && <Spinner isInline />,
    onPress: () => share({ path, name: `${copy}-${draft.fileName}` }),
  });
  return (
    <>
      <FileFailure error={error} />
      <View>
        {draft.pdfUrl && (
          <ListRow
            title={t(`proofs.more.draft.${method}`)}
            {...fileRow('draft', draft.pdfUrl)}
          />
        )}
        {canSign && draft.unsignedUrl && (
          <>
            <ListRow
              title={t('proofs.more.unsigned')}
              {...fileRow('unsigned', draft.unsignedUrl)}
            />
            <ListRow
              title={t('proofs.more.onPaper')}
              lines={[t('proofs.more.onPaperDetail')]}
              onPress={onPaper}
            />
          </>
        )}
      </View>
    </>
  );
}

interface MoreActionsProps extends DraftProps {
  /** The draft is on screen, and not the signed proof. */
  isDraftShown: boolean;
  /** Nothing is missing, and nothing waits to be sent. */
  canSign: boolean;
  onAmend: () => void;
}

/** The header's button, and the less usual things behind it. */
export function MoreActions({
  proof,
  draft,
  isDraftShown,
  canSign,
  onAmend,
}: MoreActionsProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'sheet' | 'paper' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Button
        label={t('proofs.more.title')}
        variant="secondary"
        size="small"
        onPress={() => setOpen('sheet')}
      />
      {open === 'sheet' && (
        <Sheet
          title={t('proofs.more.title')}
          onClose={close}
        >
          {isDraftShown ? (
            <DraftRows
              draft={draft}
              canSign={canSign}
              onPaper={() => setOpen('paper')}
            />
          ) : (
            <ListRow
              title={t('proofs.more.amend')}
              lines={[t('proofs.more.amendDetail')]}
              onPress={() => {
                close();
                onAmend();
              }}
            />
          )}
        </Sheet>
      )}
      {open === 'paper' && (
        <PaperDialog
          proof={proof}
          draft={draft}
          onClose={close}
        />
      )}
    </>
  );
}
