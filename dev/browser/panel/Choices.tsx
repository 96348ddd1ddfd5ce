import type { ReactNode } from 'react';

interface ChoicesProps<T> {
  title: string;
  value: T;
  /** Each value under its label. */
  options: Record<string, T>;
  onChange(value: T): void;
  children?: ReactNode;
}

export function Choices<T>({
  title,
  value,
  options,
  onChange,
  children,
}: ChoicesProps<T>) {
  return (
    <div className="choices" role="group" aria-label={title}>
      <span>{title}</span>
      <div>
        {Object.entries(options).map(([label, option]) => (
          <button
            key={label}
            aria-pressed={JSON.stringify(option) === JSON.stringify(value)}
            onClick={() => onChange(option)}
          >
            {label}
          </button>
        ))}
        {children}
      </div>
    </div>
  );
}
