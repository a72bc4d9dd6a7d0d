import type { IconSource } from './icon';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}
