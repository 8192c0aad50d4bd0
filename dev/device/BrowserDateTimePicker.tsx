import moment from 'moment-timezone';

import type { DateTimePickerProps } from '../../src/platform/types/system';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function formatInputValues(instant: Date, timeZone: string) {
  const zonedTime = moment.tz(instant, timeZone);
  return {
    date: zonedTime.format(INPUT_FORMATS.date),
    time: zonedTime.format(INPUT_FORMATS.time),
  };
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
  const inputValues = formatInputValues(value, timeZone);

  function handleChange(text: string) {
    const date = mode === 'date' ? text : inputValues.date;
    const time = mode === 'time' ? text : inputValues.time;
    const format = `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`;
    const isStrict = true;
    const zonedTime = moment.tz(`${date} ${time}`, format, isStrict, timeZone);
    if (zonedTime.isValid()) {
      onChange(zonedTime.toDate());
    }
  }

  return (
    <input
      className="date-time-picker"
      style={{ colorScheme }}
      type={mode}
      aria-label={label}
      value={inputValues[mode]}
      min={
        mode === 'date' && minimumDate
          ? formatInputValues(minimumDate, timeZone).date
          : undefined
      }
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
