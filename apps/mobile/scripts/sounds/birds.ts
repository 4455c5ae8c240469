import type { Random } from './dsp/random';
import { countSamples, renderSignal, SAMPLE_RATE, TAU, type Signal } from './dsp/signal';
import { addSignal } from './dsp/track';

interface Note {
  seconds: number;
  pauseSeconds: number;
  /** The pitch contour in hertz: a quadratic Bézier curve. */
  contour: readonly [start: number, control: number, end: number];
  gain?: number;
  /** Depth of a fast frequency modulation, as a fraction of the pitch. */
  vibrato?: number;
}

const VIBRATO_HERTZ = 42;

function renderNote({ seconds, contour: [start, control, end], vibrato = 0 }: Note): Signal {
  let phase = 0;
  return renderSignal(seconds, (time) => {
    const progress = time / seconds;
    const remainder = 1 - progress;
    const pitch = remainder ** 2 * start + 2 * remainder * progress * control + progress ** 2 * end;
    phase += (TAU * pitch * (1 + vibrato * Math.sin(TAU * VIBRATO_HERTZ * time))) / SAMPLE_RATE;
    return Math.sin(Math.PI * progress) ** 1.3 * (Math.sin(phase) + 0.04 * Math.sin(2 * phase));
  });
}

/** Joins `notes`, varying the level of each as a living bird does. */
function renderSong(random: Random, notes: Note[]): Signal {
  const totalSeconds = notes.reduce((sum, note) => sum + note.seconds + note.pauseSeconds, 0);
  const song = new Float32Array(countSamples(totalSeconds));
  let time = 0;
  for (const note of notes) {
    addSignal(song, renderNote(note), time, (note.gain ?? 1) * random.getUniform([0.7, 1]));
    time += note.seconds + note.pauseSeconds;
  }
  return song;
}

/** A blackbird: a few fluted notes, different every time, and a quiet twitter. */
export function renderBlackbird(random: Random): Signal {
  const flutedNotes = Array.from({ length: 6 }, (_, index): Note => {
    const pitch = random.getLogUniform([1650, 2650]);
    return {
      seconds: random.getUniform([0.1, 0.27]),
      pauseSeconds: random.getUniform([0.015, 0.07]),
      contour: [
        pitch,
        pitch * random.getUniform([0.8, 1.35]),
        pitch * random.getUniform([0.85, 1.2]),
      ],
      vibrato: index % 3 === 2 ? 0.05 : 0.004,
    };
  });
  const twitter = Array.from({ length: 4 }, (): Note => {
    const pitch = random.getLogUniform([3400, 4600]);
    return { seconds: 0.055, pauseSeconds: 0.025, contour: [pitch, 4600, 3000], gain: 0.3 };
  });
  return renderSong(random, [...flutedNotes, ...twitter]);
}

/** A great tit: a high and a low note, repeated. */
export function renderGreatTit(random: Random): Signal {
  const motif: Note[] = [
    { seconds: 0.1, pauseSeconds: 0.04, contour: [4600, 4250, 4300], gain: 0.7 },
    { seconds: 0.15, pauseSeconds: 0.11, contour: [3350, 3150, 3200] },
  ];
  return renderSong(random, [...motif, ...motif, ...motif, ...motif]);
}

/** A chaffinch: a trill that descends and accelerates into a flourish. */
export function renderChaffinch(random: Random): Signal {
  const trill = Array.from({ length: 14 }, (_, index): Note => {
    const pitch = (4500 - 110 * index) * random.getUniform([0.98, 1.02]);
    return {
      seconds: 0.06,
      pauseSeconds: 0.06 - 0.003 * index,
      contour: [pitch, pitch * 0.95, pitch * 0.68],
      gain: 0.35 + 0.045 * index,
    };
  });
  const flourish: Note = { seconds: 0.22, pauseSeconds: 0.05, contour: [2600, 5400, 2300] };
  return renderSong(random, [...trill, flourish]);
}

/** A dove: three low coos with the stress on the second. */
export function renderDove(random: Random): Signal {
  const motif: Note[] = [
    { seconds: 0.24, pauseSeconds: 0.07, contour: [480, 560, 520], gain: 0.7 },
    { seconds: 0.5, pauseSeconds: 0.18, contour: [510, 590, 490], vibrato: 0.008 },
    { seconds: 0.22, pauseSeconds: 0.5, contour: [490, 530, 460], gain: 0.6 },
  ];
  return renderSong(random, [...motif, ...motif]);
}
