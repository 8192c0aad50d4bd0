const MIN_BAR_PERCENT = 14;

/** Resamples the peaks to `barCount` heights in percent, with the loudest at 100. */
export function getBarPercents(
  waveform: readonly number[],
  barCount: number,
): number[] {
  const bucketSize = waveform.length / barCount;
  const peaks = Array.from({ length: barCount }, (_, index) =>
    Math.max(
      0,
      ...waveform.slice(
        Math.floor(index * bucketSize),
        Math.ceil((index + 1) * bucketSize),
      ),
    ),
  );
  const loudestPeak = Math.max(1, ...peaks);
  return peaks.map(peak =>
    Math.max(MIN_BAR_PERCENT, (peak / loudestPeak) * 100),
  );
}
