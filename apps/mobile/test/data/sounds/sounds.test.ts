import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { measureLoudness } from '../../../scripts/sounds/dsp/mastering';
import { measureMeanSquare, renderSignal, SAMPLE_RATE } from '../../../scripts/sounds/dsp/signal';

const SOUND_DIRECTORY = path.join(import.meta.dirname, '../../../assets/sounds');
const LOOP_NAMES = ['rain', 'forest', 'ocean', 'stream', 'wind', 'fire'];
const WAV_HEADER_BYTES = 44;

function readSound(name) {
  const file = readFileSync(path.join(SOUND_DIRECTORY, `${name}.wav`));
  const samples = new Int16Array(Uint8Array.prototype.slice.call(file, WAV_HEADER_BYTES).buffer);
  const readChannel = (channelIndex) =>
    new Float32Array(samples.length / 2).map(
      (_, index) => samples[2 * index + channelIndex] / 2 ** 15,
    );
  return { sampleRate: file.readUInt32LE(24), channels: [readChannel(0), readChannel(1)] };
}

function measurePeak(signal) {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the curvature of the waveform at the seam, divided by the largest one near the seam. */
function measureSeamCurvatureRatio(signal) {
  const getCurvature = (index) =>
    Math.abs(signal.at(index - 1) - 2 * signal.at(index) + signal.at(index + 1));
  const neighbourIndices = Array.from({ length: 100 }, (_, index) => [
    -2 - index,
    1 + index,
  ]).flat();
  const seamCurvature = Math.max(getCurvature(-1), getCurvature(0));
  return seamCurvature / Math.max(...neighbourIndices.map(getCurvature));
}

describe.each(LOOP_NAMES)('the %s loop', (name) => {
  const { sampleRate, channels } = readSound(name);

  it('lasts at least 25 seconds', () => {
    expect(channels[0].length / sampleRate).toBeGreaterThanOrEqual(25);
  });

  it('does not click at its seam', () => {
    expect(Math.max(...channels.map(measureSeamCurvatureRatio))).toBeLessThan(1);
  });

  it('keeps its level across its seam', () => {
    const windowLength = sampleRate / 4;
    const powerBefore = measureMeanSquare(channels[0].subarray(-windowLength));
    const powerAfter = measureMeanSquare(channels[0].subarray(0, windowLength));

    expect(Math.abs(10 * Math.log10(powerAfter / powerBefore))).toBeLessThan(4);
  });

  it('has a loudness within 0.5 LU of -22 LUFS', () => {
    expect(Math.abs(measureLoudness(channels) + 22)).toBeLessThan(0.5);
  });

  it('does not clip', () => {
    expect(Math.max(...channels.map(measurePeak))).toBeLessThan(0.9);
  });
});

it('starts and ends the bell in silence', () => {
  const [left] = readSound('bell').channels;

  expect(left[0]).toBe(0);
  expect(measurePeak(left.subarray(-200))).toBeLessThan(0.001);
});

it('keeps all sounds within 12 MB', () => {
  const totalBytes = readdirSync(SOUND_DIRECTORY)
    .map((fileName) => statSync(path.join(SOUND_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size);

  expect(totalBytes).toBeLessThanOrEqual(12_000_000);
});

it('detects the click in a loop that was cut short', () => {
  const [left] = readSound('wind').channels;
  const peakIndex = left.indexOf(left.reduce((peak, sample) => Math.max(peak, sample)));

  expect(measureSeamCurvatureRatio(left.subarray(0, peakIndex))).toBeGreaterThan(1);
});

it('measures the BS.1770 reference tone, 997 Hz at full scale in one channel, as -3 LUFS', () => {
  const tone = renderSignal(1, (time) => Math.sin(2 * Math.PI * 997 * time));

  expect(measureLoudness([tone, new Float32Array(SAMPLE_RATE)])).toBeCloseTo(-3.01, 0);
});
