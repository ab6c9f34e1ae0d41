import { View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const GRID = 24;
const STROKE = 2;

/** A bar by its center, length and angle. */
const bar = (x: number, y: number, length: number, turn = 0): ViewStyle => ({
  left: x - length / 2,
  top: y - STROKE / 2,
  width: length,
  height: STROKE,
  borderWidth: STROKE / 2,
  borderRadius: STROKE / 2,
  transform: [{ rotate: `${turn}deg` }],
});

/** An outline by its center, size and corner radius. */
const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number
): ViewStyle => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
  borderWidth: STROKE,
  borderRadius: radius,
});

const ring = (x: number, y: number, size: number) =>
  box(x, y, size, size, size / 2);

/** One tooth of a gear, by its angle. */
const tooth = (turn: number): ViewStyle => ({
  ...box(12, 12, 4, 4, 1),
  transform: [{ rotate: `${turn}deg` }, { translateX: 9 }],
});

const STROKES = {
  back: [bar(11.5, 9, 10.5, -45), bar(11.5, 15, 10.5, 45)],
  forward: [bar(12.5, 9, 10.5, 45), bar(12.5, 15, 10.5, -45)],
  up: [bar(9, 11.5, 10.5, -45), bar(15, 11.5, 10.5, 45)],
  down: [bar(9, 12.5, 10.5, 45), bar(15, 12.5, 10.5, -45)],
  arrow: [bar(12, 12, 16), bar(16, 9, 10.5, 45), bar(16, 15, 10.5, -45)],
  directions: [
    bar(12, 12, 20, -45),
    bar(13.5, 5.5, 12),
    bar(18.5, 10.5, 12, 90),
  ],
  tick: [bar(7.5, 14.5, 8.5, 45), bar(14.5, 12, 15.5, -45)],
  plus: [bar(12, 12, 16), bar(12, 12, 16, 90)],
  close: [bar(12, 12, 18, 45), bar(12, 12, 18, -45)],
  search: [ring(10.5, 10.5, 15), bar(18, 18, 9, 45)],
  history: [ring(12, 12, 20), bar(12, 10, 7, 90), bar(14, 13.5, 6, 25)],
  warning: [ring(12, 12, 20), bar(12, 10, 6, 90), bar(12, 16, 2)],
  mail: [box(12, 12, 22, 16, 3), bar(7.5, 10, 12, 35), bar(16.5, 10, 12, -35)],
  pen: [
    { ...box(13, 10, 19, 7, 2), transform: [{ rotate: '-45deg' }] },
    bar(12, 21.5, 20),
  ],
  timeline: [6, 12, 18].flatMap((y) => [bar(4, y, 3), bar(15, y, 13)]),
  more: [5, 12, 19].map((x) => ring(x, 12, 4)),
  settings: [
    ring(12, 12, 17),
    ring(12, 12, 7),
    ...[0, 45, 90, 135, 180, 225, 270, 315].map(tooth),
  ],
  filter: [bar(12, 6, 20), bar(12, 12, 13), bar(12, 18, 6)],
  download: [
    bar(12, 9.5, 13, 90),
    bar(9.5, 13, 9, 45),
    bar(14.5, 13, 9, -45),
    bar(12, 21, 18),
  ],
  camera: [box(12, 13.5, 20, 15, 3), ring(12, 13.5, 7), bar(12, 4, 8)],
  photos: [box(14, 14, 16, 16, 3), bar(9.5, 3, 15), bar(3, 9.5, 15, 90)],
};

export type IconName = keyof typeof STROKES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = GRID, color = 'ink' }: IconProps) {
  const borderColor = usePalette()[color];
  return (
    <View
      aria-hidden
      style={{
        width: GRID,
        height: GRID,
        margin: (size - GRID) / 2,
        transform: [{ scale: size / GRID }],
      }}
    >
      {STROKES[name].map((stroke, index) => (
        <View
          key={index}
          style={{ ...stroke, position: 'absolute', borderColor }}
        />
      ))}
    </View>
  );
}
