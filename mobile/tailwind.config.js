const plugin = require('tailwindcss/plugin');

const theme = require('./constants/theme.ts');

const mapEntries = (object, change) =>
  Object.fromEntries(Object.entries(object).map(change));
const variablesOf = (palette) =>
  mapEntries(palette, ([name, color]) => [theme.cssVariableOf(name), color]);
const rem = (points) => `${points / 16}rem`;

module.exports = {
  content: ['./{app,components}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // A finger would leave the hover state behind.
  future: { hoverOnlyWhenSupported: true },
  // Each weight of Inter is a family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...theme.CSS_PALETTE,
    },
    fontFamily: theme.FONTS,
    // Text is in rem and space in px, so that a browser's text size acts like
    // a phone's: the words grow and the gutters do not.
    fontSize: mapEntries(theme.TYPE_SCALE, ([name, [size, line]]) => [
      name,
      [rem(size), rem(line)],
    ]),
    spacing: Object.fromEntries(
      Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`])
    ),
    borderRadius: mapEntries(theme.RADII, ([name, size]) => [
      name,
      `${size}px`,
    ]),
    extend: {
      maxWidth: { column: `${theme.COLUMN_WIDTH}px` },
      width: { sidebar: rem(theme.SIDEBAR_WIDTH) },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(theme.PALETTES.light),
        ':focus-visible': { outline: `2px solid ${theme.CSS_PALETTE.accent}` },
        '@media (prefers-color-scheme: dark)': {
          ':root': variablesOf(theme.PALETTES.dark),
        },
      })
    ),
  ],
};
