import { describe, expect, it } from 'vitest';

import { PALETTES } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

const pairs = (inks, grounds) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT = [
  ...pairs(
    ['strong', 'ink', 'muted', 'accent', 'danger', 'warning', 'success'],
    ['page', 'soft', 'chosen']
  ),
  ...pairs(['strong', 'ink', 'accent'], ['hover']),
  ...pairs(['onSolid'], ['open', 'served', 'alert', 'neutral', 'night']),
  ['onLime', 'lime'],
  ['onDanger', 'danger'],
  ['danger', 'dangerWash'],
  ['warning', 'warningWash'],
  ['success', 'successWash'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  it.each(TEXT)('has %s text on %s at 7:1', (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(7);
  });

  it.each(['page', 'soft'])(
    'has placeholders and control edges on %s at 4.5:1',
    (ground) => {
      expect(contrast(palette.edge, palette[ground])).toBeGreaterThanOrEqual(
        4.5
      );
    }
  );
});
