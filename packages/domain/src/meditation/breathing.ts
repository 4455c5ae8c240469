export type BreathPhase = 'inhale' | 'hold' | 'exhale';

/** The second of a breath cycle at which each phase ends: 4 s in, 4 s held, 6 s out. */
export const BREATH_PHASE_ENDS: Record<BreathPhase, number> = { inhale: 4, hold: 8, exhale: 14 };
export const BREATH_CYCLE_SECONDS = BREATH_PHASE_ENDS.exhale;

export interface BreathStep {
  phase: BreathPhase;
  /** Counts down to 1 within the phase. */
  remainingSeconds: number;
}

function getBreathPhase(cycleSecond: number): BreathPhase {
  if (cycleSecond < BREATH_PHASE_ENDS.inhale) {
    return 'inhale';
  }
  return cycleSecond < BREATH_PHASE_ENDS.hold ? 'hold' : 'exhale';
}

export function getBreathStep(elapsedSeconds: number): BreathStep {
  const cycleSecond = elapsedSeconds % BREATH_CYCLE_SECONDS;
  const phase = getBreathPhase(cycleSecond);
  return { phase, remainingSeconds: BREATH_PHASE_ENDS[phase] - cycleSecond };
}

/** Returns the number of complete breath cycles in `elapsedSeconds`. */
export function countBreaths(elapsedSeconds: number): number {
  return Math.floor(elapsedSeconds / BREATH_CYCLE_SECONDS);
}
