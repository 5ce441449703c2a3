export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string;
  min?: string;
  max?: string;
  onPick: (value: string) => void;
}

const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** Days are anchored at noon: Turkey's offset has changed, which moves an old midnight into the day before. */
export const toPickerDate = (mode: PickerProps['mode'], value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `2024-01-15T${value}:00`);

export const fromPickerDate = (mode: PickerProps['mode'], date: Date): string =>
  mode === 'date'
    ? `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`
    : `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
