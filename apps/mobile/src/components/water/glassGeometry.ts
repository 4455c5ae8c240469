export const GLASS_WIDTH = 148;
export const GLASS_HEIGHT = 200;
export const GLASS_PATH =
  'M7 0H141Q148 0 147.2 7L129 184Q127.4 200 111 200H37Q20.6 200 19 184L0.8 7Q0 0 7 0Z';

const FULL_WATER_HEIGHT = GLASS_HEIGHT - 16;
const MAX_WAVE_AMPLITUDE = 4.5;
const WAVE_SEGMENT_COUNT = 24;
/** Moves the wave sideways while the level changes. */
const PHASE_PER_FILL = 4 * Math.PI;

/** Returns the outline of water that fills `fraction` (0 to 1) of the glass, with a wave on top. */
export function buildWaterPath(fraction: number, phaseOffset: number): string {
  'worklet';
  const waterHeight = fraction * FULL_WATER_HEIGHT;
  const amplitude = Math.min(MAX_WAVE_AMPLITUDE, waterHeight / 2);
  let path = `M0 ${GLASS_HEIGHT}`;
  for (let index = 0; index <= WAVE_SEGMENT_COUNT; index += 1) {
    const position = index / WAVE_SEGMENT_COUNT;
    const angle = 2 * Math.PI * position + fraction * PHASE_PER_FILL + phaseOffset;
    const y = GLASS_HEIGHT - waterHeight + amplitude * Math.sin(angle);
    path += `L${(position * GLASS_WIDTH).toFixed(2)} ${y.toFixed(2)}`;
  }
  return `${path}V${GLASS_HEIGHT}Z`;
}
