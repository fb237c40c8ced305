import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <div className="panel-card">{children}</div>
    </section>
  );
}

type CheckboxProps = { label: string; isChecked: boolean; onChange(isChecked: boolean): void };

export function CheckboxField({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" checked={isChecked} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

type SelectProps<Value> = { label: string; value: Value; options: readonly Value[]; onChange(value: Value): void };

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {[...new Set([...options, value])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TextButton({ label, onClick }: { label: string; onClick(): void }): ReactElement {
  return (
    <button className="text-button" onClick={onClick}>
      {label}
    </button>
  );
}
