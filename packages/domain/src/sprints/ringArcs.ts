import type { Sphere } from '@moonlap/api-client';
import { roundToDecimals, sumNumbers } from '../common';
import type { SphereEnergy } from './energy';

/** The space between two arcs, caps included, in stroke widths. */
const GAP_STROKE_WIDTHS = 1.3;

export interface RingArc {
  sphere: Sphere;
  /** An SVG path, to be stroked with round caps. */
  path: string;
  length: number;
  /** The part of `length` to fill, from 0 to 1. */
  fraction: number;
}

/** Returns one arc a sphere, clockwise from the top, with lengths in proportion to the plan. */
export function listRingArcs(
  energies: readonly SphereEnergy[],
  size: number,
  strokeWidth: number,
): RingArc[] {
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const gapLength = strokeWidth * GAP_STROKE_WIDTHS;
  const totalLength = 2 * Math.PI * radius - gapLength * energies.length;
  const totalMinutes = sumNumbers(energies.map((energy) => energy.plannedMinutes));

  function formatPoint(distance: number): string {
    const x = centre + radius * Math.sin(distance / radius);
    const y = centre - radius * Math.cos(distance / radius);
    return `${roundToDecimals(x, 2)} ${roundToDecimals(y, 2)}`;
  }

  let startDistance = gapLength / 2;
  return energies.map(({ sphere, plannedMinutes, fraction }) => {
    const length = (totalLength * plannedMinutes) / totalMinutes;
    const largeArcFlag = length > Math.PI * radius ? 1 : 0;
    const path = `M${formatPoint(startDistance)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(startDistance + length)}`;
    startDistance += length + gapLength;
    return { sphere, path, length, fraction: Math.min(1, fraction) };
  });
}
