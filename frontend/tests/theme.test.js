import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free_meta.json';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PALETTES } from '../src/theme/palettes.js';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const eachOn = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(Object.entries(PALETTES))('text in the %s theme has a contrast of 4.5', (_, palette) => {
  const { colors: c, tones, stopColors, dayColors } = palette;
  const markers = [...Object.values(stopColors), ...dayColors];
  const pairs = [
    ...eachOn([c.text, c.textSoft, c.label, c.primary, c.danger], [c.ground, c.card, c.well]),
    ...eachOn([c.onHeader, c.onHeaderSoft, c.accent], [c.header, c.headerSoft, c.tab]),
    ...eachOn([c.onAccent], [c.accent, c.accentSoft]),
    ...eachOn([c.onMarker, c.card], markers),
    ...Object.values(tones).map(({ text, fill }) => [text, fill]),
    [c.onPrimary, c.primary],
    [c.onDanger, c.danger],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

const SOURCE = join(__dirname, '../src');

const findInSource = (pattern) =>
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.startsWith('theme'))
    .flatMap((file) =>
      [...readFileSync(join(SOURCE, file), 'utf8').matchAll(pattern)].map(([, found]) => ({
        file,
        found,
      })),
    );

test('no colour is written outside the theme', () => {
  expect(findInSource(/['"`](#[0-9a-f]{3,8}\b|rgba?\()/g)).toEqual([]);
});

// A wrong name is drawn as a question mark, and nothing else would tell.
test('every icon is in the solid font', () => {
  const icons = findInSource(/(?:\bicon(?:=|: )|<Icon name=)['"]([\w-]+)['"]/g);
  expect(icons.length).toBeGreaterThan(20);
  expect(icons.filter(({ found }) => !glyphs.solid.includes(found))).toEqual([]);
});
