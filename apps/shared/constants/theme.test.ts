import { describe, expect, it } from 'vitest';
import { BADGE_COLORS } from './badge.constants';
import { PALETTES } from './theme.constants';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const [dark, light] = [luminance(first), luminance(second)].sort(
    (a, b) => a - b,
  );
  return (light + 0.05) / (dark + 0.05);
}

const INKS = [
  'text',
  'muted',
  'primary',
  'secondary',
  'error',
  'success',
] as const;
const GROUNDS = [
  'background',
  'surface',
  'raised',
  'primaryWash',
  'successWash',
] as const;

describe.each(['light', 'dark'] as const)('the %s palette', scheme => {
  const colors = PALETTES[scheme];

  it.each(INKS)('keeps %s readable on every ground', ink => {
    for (const ground of GROUNDS) {
      expect(
        contrast(colors[ink], colors[ground]),
        ground,
      ).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(Object.entries(BADGE_COLORS))(
    'keeps text readable in the colours of %s',
    (_, { ink, wash }) => {
      const pairs = [
        [ink[scheme], colors.raised],
        [ink[scheme], wash[scheme]],
        [colors.muted, wash[scheme]],
      ];
      for (const [text, ground] of pairs) {
        expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  it('keeps text readable on filled controls', () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(colors.onPrimary, colors.error)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
