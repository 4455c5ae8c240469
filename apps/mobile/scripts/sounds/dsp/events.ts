import { applyFilter } from './filter';
import type { Random, Range } from './random';
import { createEventTimes, renderSignal, TAU, type Curve, type Signal } from './signal';
import { addEvent, createSilentTrack, type Track } from './track';

/** After this many time constants an exponential decay is below -60 dB. */
const DECAY_TIME_CONSTANTS = 7;

interface EventStream {
  /** Events a second. */
  getRate: Curve;
  renderEvent: (time: number) => Signal;
  gainRange: Range;
  panRange?: Range;
}

/**
 * An air bubble in water: a sine whose damping grows with its frequency and whose pitch rises as
 * it nears the surface (Minnaert resonance, with van den Doel's damping approximation).
 */
export function renderBubble(frequency: number, pitchRise = 0.1): Signal {
  const damping = 0.043 * frequency + 0.0014 * frequency ** 1.5;
  return renderSignal(DECAY_TIME_CONSTANTS / damping, (time) => {
    const phase = TAU * frequency * time * (1 + (pitchRise * damping * time) / 2);
    const attack = Math.min(1, time * frequency);
    return attack * Math.sin(phase) * Math.exp(-damping * time);
  });
}

/** An impact: a burst of noise that excites one resonance of the struck object. */
export function renderImpact(
  random: Random,
  { frequency, decaySeconds, quality }: Record<'frequency' | 'decaySeconds' | 'quality', number>,
): Signal {
  const ringSeconds = quality / (Math.PI * frequency);
  const burst = renderSignal(
    DECAY_TIME_CONSTANTS * (decaySeconds + ringSeconds),
    (time) => random.getUniform([-1, 1]) * Math.exp(-time / decaySeconds),
  );
  return applyFilter(burst, 'bandPass', frequency, quality);
}

/** Renders a loop of events at random times, levels and positions. */
export function renderEventStream(random: Random, stream: EventStream): Track {
  const track = createSilentTrack();
  for (const time of createEventTimes(random, stream.getRate)) {
    addEvent(track, stream.renderEvent(time), {
      time,
      gain: random.getLogUniform(stream.gainRange),
      pan: random.getUniform(stream.panRange ?? [-0.9, 0.9]),
    });
  }
  return track;
}
