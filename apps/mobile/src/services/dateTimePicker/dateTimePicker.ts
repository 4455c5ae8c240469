import type { LocalDate } from '@moonlap/domain';
import type { ComponentType } from 'react';

export interface PickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  accessibilityLabel: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A dialog opens itself and reports one final value. An inline picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}
