import { Banner } from '@/components/ui/Banner';
import { concernText } from '@/lib/attempts/problemWording';

import { useAttemptState, useOpenAttempt } from './AttemptContext';

/** Each rule that the attempt breaks as it stands. */
export function ConcernBanners() {
  const { clientName } = useOpenAttempt();
  const concerns = useAttemptState((state) => state.concerns);
  return concerns.map((concern) => (
    <Banner
      key={concern.flag}
      {...concernText(concern, clientName)}
    />
  ));
}
