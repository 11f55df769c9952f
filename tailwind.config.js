const { COLOURS, CORNERS, LAYOUT, TEXT_SIZES, TYPEFACES } = require('./constants/theme');

const mapValues = (tokens, convert) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]));
const px = (value) => `${value}px`;
// In rem, so that text follows the browser's text size.
const rem = (value) => `${value / 16}rem`;

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(COLOURS.light, (_value, name) => `var(--${name})`) },
    fontFamily: mapValues(TYPEFACES, (face) => [face, 'sans-serif']),
    fontSize: mapValues(TEXT_SIZES, ([size, line]) => [rem(size), rem(line)]),
    // In px, so that larger text does not lose its room to larger gaps.
    spacing: Object.fromEntries([0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10].map((step) => [step, px(step * 4)])),
    extend: {
      // Only here does it win over nativewind's "mono", which Android does not know.
      fontFamily: { mono: ['monospace'] },
      borderRadius: mapValues(CORNERS, px),
      spacing: { px: '1px', page: px(LAYOUT.pagePadding), target: px(LAYOUT.target) },
      maxWidth: { form: rem(LAYOUT.formWidth), wide: px(LAYOUT.wideWidth) },
    },
  },
};
