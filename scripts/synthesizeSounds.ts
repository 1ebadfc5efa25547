/**
 * Writes the audio cues to src/assets/sounds as 16-bit mono WAV files.
 * Usage: npx tsx scripts/synthesizeSounds.ts
 */
import {writeFileSync} from 'node:fs';
import path from 'node:path';

interface Tone {
  frequencyHz: number;
  durationMs: number;
}

/**
 * The fundamentals lie between 1.3 and 2.7 kHz: above the noise of water and
 * pumps, where hearing is most sensitive and a phone speaker is efficient.
 * The keys are file names.
 */
const SOUNDS: Record<string, Tone[]> = {
  countdown: [{frequencyHz: 1319, durationMs: 120}],
  send_off: [{frequencyHz: 2637, durationMs: 600}],
  complete: [
    {frequencyHz: 2349, durationMs: 160},
    {frequencyHz: 1976, durationMs: 160},
    {frequencyHz: 1568, durationMs: 420},
  ],
};

/** Relative amplitudes of the fundamental and its overtones. */
const HARMONIC_AMPLITUDES = [1, 0.35, 0.2];
const PEAK_AMPLITUDE = 0.89; // −1 dBFS
const ATTACK_MS = 4;
const RELEASE_MS = 30;

const SAMPLE_RATE_HZ = 48_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');

function synthesizeTone({frequencyHz, durationMs}: Tone): number[] {
  const sampleCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
  return Array.from({length: sampleCount}, (_, sampleIndex) => {
    const timeMs = (sampleIndex * 1000) / SAMPLE_RATE_HZ;
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
    const gain = Math.min(
      1,
      timeMs / ATTACK_MS,
      (durationMs - timeMs) / RELEASE_MS,
    );
    return HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, index) =>
        sum + gain * amplitude * Math.sin(phase * (index + 1)),
      0,
    );
  });
}

function normalizePeak(samples: number[]): number[] {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  return samples.map(sample => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(
      Math.round(sample * 0x7fff),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return wav;
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav(normalizePeak(tones.flatMap(synthesizeTone))),
  );
}
