export type PickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty for none. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  isInvalid: boolean;
};
