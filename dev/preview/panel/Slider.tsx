import type {ReactElement} from 'react';

interface SliderProps {
  label: string;
  min: number;
  max: number;
  unit: string;
  /** `null` disables the slider. */
  value: number | null;
  onChange(value: number): void;
}

export function Slider({
  label,
  min,
  max,
  unit,
  value,
  onChange,
}: SliderProps): ReactElement {
  return (
    <div className="field">
      <span>{label}</span>
      <input
        type="range"
        aria-label={label}
        min={min}
        max={max}
        value={value ?? min}
        disabled={value === null}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span className="value">
        {value === null ? '–' : `${Math.round(value)}${unit}`}
      </span>
    </div>
  );
}
