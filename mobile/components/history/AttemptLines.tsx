import { LabeledValue } from '@/components/ui/LabeledValue';
import type { AttemptLine } from '@/lib/history/attemptSections';

export function AttemptLines({ lines }: { lines: AttemptLine[] }) {
  return lines.map(({ id, label, value }) => (
    <LabeledValue
      key={id}
      label={label}
      value={value}
    />
  ));
}
