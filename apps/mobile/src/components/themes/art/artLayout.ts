/** Every drawing has this size, and leaves its top left corner (52 by 22) free for the date. */
export const ART_WIDTH = 140;
export const ART_HEIGHT = 66;
export const ART_VIEW_BOX = `0 0 ${ART_WIDTH} ${ART_HEIGHT}`;

/** The two buttons at the right of Today's header, with their gaps. */
export const HEADER_ACTIONS_WIDTH = 100;

const TALL_PART_WIDTH = ART_WIDTH - 52;
const SCREEN_PADDING = 32;
/** "Wednesday, 30 September", and the title "Today", at the default text size, with a gap. */
const MAX_DATE_WIDTH = 176;
const TITLE_WIDTH = 88;
const MAX_TITLE_FONT_SCALE = 1.4;
/** At this scale a whole drawing stays below the date. */
const SCALE_BELOW_DATE = 0.68;
const MIN_SCALE = 0.5;

/** Returns the largest scale at which a drawing clears the date and the title, or 0 if none does. */
export function getArtScale(screenWidth: number, fontScale: number): number {
  const freeWidth = screenWidth - SCREEN_PADDING - HEADER_ACTIONS_WIDTH;
  const scaleBesideDate = (freeWidth - MAX_DATE_WIDTH * fontScale) / TALL_PART_WIDTH;
  const scaleBesideTitle =
    (freeWidth - TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_FONT_SCALE)) / ART_WIDTH;
  const scale = Math.min(1, scaleBesideTitle, Math.max(scaleBesideDate, SCALE_BELOW_DATE));
  return scale < MIN_SCALE ? 0 : scale;
}
