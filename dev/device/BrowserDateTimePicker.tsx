import moment from 'moment';

import type { DateTimePickerProps } from '../../src/platform/types/system';

/** Returns the `YYYY-MM-DD` and `HH:mm` that clocks in `timeZone` show at `instant`. */
function formatWallClock(instant: Date, timeZone: string) {
  // The Swedish locale writes dates and times in ISO 8601 order.
  const text = instant.toLocaleString('sv-SE', { timeZone });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function parseAsUtc({ date, time }: { date: string; time: string }): number {
  return moment.utc(`${date} ${time}`, 'YYYY-MM-DD HH:mm', true).valueOf();
}

function findInstant(wallClockMs: number, timeZone: string): Date {
  function correctEstimate(estimateMs: number): number {
    return (
      estimateMs +
      wallClockMs -
      parseAsUtc(formatWallClock(new Date(estimateMs), timeZone))
    );
  }
  // The second pass matters when the first estimate is across a daylight saving change.
  return new Date(correctEstimate(correctEstimate(wallClockMs)));
}

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  colorScheme,
  label,
  onChange,
}: DateTimePickerProps) {
  const wallClock = formatWallClock(value, timeZone);

  function handleChange(text: string) {
    const wallClockMs = parseAsUtc({ ...wallClock, [mode]: text });
    if (!Number.isNaN(wallClockMs)) {
      onChange(findInstant(wallClockMs, timeZone));
    }
  }

  return (
    <input
      className="date-time-picker"
      style={{ colorScheme }}
      type={mode}
      aria-label={label}
      value={wallClock[mode]}
      min={
        mode === 'date' && minimumDate
          ? formatWallClock(minimumDate, timeZone).date
          : undefined
      }
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
