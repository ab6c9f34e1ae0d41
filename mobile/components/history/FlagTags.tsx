import { Tag } from '@/components/ui/Tag';
import { flagLabel } from '@/lib/attempts/wording';

export function FlagTags({ flags = [] }: { flags?: readonly string[] }) {
  return flags.map((flag) => (
    <Tag
      key={flag}
      label={flagLabel(flag)}
      variant="warning"
    />
  ));
}
