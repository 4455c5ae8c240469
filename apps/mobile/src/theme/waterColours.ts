/** Dark enough for white text on it. */
export const DEEP_WATER_COLOUR = '#1873CE';
