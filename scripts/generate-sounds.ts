// Synthesizes the siren and the warning sound. Usage: npx tsx scripts/generate-sounds.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** iOS reads the first directory. An Android notification channel needs a raw resource. */
const OUTPUT_DIRECTORIES = ['assets/sounds', 'modules/guard-alarm/android/src/main/res/raw'];

const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.97 * 0x7fff;

const SIREN_CENTER_HZ = 1250;
const SIREN_DEVIATION_HZ = 400;
/** A whole number of samples and of SIREN_CENTER_HZ cycles, so a loop has no phase jump. */
const SWEEP_DURATION_S = 0.4;
/** 29.2 s in total. iOS replaces a notification sound of 30 s or more with the default sound. */
const SWEEP_COUNT = 73;

const WARNING_NOTES_HZ = [1568, 1319, 1047];
const NOTE_DURATION_S = 0.3;
const NOTE_GAP_S = 0.1;
const NOTE_FADE_S = 0.01;

/**
 * A sine and its third harmonic, normalized to a peak of 1. The harmonic raises the RMS level and
 * lies at 2.5 to 5 kHz, where phone speakers and hearing are most sensitive.
 */
const getWaveform = (phase: number): number =>
  (3 * Math.sin(phase) + Math.sin(3 * phase)) / (2 * Math.SQRT2);

const sampleSignal = (durationS: number, getSample: (timeS: number) => number): number[] =>
  Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ)
  );

const synthesizeSiren = (): number[] =>
  sampleSignal(SWEEP_COUNT * SWEEP_DURATION_S, (timeS) => {
    const modulationIndex = SIREN_DEVIATION_HZ * SWEEP_DURATION_S;
    const modulation = modulationIndex * Math.sin((2 * Math.PI * timeS) / SWEEP_DURATION_S);
    return getWaveform(2 * Math.PI * SIREN_CENTER_HZ * timeS - modulation);
  });

const synthesizeWarning = (): number[] =>
  WARNING_NOTES_HZ.flatMap((frequencyHz) =>
    sampleSignal(NOTE_DURATION_S + NOTE_GAP_S, (timeS) => {
      const envelope = Math.min(1, timeS / NOTE_FADE_S, (NOTE_DURATION_S - timeS) / NOTE_FADE_S);
      return Math.max(0, envelope) * getWaveform(2 * Math.PI * frequencyHz * timeS);
    })
  );

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
const encodeWav = (samples: number[]): Buffer => {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE)
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
};

for (const relativePath of OUTPUT_DIRECTORIES) {
  const outputDirectory = path.join(__dirname, '..', relativePath);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'siren.wav'), encodeWav(synthesizeSiren()));
  writeFileSync(path.join(outputDirectory, 'warning.wav'), encodeWav(synthesizeWarning()));
}
