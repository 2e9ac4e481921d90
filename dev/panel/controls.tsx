import { useId, useOptimistic, useTransition, type ReactNode } from 'react';

export function Card({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section className="card" aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void | Promise<void>;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  const [displayedValue, changeValue] = usePendingValue(isOn, onChange);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={displayedValue}
        onChange={event => changeValue(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** Maps each value to its label. An undefined label omits the option. */
  options: Partial<Record<Value, string>>;
  onChange(value: Value): void | Promise<void>;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  const id = useId();
  const [displayedValue, changeValue] = usePendingValue(value, onChange);
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={displayedValue}
        onChange={event => changeValue(event.target.value as Value)}
      >
        {Object.entries<string | undefined>(options)
          .filter(([, optionLabel]) => optionLabel)
          .map(([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ))}
      </select>
    </div>
  );
}

export function Facts({ facts }: { facts: Record<string, string> }) {
  return (
    <dl className="facts">
      {Object.entries(facts).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

/** Shows a new value while the server is still applying it. */
function usePendingValue<Value>(
  value: Value,
  onChange: (value: Value) => void | Promise<void>,
) {
  const [displayedValue, setDisplayedValue] = useOptimistic(value);
  const [, startTransition] = useTransition();

  function changeValue(nextValue: Value) {
    startTransition(async () => {
      setDisplayedValue(nextValue);
      await onChange(nextValue);
    });
  }

  return [displayedValue, changeValue] as const;
}
