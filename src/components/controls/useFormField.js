import { useController } from 'react-hook-form';

/** The props that tie a Field to one value of a react-hook-form. */
export function useFormField(control, name) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return {
    ref,
    value,
    onBlur,
    onChangeText: onChange,
    error: fieldState.error?.message,
  };
}
