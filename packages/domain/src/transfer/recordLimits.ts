/** The server's bounds on a record, beyond those of `INPUT_LIMITS`. */
export const MAX_CODE_UNITS_PER_GRAPHEME = 16;
export const MAX_SCHEDULE_COUNT = 1000;
export const MAX_PAUSE_COUNT = 2000;
