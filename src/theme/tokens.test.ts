import { COLORS_BY_SCHEME, getToneTint, TONES } from './tokens';

const MIN_CONTRAST = 4.5;

function toChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `color` on `ground`, under a layer of `tint`. */
function getContrast(color, ground, tint = ground) {
  const tintOpacity = parseInt(tint.slice(7) || 'ff', 16) / 255;
  const groundChannels = toChannels(ground).map(
    (value, index) => value * (1 - tintOpacity) + toChannels(tint)[index] * tintOpacity,
  );
  const luminances = [getLuminance(toChannels(color)), getLuminance(groundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s theme', (scheme, colors) => {
  it('has a readable primary button', () => {
    expect(getContrast(colors.primaryForeground, colors.primary)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  describe.each(['background', 'surface'])('on the %s', (ground) => {
    it.each(['textPrimary', 'textSecondary', 'textMuted'])('has a readable %s', (name) => {
      expect(getContrast(colors[name], colors[ground])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(TONES)('has a readable %s on its own tint', (tone) => {
      expect(
        getContrast(colors[tone], colors[ground], getToneTint(scheme, tone)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });
});
