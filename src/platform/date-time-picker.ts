import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** The initial selection: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  /** `YYYY-MM-DD`, inclusive. */
  minimumDate?: string;
  /** `YYYY-MM-DD`, inclusive. */
  maximumDate?: string;
  /** Receives the selection in the format of `value`. */
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A modal picker that opens when mounted. Unmount it in `onConfirm` and `onCancel`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
