import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsAtDesk } from '@/components/ui/desk';

import { Menu, type MenuProps } from './Menu';

interface FilterMenuProps<Value extends string> extends MenuProps<Value> {
  /** Empty while the filter is off. */
  value: Value;
  /** Stands in for a value that is not among the options. */
  shown?: string;
}

/** A pill that names its filter, and what it is set to. */
export function FilterMenu<Value extends string>({
  shown,
  ...menu
}: FilterMenuProps<Value>) {
  const { t } = useTranslation();
  const isAtDesk = useIsAtDesk();
  const { title, options, value } = menu;
  const isSet = value !== '';
  const chosen = options.find((option) => option.value === value)?.label;
  const label = isSet
    ? t('desk.filter.chosen', { name: title, value: chosen ?? shown ?? '' })
    : title;
  return (
    <Menu {...menu}>
      {(open) => (
        <Pressable
          role="button"
          {...{ 'aria-haspopup': 'dialog' }}
          onPress={open}
          className={clsx(
            'flex-row items-center gap-1 rounded-full border pl-3 pr-2 active:opacity-70',
            isAtDesk ? 'min-h-8 max-w-56' : 'min-h-12',
            isSet ? 'border-accent bg-chosen' : 'border-edge web:hover:bg-hover'
          )}
        >
          <Text
            variant={isAtDesk ? 'label' : 'value'}
            tone={isSet ? 'strong' : 'muted'}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
          <Icon
            name="down"
            color="muted"
            size={16}
          />
        </Pressable>
      )}
    </Menu>
  );
}
