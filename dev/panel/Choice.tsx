interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Each option's value, by its label. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
