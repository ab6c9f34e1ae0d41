import { UnsavedForms } from '@/components/office/UnsavedForms';
import { LostAccountOffer } from '@/components/sync/LostAccountOffer';
import {
  HistoryTooLargeBanner,
  NotSyncedBanner,
  RulesWaitingBanner,
  SentForReviewBanner,
  UnreadableBanner,
  UnsentBanner,
} from '@/components/sync/SyncBanners';

/** What either role's Job List says of the work on this device. */
export function DeviceBanners() {
  return (
    <>
      <UnsavedForms />
      <NotSyncedBanner />
      <RulesWaitingBanner />
      <HistoryTooLargeBanner />
      <LostAccountOffer />
      <UnreadableBanner />
      <UnsentBanner />
      <SentForReviewBanner />
    </>
  );
}
