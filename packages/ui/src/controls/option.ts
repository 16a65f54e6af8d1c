/** One of the choices that a select, filter or segmented control offers. */

export interface Option<Value = string> {
  value: Value;
  label: string;
}
