const WAVEFORM_PEAK_COUNT = 64;
export const BYTES_PER_SAMPLE = 2;
const MAX_PEAK = 100;
/** About -36 dBFS. Keeps a silent recording's noise from being scaled to full height. */
const MIN_REFERENCE_AMPLITUDE = 500;

/** Reduces mono 16-bit little-endian PCM to peaks from 0 to 100, relative to the loudest. */
export function computeWaveform(pcm: Buffer): number[] {
  const sampleCount = Math.floor(pcm.length / BYTES_PER_SAMPLE);
  const amplitudes = new Array<number>(WAVEFORM_PEAK_COUNT).fill(0);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const index = Math.floor((sampleIndex * WAVEFORM_PEAK_COUNT) / sampleCount);
    const amplitude = Math.abs(pcm.readInt16LE(sampleIndex * BYTES_PER_SAMPLE));
    amplitudes[index] = Math.max(amplitudes[index] ?? 0, amplitude);
  }
  const reference = Math.max(MIN_REFERENCE_AMPLITUDE, ...amplitudes);
  return amplitudes.map(amplitude =>
    Math.round((amplitude * MAX_PEAK) / reference),
  );
}
