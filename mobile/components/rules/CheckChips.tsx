import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';

interface CheckChipsProps<Item> extends FieldProps {
  items: readonly Item[];
  /** Every item that `chosen` may hold, if other groups share it. */
  order?: readonly Item[];
  labelOf: (item: Item) => string;
  chosen: Item[];
  onChange: (chosen: Item[]) => void;
}

export function CheckChips<Item extends string | number>({
  label,
  hint,
  error,
  items,
  order = items,
  labelOf,
  chosen,
  onChange,
}: CheckChipsProps<Item>) {
  const toggle = (pressed: Item) =>
    onChange(
      order.filter((item) => chosen.includes(item) !== (item === pressed))
    );
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
    >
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
    </Field>
  );
}
