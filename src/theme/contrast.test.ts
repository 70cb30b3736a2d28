import { colorsByScheme } from './colors';
import { tones } from './tones';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'warning', 'danger', 'info'];
const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    TEXT_COLORS.map((foreground) => [foreground, background]),
  ),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['textSecondary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInfo', 'info'],
  ['onInverseSurface', 'inverseSurface'],
];

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('gives outlines on %s a contrast of at least 3', (name) => {
    expect(getContrast(colors.outline, colors[name])).toBeGreaterThanOrEqual(3);
  });
});
