/** A sheet that picks one field's value. It closes itself, then reports the choice. */
export interface FieldSheetProps<Value> {
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}
