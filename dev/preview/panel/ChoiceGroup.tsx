import type {ReactElement} from 'react';

interface ChoiceGroupProps<Value> {
  label: string;
  choices: [text: string, value: Value][];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceGroup<const Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="choices">
        {choices.map(([text, choice]) => (
          <button
            key={text}
            aria-pressed={JSON.stringify(choice) === JSON.stringify(value)}
            onClick={() => onChange(choice)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
