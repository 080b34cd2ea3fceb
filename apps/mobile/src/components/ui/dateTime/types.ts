export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "2027-03-10" for a date, "14:30" for a time. */
  value: string;
  onChange: (value: string) => void;
}
