// The system pickers work with a Date in the device's time zone, and the app works with text.
import { splitIsoDate } from '@shelfround/domain';
import type { DateTimePickerProps } from '..';

type PickerMode = DateTimePickerProps['mode'];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function parsePickerValue(mode: PickerMode, value: string): Date {
  if (mode === 'time') return new Date(`2000-01-01T${value}:00`);
  const { year, month, day } = splitIsoDate(value);
  // Noon exists on every day, whereas some time zones skip midnight for daylight saving time.
  return new Date(year, month - 1, day, 12);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  if (mode === 'time') return [date.getHours(), date.getMinutes()].map(padNumber).join(':');
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-');
}

export function parseDateLimit(value: string | undefined): Date | undefined {
  return value === undefined ? undefined : parsePickerValue('date', value);
}
