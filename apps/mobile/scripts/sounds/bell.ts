import { createEnvelope, renderSignal, TAU } from './dsp/signal';
import { renderTrack, type Track } from './dsp/track';

const DURATION_SECONDS = 6;

/** C5, high enough for a phone's speaker. */
const FUNDAMENTAL_HERTZ = 523.25;

/** The modes of a bowl. Asymmetry splits each into two close frequencies, which beat. */
const MODES = [
  { frequencyRatio: 1, gain: 0.2, decaySeconds: 2, beatHertz: 1.3 },
  { frequencyRatio: 2.76, gain: 0.07, decaySeconds: 1.2, beatHertz: 2.9 },
  { frequencyRatio: 5.15, gain: 0.018, decaySeconds: 0.55, beatHertz: 4.3 },
  { frequencyRatio: 8.1, gain: 0.005, decaySeconds: 0.22, beatHertz: 6.1 },
];

/** A singing bowl, struck once with a felt mallet. It starts and ends in silence. */
export function renderBell(): Track {
  const getFade = createEnvelope([
    [0, 0],
    [0.008, 1],
    [DURATION_SECONDS - 2, 1],
    [DURATION_SECONDS, 0],
  ]);
  return renderTrack((channelIndex) =>
    renderSignal(DURATION_SECONDS, (time) =>
      MODES.reduce((sum, { frequencyRatio, gain, decaySeconds, beatHertz }) => {
        const phase = TAU * FUNDAMENTAL_HERTZ * frequencyRatio * time;
        const beatPhase = TAU * beatHertz * time + channelIndex;
        const tone = Math.sin(phase) + 0.3 * Math.sin(phase + beatPhase);
        return sum + getFade(time) * gain * Math.exp(-time / decaySeconds) * tone;
      }, 0),
    ),
  );
}
