import { COLORS } from './colors';

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function listPairsBelow(
  minimumRatio: number,
  foregrounds: readonly string[],
  backgrounds: readonly string[],
) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.flatMap((background) => {
      const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
      const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
      return ratio >= minimumRatio ? [] : [`${foreground} on ${background} is ${ratio.toFixed(2)}`];
    }),
  );
}

describe.each(['dark', 'light'] as const)('the %s theme', (scheme) => {
  const colors = COLORS[scheme];
  const tones = Object.values(colors.tones);
  const surfaces = [
    ...colors.pageGradient,
    colors.surface,
    colors.raisedSurface,
    colors.field,
    colors.drawer,
  ];

  it('gives every text colour 4.5:1 on every surface', () => {
    const textColors = [
      colors.textPrimary,
      colors.textSecondary,
      colors.textMuted,
      ...tones.map(({ text }) => text),
    ];

    expect(listPairsBelow(4.5, textColors, surfaces)).toEqual([]);
  });

  it('gives the text of a badge or banner 4.5:1 on its fill', () => {
    const failures = tones.flatMap(({ text, fill }) =>
      listPairsBelow(
        4.5,
        [text, colors.textPrimary, colors.textSecondary, colors.tones.accent.text],
        [fill],
      ),
    );

    expect(failures).toEqual([]);
  });

  it('gives white text 4.5:1 on every solid fill', () => {
    const fills = [
      colors.accentFill,
      colors.accentPressed,
      colors.dangerFill,
      colors.countFill,
      colors.inverseText,
      ...colors.featureGradient,
      ...colors.avatarFills,
    ];

    expect(listPairsBelow(4.5, [colors.onAccent], fills)).toEqual([]);
  });

  it("gives a control's boundary 3:1 on every surface", () => {
    expect(listPairsBelow(3, [colors.controlBorder], surfaces)).toEqual([]);
  });
});
