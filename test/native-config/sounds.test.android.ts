import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expo-cli';

const HEADER_SIZE = 44;

const readSound = (fileName: string) => {
  const bytes = readFileSync(path.join(PROJECT_ROOT, 'assets/sounds', fileName));
  const samples = Array.from({ length: (bytes.length - HEADER_SIZE) / 2 }, (_, index) =>
    bytes.readInt16LE(HEADER_SIZE + index * 2)
  );
  const sampleRate = bytes.readUInt32LE(24);
  return { bytes, samples, sampleRate, durationS: samples.length / sampleRate };
};

describe.each(['siren.wav', 'warning.wav'])('%s', (fileName) => {
  const { bytes, samples } = readSound(fileName);

  it('is mono 16-bit linear PCM', () => {
    expect({
      container: bytes.toString('ascii', 8, 12),
      formatCode: bytes.readUInt16LE(20),
      channelCount: bytes.readUInt16LE(22),
      bitsPerSample: bytes.readUInt16LE(34),
    }).toEqual({ container: 'WAVE', formatCode: 1, channelCount: 1, bitsPerSample: 16 });
  });

  it('has an RMS level above -4 dBFS', () => {
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;

    expect(20 * Math.log10(Math.sqrt(meanSquare) / 0x8000)).toBeGreaterThan(-4);
  });

  it('has no clipped sample', () => {
    expect(samples.every((sample) => Math.abs(sample) < 0x7fff)).toBe(true);
  });

  it("equals the Android module's raw resource", () => {
    const resourcePath = path.join(
      PROJECT_ROOT,
      'modules/guard-alarm/android/src/main/res/raw',
      fileName
    );

    expect(readFileSync(resourcePath).equals(bytes)).toBe(true);
  });
});

describe('siren', () => {
  const { samples, sampleRate, durationS } = readSound('siren.wav');

  it("is just under iOS's 30 s limit", () => {
    expect(durationS).toBeGreaterThan(29);
    expect(durationS).toBeLessThan(30);
  });

  it('has the same waveform at the loop boundary as between two sweeps', () => {
    const sweepLength = 0.4 * sampleRate;

    const loopBoundary = [...samples.slice(-50), ...samples.slice(0, 50)];

    expect(loopBoundary).toEqual(samples.slice(sweepLength - 50, sweepLength + 50));
  });
});

it("ends the warning before the Android player's 2 s timeout", () => {
  expect(readSound('warning.wav').durationS).toBeLessThan(1.5);
});
