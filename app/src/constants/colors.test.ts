import { describe, expect, test } from 'vitest';

import { PALETTES, TONES } from './colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['page', 'card', 'control'];
const TEXT_COLORS = ['text', 'textSecondary', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onText', 'text'],
  ['onText', 'textInset'],
  ['onBrand', 'brand'],
  ['onBrand', 'successFill'],
  ['onDanger', 'dangerFill'],
  ['brand', 'hero'],
];

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];
  const inversePalette = PALETTES[scheme === 'light' ? 'dark' : 'light'];

  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_COLORS)('%s on the hero card has a contrast of 4.5', (text) => {
    expect(getContrast(PALETTES.dark[text], palette.hero)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['text', 'textSecondary'])('%s on a selected card has a contrast of 4.5', (text) => {
    expect(getContrast(inversePalette[text], palette.text)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('a control outline on %s has a contrast of 3', (surface) => {
    expect(getContrast(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});
