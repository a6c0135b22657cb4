// Usage: npx tsx scripts/generateSounds.ts
// Writes the measurement tones. Their pitch is where a phone's speaker carries best over site noise.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE = 22_050;
const FADE_SAMPLE_COUNT = 110;
const BYTES_PER_SAMPLE = 2;

type Note = [frequencyHz: number, durationMs: number];

const SOUNDS: Record<string, { amplitude: number; notes: Note[] }> = {
  alert: {
    amplitude: 0.95,
    notes: [
      [2093, 160],
      [1480, 160],
      [2093, 160],
      [1480, 280],
    ],
  },
  success: {
    amplitude: 0.7,
    notes: [
      [1319, 90],
      [1760, 90],
      [2637, 170],
    ],
  },
  tick: { amplitude: 0.35, notes: [[1760, 35]] },
};

function synthesizeNote([frequencyHz, durationMs]: Note): number[] {
  const length = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length }, (_, index) => {
    const envelope = Math.min(1, index / FADE_SAMPLE_COUNT, (length - index) / FADE_SAMPLE_COUNT);
    return envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
  });
}

/** Mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * 32_767), index * BYTES_PER_SAMPLE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, { amplitude, notes }] of Object.entries(SOUNDS)) {
  const samples = notes.flatMap(synthesizeNote).map((sample) => sample * amplitude);
  writeFileSync(path.resolve(__dirname, `../assets/sounds/${name}.wav`), encodeWav(samples));
}
