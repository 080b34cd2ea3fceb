import { describe, expect, it } from 'vitest';

import { palettes, personHues } from './colors';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TONES = ['danger', 'warning', 'success', 'info'] as const;

describe.each(['light', 'dark'] as const)('the %s palette meets WCAG AA', (scheme) => {
  const colors = palettes[scheme];

  it.each(['page', 'card', 'raised'] as const)('on the %s ground', (ground) => {
    for (const ink of ['text', 'textMuted', ...TONES] as const) {
      expect(contrast(colors[ink], colors[ground]), ink).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  it.each(TONES)('for %s on its tint', (tone) => {
    expect(contrast(colors[tone], colors[`${tone}Soft`])).toBeGreaterThanOrEqual(4.5);
  });

  it('on buttons, badges and avatars', () => {
    for (const ground of [colors.accent, colors.danger, ...personHues[scheme]]) {
      expect(contrast(colors.onAccent, ground), ground).toBeGreaterThanOrEqual(4.5);
    }
  });
});
