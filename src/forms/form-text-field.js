import { useController } from "react-hook-form";

import { TextField } from "@/components/text-field";
import { regroupTypedDigits } from "@/forms/regroup-typed-digits";

/** The `TextField` props of the react-hook-form field `name`. `isAmount` groups typed digits. */
export function useTextFieldProps({ control, name, isAmount = false }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return {
    ref,
    value,
    error: fieldState.error?.message,
    onBlur,
    onChangeText: (text) => onChange(isAmount ? regroupTypedDigits(text, value) : text)
  };
}

export function FormTextField({ control, name, isAmount, ...textFieldProps }) {
  return <TextField {...textFieldProps} {...useTextFieldProps({ control, name, isAmount })} />;
}
