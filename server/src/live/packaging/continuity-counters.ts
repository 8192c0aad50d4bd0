const PACKET_BYTE_COUNT = 188;
const PID_MASK = 0x1fff;
const HAS_PAYLOAD_FLAG = 0x10;
const COUNTER_MASK = 0x0f;
/** The packet ids that FFmpeg assigns: PAT, SDT, PMT, video and audio. */
const PIDS = [0x0000, 0x0011, 0x1000, 0x0100, 0x0101];

/**
 * Renumbers the packets of an MPEG-TS segment in place, so that they continue the previous
 * segment (RFC 8216, section 3). Takes and returns the next counter value of each packet id.
 */
export function continueCounters(
  segment: Buffer,
  previousCounters: readonly number[],
): number[] {
  const counters = PIDS.map((_pid, index) => previousCounters[index] ?? 0);
  for (let offset = 0; offset < segment.length; offset += PACKET_BYTE_COUNT) {
    const pid = segment.readUInt16BE(offset + 1) & PID_MASK;
    const pidIndex = PIDS.indexOf(pid);
    const nextCounter = counters[pidIndex];
    if (nextCounter === undefined) {
      throw new Error(`Unexpected MPEG-TS packet id ${pid}`);
    }
    const flags = segment.readUInt8(offset + 3) & ~COUNTER_MASK;
    // A packet without a payload repeats the previous value.
    const counter = flags & HAS_PAYLOAD_FLAG ? nextCounter : nextCounter - 1;
    segment.writeUInt8(flags | (counter & COUNTER_MASK), offset + 3);
    counters[pidIndex] = (counter + 1) & COUNTER_MASK;
  }
  return counters;
}
