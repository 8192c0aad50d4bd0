/** The Date header has one-second resolution and arrives late, so a smaller offset is noise. */
const MIN_OFFSET_MS = 3000;

let offsetMs = 0;

export function recordServerDate(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (!Number.isNaN(measuredOffsetMs)) {
    offsetMs =
      Math.abs(measuredOffsetMs) < MIN_OFFSET_MS ? 0 : measuredOffsetMs;
  }
}

/** Server time minus device time. Add it to a device timestamp before sending that to the server. */
export function getServerClockOffsetMs(): number {
  return offsetMs;
}

export function getServerTimeMs(): number {
  return Date.now() + offsetMs;
}
