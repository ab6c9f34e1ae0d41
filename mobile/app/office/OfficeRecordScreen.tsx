import type { Attempt } from '@psf/core';

import AttemptRecordScreen from '@/app/history/AttemptRecordScreen';
import type { ScreenProps } from '@/app/routes';
import { AdoptPinButton } from '@/components/office/AdoptPinButton';
import { jobIdOf } from '@/lib/api/attemptCopies';
import { useJobDetail } from '@/lib/hooks/useJobDetail';

function PinOffer({ original }: { original: Attempt }) {
  const { job } = useJobDetail(jobIdOf(original));
  return job ? (
    <AdoptPinButton
      job={job}
      attempt={original}
    />
  ) : null;
}

/** An attempt's record, on which a coordinator can adopt its position as the pin. */
export default function OfficeRecordScreen(
  props: ScreenProps<'AttemptRecord'>
) {
  return (
    <AttemptRecordScreen
      {...props}
      PinOffer={PinOffer}
    />
  );
}
