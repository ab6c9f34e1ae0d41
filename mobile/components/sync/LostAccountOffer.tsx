import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAuthController } from '@/contexts/RuntimeContext';
import type { LostAccount } from '@/lib/auth/lostAccounts';
import { useObservable } from '@/lib/hooks/useObservable';
import { OutboxError } from '@/lib/outbox/outboxError';

import { ConfirmDialog } from './ConfirmDialog';

function Offer({ account }: { account: LostAccount }) {
  const { t } = useTranslation();
  const { lostAccounts } = useAuthController();
  const isFocused = useIsFocused();
  const [isPutOff, setIsPutOff] = useState(false);
  const { id, name, email, attemptCount, draftCount } = account;

  const attempts = t('auth.lostAccount.attempts', { count: attemptCount });
  const drafts = t('auth.lostAccount.drafts', { count: draftCount });
  const either = attemptCount > 0 ? attempts : drafts;
  const work =
    attemptCount > 0 && draftCount > 0
      ? t('auth.lostAccount.both', { attempts, drafts })
      : either;
  const accept = () =>
    lostAccounts.accept(id).catch((error: unknown) => {
      const cause = error instanceof OutboxError ? 'draftExists' : 'storage';
      throw new Error(t(`auth.lostAccount.${cause}`));
    });

  return (
    <>
      <Banner
        variant="danger"
        title={t('auth.lostAccount.title', { work })}
        detail={t('auth.lostAccount.waiting')}
        onPress={() => setIsPutOff(false)}
      />
      {isFocused && !isPutOff && (
        <ConfirmDialog
          title={t('auth.lostAccount.question')}
          message={t('auth.lostAccount.message', { name, email, work })}
          label={t('auth.lostAccount.accept')}
          cancelLabel={t('auth.lostAccount.later')}
          doneMessage={t('auth.lostAccount.done')}
          onConfirm={accept}
          onClose={() => setIsPutOff(true)}
        />
      )}
    </>
  );
}

/** Asks at each sign-in, and stays as a banner while the answer is put off. */
export function LostAccountOffer() {
  const [account] = useObservable(useAuthController().lostAccounts.offers);
  return account ? (
    <Offer
      key={account.id}
      account={account}
    />
  ) : null;
}
