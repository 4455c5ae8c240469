import { fireEvent, screen } from '@testing-library/react-native';

/** Finds a chart by its spoken summary. */
export function findChart(summary: string | RegExp) {
  return screen.findByRole('adjustable', { name: summary });
}

/** The coordinates count from the chart's top left corner, in a window 750 points wide. */
export async function tapChart(summary: RegExp, locationX: number, locationY = 40) {
  fireEvent(await findChart(summary), 'responderRelease', {
    nativeEvent: { locationX, locationY },
  });
}
