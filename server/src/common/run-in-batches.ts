const BATCH_SIZE = 500;

/** Repeats `processBatch`, which returns its row count, until it finds no row. Returns the total. */
export async function runInBatches(
  processBatch: (batchSize: number) => Promise<number>,
): Promise<number> {
  let totalCount = 0;
  let rowCount: number;
  do {
    rowCount = await processBatch(BATCH_SIZE);
    totalCount += rowCount;
  } while (rowCount > 0);
  return totalCount;
}
