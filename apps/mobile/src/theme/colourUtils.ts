import { FIXED_COLOURS } from './tokens';

export const MIN_TEXT_CONTRAST = 4.5;

/** Returns `colour` (`#RRGGBB`) with an opacity from 0 to 1. */
export function applyOpacity(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function getLinearChannel(colour: string, offset: number): number {
  const channel = parseInt(colour.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(colour: string): number {
  return (
    0.2126 * getLinearChannel(colour, 1) +
    0.7152 * getLinearChannel(colour, 3) +
    0.0722 * getLinearChannel(colour, 5)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white if it reaches `minContrast` on `background`, otherwise black. */
export function getForegroundColour(
  background: string,
  minContrast: number = MIN_TEXT_CONTRAST,
): string {
  return getContrastRatio(FIXED_COLOURS.white, background) >= minContrast
    ? FIXED_COLOURS.white
    : FIXED_COLOURS.black;
}

function scaleColour(colour: string, factor: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(colour.slice(offset, offset + 2), 16));
  return `#${channels
    .map((channel) =>
      Math.round(channel * factor)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;
}

const SHADE_FACTORS = [1, 0.95, 0.9, 0.85];

/** Returns `colour` as a fill behind text: a slightly darker shade if that carries white text. */
export function getTextFill(colour: string): { background: string; foreground: string } {
  const shade = SHADE_FACTORS.map((factor) => scaleColour(colour, factor)).find(
    (candidate) => getForegroundColour(candidate) === FIXED_COLOURS.white,
  );
  const background = shade ?? colour;
  return { background, foreground: getForegroundColour(background) };
}
