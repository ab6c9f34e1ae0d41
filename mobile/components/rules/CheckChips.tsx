import { Chip, ChipGroup } from '@/components/ui/Chip';

interface CheckChipsProps<Item> {
  label: string;
  items: readonly Item[];
  labelOf: (item: Item) => string;
  chosen: Item[];
  /** Gets the chosen items in the order of `items`. */
  onChange: (chosen: Item[]) => void;
}

export function CheckChips<Item extends string | number>({
  label,
  items,
  labelOf,
  chosen,
  onChange,
}: CheckChipsProps<Item>) {
  const toggle = (pressed: Item) =>
    onChange(
      items.filter((item) => chosen.includes(item) !== (item === pressed))
    );
  return (
    <ChipGroup
      role="group"
      label={label}
    >
      {items.map((item) => (
        <Chip
          key={item}
          role="checkbox"
          label={labelOf(item)}
          isChosen={chosen.includes(item)}
          onPress={() => toggle(item)}
        />
      ))}
    </ChipGroup>
  );
}
