import { hasQuietHours, type QuietHours, type WaterProgress } from '@moonlap/domain';
import type { Formatter } from './formatter';

export function formatGlassCount(count: number): string {
  return count === 1 ? '1 glass' : `${count} glasses`;
}

/** Returns "5 of 8 glasses". */
export function formatWaterProgress({ glasses, goal }: WaterProgress): string {
  return `${glasses} of ${formatGlassCount(goal)}`;
}

export function formatQuietHours({ formatTime }: Formatter, quietHours: QuietHours): string {
  return hasQuietHours(quietHours)
    ? `${formatTime(quietHours.quietStart)} – ${formatTime(quietHours.quietEnd)}`
    : 'None';
}
