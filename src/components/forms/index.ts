export { DayPicker } from './DayPicker';
export { Field } from './Field';
export {
  AmountField,
  ChipField,
  PhoneField,
  QuantityField,
  SwitchField,
  TextField,
  TileField,
  type BoundProps,
} from './fields';
export { FormScreen } from './FormScreen';
export { FormSheet } from './FormSheet';
export { Input, type InputProps } from './Input';
export { ScannerSheet } from './ScannerSheet';
export { SearchInput } from './SearchInput';
export { SelectInput } from './SelectInput';
export { ChipSelector, TileSelector, type Option } from './Selectors';
export { CheckboxCard, SwitchRow } from './Toggles';
export { useValidatedForm, type ValidatedForm } from './useValidatedForm';
