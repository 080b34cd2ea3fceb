/** A sheet that picks one field's value. It closes itself, then reports the choice. */
export interface FieldSheetProps<Value> {
  /** Leave it out to open the sheet by mounting it. */
  visible?: boolean;
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}
