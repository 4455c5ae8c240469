import { DAYS_PER_WEEK, type ActivityLevel } from '@moonlap/domain';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity, useTheme, type ThemeColours } from '../../theme';

/** Each cell is drawn in a square of this many SVG units, so that paths hold whole numbers. */
const CELL_UNITS = 10;
const ROUNDED_SQUARE = 'm3 1h4q2 0 2 2v4q0 2 -2 2h-4q-2 0 -2 -2v-4q0 -2 2 -2z';
const DOT = 'm5 4a1 1 0 0 1 0 2a1 1 0 0 1 0 -2z';

export function getActivityColours(colours: ThemeColours): Record<ActivityLevel, string> {
  return {
    notDue: applyOpacity(colours.textSecondary, 0.3),
    none: colours.surfaceMuted,
    low: applyOpacity(colours.primary, 0.24),
    medium: applyOpacity(colours.primary, 0.42),
    high: applyOpacity(colours.primary, 0.64),
    perfect: colours.primary,
  };
}

function buildCellPath(index: number, shape: string): string {
  return `M${Math.floor(index / DAYS_PER_WEEK) * CELL_UNITS} ${(index % DAYS_PER_WEEK) * CELL_UNITS}${shape}`;
}

interface ActivityGridProps {
  /** One level a day, oldest first. Each column holds a week. */
  levels: readonly ActivityLevel[];
  cellSize: number;
  selectedIndex?: number;
}

/** Draws all cells of a level as one path: six native views for half a year. */
export function ActivityGrid({ levels, cellSize, selectedIndex }: ActivityGridProps): ReactElement {
  const { colours } = useTheme();
  const levelColours = getActivityColours(colours);
  const columnCount = Math.ceil(levels.length / DAYS_PER_WEEK);
  const pathsByLevel = new Map<ActivityLevel, string>();
  levels.forEach((level, index) => {
    pathsByLevel.set(
      level,
      (pathsByLevel.get(level) ?? '') +
        buildCellPath(index, level === 'notDue' ? DOT : ROUNDED_SQUARE),
    );
  });

  return (
    <Svg
      width={columnCount * cellSize}
      height={DAYS_PER_WEEK * cellSize}
      viewBox={`0 0 ${columnCount * CELL_UNITS} ${DAYS_PER_WEEK * CELL_UNITS}`}
    >
      {Array.from(pathsByLevel, ([level, path]) => (
        <Path key={level} d={path} fill={levelColours[level]} />
      ))}
      {selectedIndex !== undefined && (
        <Path
          d={buildCellPath(selectedIndex, ROUNDED_SQUARE)}
          fill="none"
          stroke={colours.text}
          strokeWidth={1.8}
        />
      )}
    </Svg>
  );
}
