import { describe, expect, it } from 'vitest';
import {
  getContrastRatio,
  getForegroundColour,
  getTextFill,
  MIN_TEXT_CONTRAST,
} from '../../../src/theme/colourUtils';
import { SOUND_COLOURS } from '../../../src/theme/meditationColours';
import { PALETTES, type Palette } from '../../../src/theme/palettes';
import { FIXED_COLOURS, HABIT_COLOURS, SPHERE_COLOURS } from '../../../src/theme/tokens';

const BANNER_TINT_OPACITY = 0.1;
const CHIP_TINT_OPACITY = 0.15;
const BASE_SURFACES = ['background', 'surface'] as const;

type Pair = [name: string, foreground: string, background: string];

/** Returns the colour seen where `tint` lies on `base` at `opacity`. */
function blendColours(tint: string, base: string, opacity: number) {
  const channels = [1, 3, 5].map((offset) => {
    const [tintChannel, baseChannel] = [tint, base].map((colour) =>
      parseInt(colour.slice(offset, offset + 2), 16),
    );
    return Math.round(tintChannel * opacity + baseChannel * (1 - opacity));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function listFailures(pairs: Pair[]) {
  return pairs
    .map(([name, foreground, background]) => ({
      name,
      ratio: getContrastRatio(foreground, background),
    }))
    .filter(({ ratio }) => !(ratio >= MIN_TEXT_CONTRAST));
}

function combineTokens(
  palette: Palette,
  foregrounds: readonly string[],
  backgrounds: readonly string[],
) {
  const colours = { ...palette, ...FIXED_COLOURS };
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [
      `${foreground} on ${background}`,
      colours[foreground],
      colours[background],
    ]),
  );
}

describe.each(Object.entries(PALETTES))('text in the %s theme', (_, palette) => {
  it('is legible on screens, cards, sheets and dialogs', () => {
    const textTokens = ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'];

    expect(listFailures(combineTokens(palette, textTokens, BASE_SURFACES))).toEqual([]);
  });

  it('is legible on muted surfaces: secondary and disabled buttons, segments, neutral banners', () => {
    const pairs = combineTokens(
      palette,
      ['text', 'textSecondary', 'primary'],
      ['surfaceMuted', 'primaryMuted'],
    );

    expect(listFailures(pairs)).toEqual([]);
  });

  it('is legible on filled buttons and chips', () => {
    const pairs: Pair[] = [
      ['primary', palette.onPrimary, palette.primary],
      ['danger', getForegroundColour(palette.danger), palette.danger],
    ];

    expect(listFailures(pairs)).toEqual([]);
  });

  it('is legible on tinted banners, as is their action', () => {
    const pairs = BASE_SURFACES.flatMap((base) =>
      (['primary', 'warning', 'danger'] as const).flatMap((tone): Pair[] => {
        const background = blendColours(palette[tone], palette[base], BANNER_TINT_OPACITY);
        return [
          [`message on ${tone} over ${base}`, palette.text, background],
          [`action on ${tone} over ${base}`, palette.primary, background],
        ];
      }),
    );

    expect(listFailures(pairs)).toEqual([]);
  });

  it('is legible on chips tinted with a sphere', () => {
    const pairs = BASE_SURFACES.flatMap((base) =>
      Object.entries(SPHERE_COLOURS).map(([sphere, colour]): Pair => [
        `${sphere} over ${base}`,
        palette.text,
        blendColours(colour, palette[base], CHIP_TINT_OPACITY),
      ]),
    );

    expect(listFailures(pairs)).toEqual([]);
  });

  it('is legible on the toast', () => {
    expect(listFailures(combineTokens(palette, ['background', 'primaryMuted'], ['text']))).toEqual(
      [],
    );
  });

  it('is legible at both ends of the gradient', () => {
    const pairs = combineTokens(
      palette,
      ['onGradient', 'onGradientSecondary'],
      ['gradientStart', 'gradientEnd'],
    );

    expect(listFailures(pairs)).toEqual([]);
  });
});

it("keeps text legible on every habit's colour", () => {
  const pairs = HABIT_COLOURS.map(({ name, value }): Pair => {
    const { foreground, background } = getTextFill(value);
    return [name, foreground, background];
  });

  expect(listFailures(pairs)).toEqual([]);
});

it("keeps text legible on every meditation sound's sky and circle", () => {
  const pairs = Object.entries(SOUND_COLOURS).flatMap(
    ([soundId, { sky, centre, shade }]): Pair[] => [
      [`${soundId} sky`, PALETTES.dark.textSecondary, sky],
      [`${soundId} centre`, FIXED_COLOURS.white, centre],
      [`${soundId} shade`, FIXED_COLOURS.white, shade],
    ],
  );

  expect(listFailures(pairs)).toEqual([]);
});
