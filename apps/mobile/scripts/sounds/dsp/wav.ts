import { SAMPLE_RATE } from './signal';
import type { Track } from './track';

const HEADER_BYTES = 44;
const BYTES_PER_FRAME = 4;
const FULL_SCALE = 32_767;

/** Encodes `track` as 16-bit stereo PCM, the one format that both platforms loop without a gap. */
export function encodeWav([left, right]: Track): Buffer {
  const dataBytes = left.length * BYTES_PER_FRAME;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(2, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_FRAME, 28);
  file.writeUInt16LE(BYTES_PER_FRAME, 32);
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);

  for (let index = 0; index < left.length; index++) {
    const offset = HEADER_BYTES + index * BYTES_PER_FRAME;
    file.writeInt16LE(Math.round(left[index]! * FULL_SCALE), offset);
    file.writeInt16LE(Math.round(right[index]! * FULL_SCALE), offset + 2);
  }
  return file;
}
