/** A date and time without a zone, so the picker needs no knowledge of the site's. */
export const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';

/** The picker is visible while it is mounted. Times are in WALL_CLOCK_FORMAT. */
export interface DateTimePickerProps {
  initialTime: string;
  language: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(time: string): void;
  onCancel(): void;
}
