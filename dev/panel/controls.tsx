import type { ReactElement, ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

const CONTROL_CLASSES = 'rounded-chip border border-solid border-outline bg-card px-3 py-1.5';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section
      id={title.toLowerCase()}
      tabIndex={-1}
      aria-label={title}
      className="mb-3 flex break-inside-avoid flex-col gap-2 rounded-card bg-page p-card focus:bg-brand-tint"
    >
      <h2 className="font-bold">{title}</h2>
      {children}
    </section>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex flex-wrap gap-2">{children}</div>;
}

export function Button(props: {
  label: string;
  disabled?: boolean;
  onClick(): void;
}): ReactElement {
  return (
    <button
      disabled={props.disabled}
      onClick={() => props.onClick()}
      className={`${CONTROL_CLASSES} text-brand-pressed active:bg-brand-tint disabled:opacity-40`}
    >
      {props.label}
    </button>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="flex items-center justify-between gap-3">
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function TextBox({ label, value, onChange }: ControlProps<string>): ReactElement {
  return (
    <label className="flex items-center justify-between gap-3 whitespace-nowrap">
      {label}
      <input
        className={`${CONTROL_CLASSES} min-w-0`}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}

export function Select<Value>({
  label,
  value,
  onChange,
  options,
}: ControlProps<Value> & { options: Record<string, NoInfer<Value>> }): ReactElement {
  const optionLabels = Object.keys(options);
  return (
    <label className="flex items-center justify-between gap-3">
      {label}
      <select
        className={`${CONTROL_CLASSES} min-w-0`}
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

/** Binds the field `key` of `store` to a `Checkbox` or a `Select`. */
export function useStoreField<State, Key extends keyof State>(
  store: StoreApi<State>,
  key: Key,
): Omit<ControlProps<State[Key]>, 'label'> {
  return {
    value: useStore(store, (state) => state[key]),
    onChange: (value) => store.setState((state) => ({ ...state, [key]: value })),
  };
}
