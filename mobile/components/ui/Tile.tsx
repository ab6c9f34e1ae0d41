import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function Tile({ label, icon, onPress }: TileProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-24 grow basis-[5.25rem] items-center gap-2 rounded-lg border border-edge px-1 py-3 active:opacity-70 web:hover:bg-soft"
    >
      <Icon
        name={icon}
        size={28}
      />
      <Text
        variant="label"
        className="my-auto text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
