import { Banner } from '@/components/ui/Banner';
import { warningText } from '@/lib/attempts/problemWording';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** Each rule that the attempt breaks as it stands. */
export function WarningBanners() {
  const { clientName } = useAttemptContext();
  const warnings = useAttemptState((state) => state.warnings);
  return warnings.map((warning) => (
    <Banner
      key={warning.flag}
      {...warningText(warning, clientName)}
    />
  ));
}
