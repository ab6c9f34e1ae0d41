import { LabeledValue } from '@/components/ui/LabeledValue';
import type { AttemptLine } from '@/lib/history/attemptSections';

export function AttemptLines({ lines }: { lines: AttemptLine[] }) {
  return lines.map(({ id, ...line }, index) => (
    <LabeledValue
      key={`${index} ${id}`}
      {...line}
    />
  ));
}
